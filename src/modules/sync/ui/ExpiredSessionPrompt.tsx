import { router } from 'expo-router';

import { ListGroup, ListRow } from '@/components/ListRow';
import { useAppData } from '@/state/store';

/** Renders nothing unless the server has refused the learner's token. */
export function ExpiredSessionPrompt() {
  const isExpired = useAppData((data) => data.sync.session === 'expired');
  if (!isExpired) return null;
  return (
    <ListGroup>
      <ListRow
        icon="cloud-offline"
        tone="amber"
        title="Sign in again"
        subtitle="Sync is paused. Your progress is safe."
        onPress={() => router.navigate('/profile')}
      />
    </ListGroup>
  );
}
