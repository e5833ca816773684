import type { Conversation } from '@/modules/course/data/schema';
import outlineJson from '@content/generated/conversationOutline.json';

export type ConversationOutline = Omit<Conversation, 'nodes'>;

/** In id order, which is also level order. */
export const CONVERSATIONS = outlineJson as ConversationOutline[];
