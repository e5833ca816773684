import { router } from 'expo-router';

import { MessageScreen } from '@/components/MessageScreen';

export function NothingToSkipScreen({ title }: { title: string }) {
  return (
    <MessageScreen
      icon="ribbon"
      tone="green"
      title={title}
      message="There is nothing here to skip. Every finished lesson and review stays open to play again."
      actionLabel="Open the course"
      onAction={() => router.dismissTo('/course')}
    />
  );
}
