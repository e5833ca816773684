import type { Conversation } from '@/modules/course/data/schema';

import { createConversation, createNode, joinMessages } from './fixtures';
import { checkConversations } from '../checks/conversations';

const ENDINGS = [createNode('yes'), createNode('no')];
const START = createNode('start', 'yes', 'no');

function withAccepted(...accept: string[]): Conversation['nodes'] {
  return [{ ...START, replies: START.replies.map((reply) => ({ ...reply, accept })) }, ...ENDINGS];
}

test('passes two branches of six turns', () => {
  const nodes = [0, 1, 2, 3, 4, 5, 6].flatMap((turn) => {
    const nextIds = turn < 6 ? [`a${turn + 1}`, `b${turn + 1}`] : [];
    return (turn ? ['a', 'b'] : ['a']).map((branch) => createNode(branch + turn, ...nextIds));
  });
  const conversation = createConversation({ nodes });
  expect(checkConversations([conversation]).map(({ file }) => file)).not.toContain(conversation.file);
});

test.each<[string, Partial<Conversation>]>([
  ['A1 conversations: found 1, expected 3', {}],
  ['does not match the file name', { id: 2 }],
  ['is not an Ionicons glyph', { icon: 'teapot' }],
  ['endings: found 1', { nodes: [START, createNode('yes')] }],
  ['node id "yes" is repeated', { nodes: [START, ...ENDINGS, createNode('yes')] }],
  ['node is unreachable', { nodes: [START, ...ENDINGS, createNode('lost')] }],
  ['this ending: found 1, expected at least 6', { nodes: [START, ...ENDINGS] }],
  ['no ending is reachable', { nodes: [createNode('loop', 'loop', 'loop'), ...ENDINGS] }],
  ['replies: found 1', { nodes: [createNode('start', 'yes'), ...ENDINGS] }],
  ['leads to the same node', { nodes: [createNode('start', 'yes', 'yes'), ...ENDINGS] }],
  ['next node "no" does not exist', { nodes: [START, createNode('yes')] }],
  ['"tamam" is accepted for two replies', { nodes: withAccepted('Tamam!') }],
  ['nested or unbalanced', { nodes: withAccepted('{evet') }],
])('reports: %s', (message, overrides) => {
  expect(joinMessages(checkConversations([createConversation(overrides)]))).toContain(message);
});
