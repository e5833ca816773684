import type { Conversation } from '@/modules/course/data/schema';

import { loadConversation, type Reply } from '../data/content';

export function getConversation(conversationId: number): Conversation {
  return loadConversation(conversationId)!;
}

/** Returns the replies of the path that takes the first reply at every turn. */
export function listFirstReplies({ nodes }: Conversation): Reply[] {
  const replies: Reply[] = [];
  let reply = nodes[0]?.replies[0];
  while (reply) {
    replies.push(reply);
    const { next } = reply;
    reply = nodes.find(({ id }) => id === next)?.replies[0];
  }
  return replies;
}
