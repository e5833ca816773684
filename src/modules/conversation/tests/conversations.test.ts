import { expandAlternatives } from '@/modules/grading/logic/alternatives';
import { stripDiacritics } from '@/modules/grading/logic/normalize';
import { getTotalXp } from '@/modules/motivation/logic/days';
import { createLearner, NOW } from '@tests/support/learner';

import { getConversation, listFirstReplies } from './fixtures';
import { CONVERSATIONS } from '../data/outline';
import { createDialogue, isFinished, takeTurn, type DialogueStep } from '../logic/dialogue';
import { matchReply } from '../logic/matchReply';
import { countDoneConversations, findNextConversation } from '../logic/progress';

const MIN_TURN_COUNT = 6;

function startDialogue(conversationId: number, data = createLearner()): DialogueStep {
  return { data, dialogue: createDialogue(getConversation(conversationId)) };
}

function playFirstPath(conversationId: number, data = createLearner()): DialogueStep {
  return listFirstReplies(getConversation(conversationId)).reduce(
    (step, reply) => takeTurn(step, { node: step.dialogue.currentNode, reply }, NOW),
    startDialogue(conversationId, data)
  );
}

/** Yields the last step of every path. A cycle fails the test by overflowing the stack. */
function* walkPaths(step: DialogueStep): Generator<DialogueStep> {
  const node = step.dialogue.currentNode;
  if (isFinished(step.dialogue)) yield step;
  for (const reply of node.replies) yield* walkPaths(takeTurn(step, { node, reply }, NOW));
}

test('there are 12 conversations', () => {
  expect(CONVERSATIONS).toHaveLength(12);
});

describe.each(CONVERSATIONS)('conversation $id', ({ id }) => {
  const { nodes } = getConversation(id);
  const answers = nodes.flatMap((node) =>
    node.replies.flatMap((reply) =>
      [reply.text, ...reply.accept]
        .flatMap(expandAlternatives)
        .map((text) => ({ node, reply, text }))
    )
  );

  test('every path takes six or more turns and earns 15 XP, and the paths cover every line', () => {
    const visitedNodes = new Set();
    const xpTotals = new Set();
    let minTurnCount = Infinity;
    for (const step of walkPaths(startDialogue(id))) {
      const { turns, currentNode } = step.dialogue;
      for (const { node } of turns) visitedNodes.add(node);
      visitedNodes.add(currentNode);
      xpTotals.add(getTotalXp(step.data));
      minTurnCount = Math.min(minTurnCount, turns.length);
    }
    expect(minTurnCount).toBeGreaterThanOrEqual(MIN_TURN_COUNT);
    expect([...xpTotals]).toEqual([15]);
    expect(visitedNodes.size).toBe(nodes.length);
  });

  test('each accepted reply, typed, reaches its own branch without a correction', () => {
    const failures = answers.filter(({ node, reply, text }) => {
      const match = matchReply(text, node.replies);
      return !(match.isAccepted && match.reply === reply && match.grade.isCorrect);
    });
    expect(failures.map(({ node, text }) => `${node.id}: ${text}`)).toEqual([]);
  });

  test('each listed reply, typed without diacritics, reaches its own branch', () => {
    const failures = nodes.flatMap(({ replies }) =>
      replies.filter((reply) => {
        const match = matchReply(stripDiacritics(reply.text), replies);
        return !(match.isAccepted && match.reply === reply);
      })
    );
    expect(failures.map(({ text }) => text)).toEqual([]);
  });
});

test('repeating the last turn grants no more XP', () => {
  const step = playFirstPath(1);
  expect(takeTurn(step, step.dialogue.turns.at(-1)!, NOW)).toBe(step);
});

test('a second run earns XP again and leaves one conversation done', () => {
  const step = playFirstPath(1, playFirstPath(1).data);
  expect([getTotalXp(step.data), countDoneConversations(step.data)]).toEqual([30, 1]);
});

test('the next conversation skips done ones and wraps around', () => {
  const { data } = playFirstPath(1);
  expect(findNextConversation(data, 2)?.id).toBe(3);
  expect(findNextConversation(data, CONVERSATIONS.length)?.id).toBe(2);
});
