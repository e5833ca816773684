import { router } from 'expo-router';

import { ListRow } from '@/components/ListRow';
import { getApiUrl } from '@/lib/api/client';
import { useAppData } from '@/state/store';
import { useToday } from '@/state/today';

import { describeLastSync } from './syncTexts';

export function ProfileRow() {
  const { session, lastSyncAt } = useAppData((data) => data.sync);
  const today = useToday();
  const subtitles = {
    none: 'Optional: learn on several devices',
    expired: 'Sign in again to keep syncing',
    active: describeLastSync(lastSyncAt, today),
  };
  return (
    <ListRow
      icon={session === 'expired' ? 'alert-circle' : 'cloud'}
      tone={session === 'expired' ? 'amber' : 'green'}
      title="Profile & Sync"
      subtitle={getApiUrl() ? subtitles[session] : 'Not available in this version'}
      onPress={() => router.navigate('/profile')}
    />
  );
}
