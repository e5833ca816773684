import { useState } from 'react';

import { MessageScreen } from '@/components/MessageScreen';
import { getApiUrl } from '@/lib/api/client';
import { navigateBack, leaveOnboarding } from '@/lib/navigation';
import type { AppData } from '@/state/schema';
import { useAppData } from '@/state/store';

import type { DeletionOutcome } from '../account';
import { AccountScreen } from './AccountScreen';
import { AuthScreen } from './AuthScreen';
import type { NoticeProps } from './Notice';

const EXPIRED_NOTICE: NoticeProps = {
  tone: 'amber',
  message: 'Sign in again to keep syncing. Your progress is safe on this phone.',
};
const DELETION_NOTICES: Record<DeletionOutcome, NoticeProps> = {
  deleted: {
    tone: 'green',
    message: 'Your profile has been deleted. Your progress is still on this phone.',
  },
  expired: {
    tone: 'amber',
    message: 'Sign in again to delete your profile, unless it has been deleted already.',
  },
};

export function ProfileScreen() {
  const apiUrl = getApiUrl();
  const sync = useAppData((data) => data.sync);
  const [isRestoring] = useState(() => !useAppData.getState().device.hasOnboarded);
  // The outcome is shown until the session changes again.
  const [deletion, setDeletion] = useState<{ outcome: DeletionOutcome; sync: AppData['sync'] }>();

  if (!apiUrl) {
    return (
      <MessageScreen
        icon="cloud-offline"
        tone="blue"
        title="Sync isn’t set up"
        message="This version of Adım has no sync server, so there are no profiles. To move your progress to another phone, use a backup file."
        actionLabel="Go back"
        onAction={navigateBack}
      />
    );
  }
  if (sync.session === 'active') {
    return (
      <AccountScreen
        websiteUrl={apiUrl}
        onDeletionFinished={(outcome) => setDeletion({ outcome, sync: useAppData.getState().sync })}
        onContinue={isRestoring ? leaveOnboarding : undefined}
      />
    );
  }
  const sessionNotice = sync.session === 'expired' ? EXPIRED_NOTICE : undefined;
  const notice = deletion?.sync === sync ? DELETION_NOTICES[deletion.outcome] : sessionNotice;
  return <AuthScreen key={notice?.message} initialNotice={notice} />;
}
