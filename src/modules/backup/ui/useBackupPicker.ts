import { useRef, useState } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';

import { pickBackup, type PickResult } from '../importBackup';

/** Opens one file picker at a time, and holds its result for `ImportSheet`. */
export function useBackupPicker() {
  const { backupFiles } = useAdapters();
  const [pickResult, setPickResult] = useState<PickResult>();
  const isPickingRef = useRef(false);

  async function openPicker(): Promise<void> {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    setPickResult(await pickBackup(backupFiles));
    isPickingRef.current = false;
  }

  return {
    pickResult,
    openPicker: () => void openPicker(),
    clearPickResult: () => setPickResult(undefined),
  };
}
