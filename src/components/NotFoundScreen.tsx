import { router } from 'expo-router';

import { MessageScreen } from './MessageScreen';

export function NotFoundScreen() {
  return (
    <MessageScreen
      icon="compass"
      tone="blue"
      title="Nothing here"
      message="This link doesn’t lead to any part of the course."
      actionLabel="Go to Home"
      onAction={() => router.dismissTo('/')}
    />
  );
}
