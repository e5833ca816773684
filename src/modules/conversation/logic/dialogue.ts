import type { Conversation } from '@/modules/course/data/schema';
import type { TextGrade } from '@/modules/grading/logic/gradeTextAnswer';
import { incrementCounter } from '@/modules/motivation/logic/counters';
import { applyXpEvent } from '@/modules/motivation/logic/xp';
import type { AppData } from '@/state/schema';

import type { ConversationNode, Reply } from '../data/content';

export const CONVERSATION_XP = 15;

export interface Turn {
  /** The line that the learner answered. */
  node: ConversationNode;
  reply: Reply;
  /** Absent when the reply was chosen from the list. */
  typed?: { input: string; grade: TextGrade };
}

/** One run through a conversation. */
export interface Dialogue {
  conversation: Conversation;
  turns: Turn[];
  currentNode: ConversationNode;
}

export interface DialogueStep {
  data: AppData;
  dialogue: Dialogue;
}

function getNode({ id, nodes }: Conversation, nodeId = nodes[0]?.id): ConversationNode {
  const node = nodes.find((candidate) => candidate.id === nodeId);
  if (!node) throw new RangeError(`Conversation ${id} has no node ${nodeId}`);
  return node;
}

export function createDialogue(conversation: Conversation): Dialogue {
  return { conversation, turns: [], currentNode: getNode(conversation) };
}

export function isFinished({ currentNode }: Dialogue): boolean {
  return currentNode.replies.length === 0;
}

/**
 * Follows the turn's reply, and grants the XP if that reaches an ending. A turn for any other node
 * than the current one is ignored, so that a double tap counts once.
 */
export function takeTurn(step: DialogueStep, turn: Turn, now: Date): DialogueStep {
  const { conversation, turns, currentNode } = step.dialogue;
  if (turn.node !== currentNode) return step;
  const dialogue = {
    conversation,
    turns: [...turns, turn],
    currentNode: getNode(conversation, turn.reply.next),
  };
  if (!isFinished(dialogue)) return { data: step.data, dialogue };
  const countedData = incrementCounter(step.data, `conversation${conversation.id}`, now);
  return { data: applyXpEvent(countedData, { xp: CONVERSATION_XP }, now), dialogue };
}
