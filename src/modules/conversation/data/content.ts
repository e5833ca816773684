import type { Conversation } from '@/modules/course/data/schema';
import { conversationLoaders } from '@content/generated/conversationLoaders';

export type ConversationNode = Conversation['nodes'][number];
export type Reply = ConversationNode['replies'][number];

/** Returns undefined for an unknown `conversationId`. The file is loaded on the first call. */
export function loadConversation(conversationId: number): Conversation | undefined {
  return conversationLoaders[conversationId]?.();
}
