import { getCounterTotal } from '@/modules/motivation/logic/counters';
import type { AppData } from '@/state/schema';

import { CONVERSATIONS, type ConversationOutline } from '../data/outline';

export function isConversationDone(data: AppData, conversationId: number): boolean {
  return getCounterTotal(data, `conversation${conversationId}`) > 0;
}

export function countDoneConversations(data: AppData): number {
  return CONVERSATIONS.filter(({ id }) => isConversationDone(data, id)).length;
}

/** Returns the first unfinished conversation after `previousId`, wrapping around to the start. */
export function findNextConversation(
  data: AppData,
  previousId: number
): ConversationOutline | undefined {
  const unfinished = CONVERSATIONS.filter(({ id }) => !isConversationDone(data, id));
  return unfinished.find(({ id }) => id > previousId) ?? unfinished[0];
}
