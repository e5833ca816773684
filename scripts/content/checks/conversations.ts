import type { Conversation } from '@/modules/course/data/schema';
import { getComparisonKeys } from '@/modules/grading/logic/comparisonKeys';

import { CONVERSATIONS_DIRECTORY, formatId } from '../paths';
import type { LoadedConversation, Problem } from '../types';
import { inspectAlternatives } from './answers';
import {
  type Finding,
  findRepeatedValues,
  getExpansions,
  inspectIcon,
  inspectRange,
  toProblems,
} from './helpers';

type ConversationNode = Conversation['nodes'][number];

const CONVERSATION_LEVELS = ['A1', 'A2', 'B1', 'B2'];
const CONVERSATIONS_PER_LEVEL = 3;
const MIN_TURN_COUNT = 6;

/** Maps each node id that is reachable from `startId` to the fewest replies that reach it. */
function measureDepths(nodes: ConversationNode[], startId: string): Map<string, number> {
  const depths = new Map([[startId, 0]]);
  for (const [id, depth] of depths) {
    for (const { next } of nodes.find((node) => node.id === id)?.replies ?? []) {
      if (!depths.has(next)) depths.set(next, depth + 1);
    }
  }
  return depths;
}

function inspectReplies({ replies }: ConversationNode, nodeIds: string[]): Finding[] {
  const acceptedKeys = replies.flatMap(({ text, accept }) => [
    ...new Set(
      getExpansions([text, ...accept]).flatMap((reply) => getComparisonKeys(reply, 'tr', false))
    ),
  ]);
  return [
    inspectRange('replies', replies.length, 2, 4),
    new Set(replies.map(({ next }) => next)).size < 2 && 'every reply leads to the same node',
    ...replies.map(({ next }) => !nodeIds.includes(next) && `next node "${next}" does not exist`),
    ...replies.flatMap(({ accept }) => inspectAlternatives(accept)),
    ...findRepeatedValues(acceptedKeys).map((key) => `"${key}" is accepted for two replies`),
  ];
}

function checkConversation({ file, conversation }: LoadedConversation): Problem[] {
  const { id, icon, nodes } = conversation;
  const nodeIds = nodes.map((node) => node.id);
  const endingIds = nodes.filter(({ replies }) => replies.length === 0).map((node) => node.id);
  const depths = measureDepths(nodes, nodeIds[0] ?? '');

  function inspectNode(node: ConversationNode): Finding[] {
    const depth = depths.get(node.id);
    if (depth === undefined) return ['node is unreachable'];
    if (endingIds.includes(node.id)) {
      return [inspectRange('turns on the shortest path to this ending', depth, MIN_TURN_COUNT)];
    }
    const reachableNodes = measureDepths(nodes, node.id);
    return [
      !endingIds.some((endingId) => reachableNodes.has(endingId)) && 'no ending is reachable',
      ...inspectReplies(node, nodeIds),
    ];
  }

  return [
    ...toProblems(file, undefined, [
      !file.endsWith(`/${formatId(id)}.json`) && `id ${id} does not match the file name`,
      inspectIcon(icon),
      inspectRange('endings', endingIds.length, 2),
      ...findRepeatedValues(nodeIds).map((nodeId) => `node id "${nodeId}" is repeated`),
    ]),
    ...nodes.flatMap((node) => toProblems(file, `node ${node.id}`, inspectNode(node))),
  ];
}

export function checkConversations(conversations: LoadedConversation[]): Problem[] {
  const countFindings = CONVERSATION_LEVELS.map((level) =>
    inspectRange(
      `${level} conversations`,
      conversations.filter(({ conversation }) => conversation.level === level).length,
      CONVERSATIONS_PER_LEVEL,
      CONVERSATIONS_PER_LEVEL
    )
  );
  return [
    ...toProblems(CONVERSATIONS_DIRECTORY, undefined, countFindings),
    ...conversations.flatMap(checkConversation),
  ];
}
