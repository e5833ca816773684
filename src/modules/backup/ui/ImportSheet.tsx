import { format } from 'date-fns/format';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { MessageSheet } from '@/components/MessageSheet';
import { toLocalDate } from '@/lib/dates';
import { hasSession } from '@/modules/sync/logic/session';
import { summarizeProgress } from '@/modules/sync/logic/summary';
import type { AppData } from '@/state/schema';
import { useAppData } from '@/state/store';

import {
  importBackup,
  MAX_BACKUP_MEGABYTES,
  type ImportProblem,
  type PickResult,
} from '../importBackup';
import { ProgressComparison } from './ProgressComparison';
import type { Backup } from '../logic/parseBackup';

const PROBLEM_TEXTS: Record<ImportProblem, { title: string; message: string }> = {
  invalid: {
    title: 'Not a valid backup',
    message: 'This file is damaged, or it didn’t come from Adım. Look for one named “adim-backup”.',
  },
  newerSchema: {
    title: 'Please update Adım',
    message: 'This backup was made by a newer version of the app. Update, then import it again.',
  },
  tooLarge: {
    title: 'This file is too large',
    message: `A backup is never larger than ${MAX_BACKUP_MEGABYTES} MB. Look for one named “adim-backup”.`,
  },
  unreadable: {
    title: 'The file didn’t open',
    message: 'If it is in cloud storage, download it to this phone and try again.',
  },
  notStored: {
    title: 'The backup wasn’t imported',
    message: 'The phone couldn’t save it. Free some space and try again.',
  },
};

function describeImport(data: AppData, backup: Backup): string {
  const origin = `This backup is from ${format(backup.exportedAt, 'd MMMM yyyy')}.`;
  if (hasSession(data)) return `${origin} Newer progress in your profile will be merged back in.`;
  return data.device.hasOnboarded ? `${origin} It replaces everything on this phone.` : origin;
}

function listComparisonColumns(data: AppData, { records, exportedAt }: Backup) {
  const backupSummary = summarizeProgress(
    { ...data, ...records },
    toLocalDate(new Date(exportedAt))
  );
  const backupColumn = { title: 'Backup', summary: backupSummary };
  if (!data.device.hasOnboarded) return [backupColumn];
  const phoneSummary = summarizeProgress(data, toLocalDate(new Date()));
  return [{ title: 'This phone', summary: phoneSummary }, backupColumn];
}

interface ImportSheetProps {
  pickResult: PickResult;
  onClose: () => void;
  /** Called when the learner dismisses the message that the backup is stored. */
  onImported: () => void;
}

/** Shows what the picked file holds, or why it was refused, and imports it on confirmation. */
export function ImportSheet({ pickResult, onClose, onImported }: ImportSheetProps) {
  const [dataBeforeImport] = useState(useAppData.getState);
  const [step, setStep] = useState<'asking' | 'storing' | 'stored' | 'notStored'>('asking');

  if ('problem' in pickResult || step === 'notStored') {
    const { title, message } =
      PROBLEM_TEXTS['problem' in pickResult ? pickResult.problem : 'notStored'];
    return (
      <MessageSheet
        icon="alert-circle"
        tone="red"
        title={title}
        message={`${message} Nothing has been changed.`}
        onClose={onClose}
      >
        <Button label="OK" onPress={onClose} hasTapGuard />
      </MessageSheet>
    );
  }

  if (step === 'stored') {
    return (
      <MessageSheet
        icon="checkmark-circle"
        tone="green"
        title="Backup imported"
        message="Your lessons, cards, streak and settings are back."
        onClose={onImported}
      >
        <Button label="Continue" onPress={onImported} hasTapGuard />
      </MessageSheet>
    );
  }

  const { backup } = pickResult;
  const isReplacing = dataBeforeImport.device.hasOnboarded;
  const confirmImport = async () => {
    setStep('storing');
    setStep((await importBackup(backup)) ? 'stored' : 'notStored');
  };
  const cancelImport = () => {
    if (step === 'asking') onClose();
  };
  return (
    <MessageSheet
      icon="download-outline"
      tone={isReplacing ? 'amber' : 'green'}
      title={isReplacing ? 'Replace your progress?' : 'Restore this backup?'}
      message={describeImport(dataBeforeImport, backup)}
      onClose={cancelImport}
    >
      <ProgressComparison columns={listComparisonColumns(dataBeforeImport, backup)} />
      <Button
        label={isReplacing ? 'Replace my progress' : 'Restore'}
        tone={isReplacing ? 'amber' : 'green'}
        isBusy={step === 'storing'}
        onPress={() => void confirmImport()}
        hasTapGuard
      />
      <Button label="Cancel" variant="link" onPress={cancelImport} />
    </MessageSheet>
  );
}
