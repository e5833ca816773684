import type { BackupFiles } from '@/adapters/backupFiles';
import { createDeviceId } from '@/state/deviceId';
import { flushAppData } from '@/state/persistence';
import { updateAppData, useAppData } from '@/state/store';

import { applyBackup } from './logic/applyBackup';
import { NewerBackupError, parseBackup, type Backup } from './logic/parseBackup';

export const MAX_BACKUP_MEGABYTES = 20;

export type ImportProblem = 'tooLarge' | 'unreadable' | 'invalid' | 'newerSchema' | 'notStored';
export type PickResult = { backup: Backup } | { problem: ImportProblem };

function parseBackupText(text: string): PickResult {
  try {
    return { backup: parseBackup(text) };
  } catch (error) {
    return { problem: error instanceof NewerBackupError ? 'newerSchema' : 'invalid' };
  }
}

/** Reads a file of the learner's choice and changes nothing. Resolves to undefined if they cancel. */
export async function pickBackup(backupFiles: BackupFiles): Promise<PickResult | undefined> {
  try {
    const file = await backupFiles.pickFile();
    if (!file) return undefined;
    if (file.byteCount > MAX_BACKUP_MEGABYTES * 2 ** 20) return { problem: 'tooLarge' };
    return parseBackupText(await file.readText());
  } catch {
    return { problem: 'unreadable' };
  }
}

/** Resolves to true once the backup is stored. If it cannot be, the previous data is put back. */
export async function importBackup(backup: Backup): Promise<boolean> {
  const previousData = useAppData.getState();
  updateAppData((data) => applyBackup(data, backup, createDeviceId()));
  const isStored = await flushAppData();
  if (!isStored) updateAppData(() => previousData);
  return isStored;
}
