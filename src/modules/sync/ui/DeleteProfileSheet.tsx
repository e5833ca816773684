import { useState } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAnnouncement } from '@/components/useAnnouncement';

import { deleteProfile, type DeletionOutcome } from '../account';
import { describeRequestError } from './syncTexts';

interface DeleteProfileSheetProps {
  onFinished: (outcome: DeletionOutcome) => void;
  onClose: () => void;
}

export function DeleteProfileSheet({ onFinished, onClose }: DeleteProfileSheetProps) {
  const { secureStore } = useAdapters();
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  useAnnouncement(errorMessage);

  async function confirmDeletion(): Promise<void> {
    if (isDeleting) return;
    setIsDeleting(true);
    try {
      onFinished(await deleteProfile(secureStore));
    } catch (error) {
      setErrorMessage(describeRequestError(error));
    }
    setIsDeleting(false);
  }

  // A request that has been sent cannot be called back, so the sheet stays until it ends.
  const cancelDeletion = () => {
    if (!isDeleting) onClose();
  };
  return (
    <ConfirmSheet
      icon="trash"
      tone="red"
      title={errorMessage ? 'Your profile wasn’t deleted' : 'Delete your profile?'}
      message={
        errorMessage ??
        'Your e-mail address and synced progress are removed from the server for good. The progress on this phone stays.'
      }
      primaryAction={{
        label: isDeleting ? 'Deleting…' : 'Delete my profile',
        tone: 'red',
        onPress: () => void confirmDeletion(),
      }}
      secondaryAction={{ label: 'Keep my profile', onPress: cancelDeletion }}
      onClose={cancelDeletion}
    />
  );
}
