import { useState } from 'react';

import { MessageScreen } from '@/components/MessageScreen';
import { getApiUrl } from '@/lib/api/client';
import { navigateBack } from '@/lib/navigation';
import { useAppData } from '@/state/store';

import { AccountScreen } from './AccountScreen';
import { AuthScreen } from './AuthScreen';
import { leaveOnboarding } from './leaveOnboarding';
import type { NoticeProps } from './Notice';

const EXPIRED_NOTICE: NoticeProps = {
  tone: 'amber',
  message: 'Sign in again to keep syncing. Your progress is safe on this phone.',
};
const DELETED_NOTICE: NoticeProps = {
  tone: 'green',
  message: 'Your profile has been deleted. Your progress is still on this phone.',
};

export function ProfileScreen() {
  const apiUrl = getApiUrl();
  const { session, userId } = useAppData((data) => data.sync);
  const [isRestoring] = useState(() => !useAppData.getState().device.hasOnboarded);
  const [deletedUserId, setDeletedUserId] = useState<string | null>();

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
  if (session === 'active') {
    return (
      <AccountScreen
        websiteUrl={apiUrl}
        onDeleted={() => setDeletedUserId(userId)}
        onContinue={isRestoring ? leaveOnboarding : undefined}
      />
    );
  }
  const signedOutNotice = deletedUserId === userId ? DELETED_NOTICE : undefined;
  const notice = session === 'expired' ? EXPIRED_NOTICE : signedOutNotice;
  return <AuthScreen key={notice?.message} initialNotice={notice} />;
}
