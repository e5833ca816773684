import { useRef, useState } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useAppData } from '@/state/store';

import { createBackupFileName, serializeBackup } from '../logic/serializeBackup';

const STEP_TEXTS = {
  choosing: {
    icon: 'share-outline',
    tone: 'blue',
    title: 'Export your progress',
    message:
      'One small file holds your lessons, cards, streak and settings. Keep it somewhere other than this phone.',
  },
  failed: {
    icon: 'alert-circle',
    tone: 'red',
    title: 'The backup wasn’t saved',
    message: 'Your progress is safe. Free some space or choose another place, then try again.',
  },
  saved: {
    icon: 'checkmark-circle',
    tone: 'green',
    title: 'Backup saved',
    message: 'To bring it back on any phone, choose “Import a backup” or “Restore my progress”.',
  },
} as const;

/** The sheet stays open under the system's picker, because iOS cannot present one over a closing modal. */
export function ExportSheet({ onClose }: { onClose: () => void }) {
  const { backupFiles } = useAdapters();
  const [step, setStep] = useState<keyof typeof STEP_TEXTS>('choosing');
  const isExportingRef = useRef(false);
  useAnnouncement(step === 'choosing' ? undefined : STEP_TEXTS[step].title);

  async function exportBackup(destination: 'file' | 'shareSheet'): Promise<void> {
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    const now = new Date();
    const fileName = createBackupFileName(now);
    const text = serializeBackup(useAppData.getState(), now);
    try {
      if (destination === 'shareSheet') await backupFiles.shareFile(fileName, text).then(onClose);
      else if (await backupFiles.saveFile(fileName, text)) setStep('saved');
    } catch {
      setStep('failed');
    }
    isExportingRef.current = false;
  }

  const actions =
    step === 'saved'
      ? { primaryAction: { label: 'Done', onPress: onClose } }
      : {
          primaryAction: { label: 'Save to a file', onPress: () => void exportBackup('file') },
          secondaryAction: { label: 'Share', onPress: () => void exportBackup('shareSheet') },
        };
  return <ConfirmSheet {...STEP_TEXTS[step]} {...actions} onClose={onClose} />;
}
