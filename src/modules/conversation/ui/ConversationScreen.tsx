import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';

import { DialoguePlayer } from './DialoguePlayer';
import { loadConversation } from '../data/content';

export function ConversationScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [runCount, setRunCount] = useState(0);
  const conversation = loadConversation(Number(id));
  if (!conversation) return <NotFoundScreen />;
  return (
    <DialoguePlayer
      key={`${id}:${runCount}`}
      conversation={conversation}
      onRestart={() => setRunCount(runCount + 1)}
    />
  );
}
