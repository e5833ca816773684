import { router } from 'expo-router';

import { MessageScreen } from '@/components/MessageScreen';

export function LockedScreen({ title, message }: { title: string; message: string }) {
  return (
    <MessageScreen
      icon="lock-closed"
      tone="blue"
      title={title}
      message={message}
      actionLabel="Open the course"
      onAction={() => router.dismissTo('/course')}
    />
  );
}
