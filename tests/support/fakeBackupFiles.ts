import type { BackupFiles, PickedFile } from '@/adapters/backupFiles';

export function createPickedFile(text: string): PickedFile {
  return { byteCount: Buffer.byteLength(text), readText: async () => text };
}

/** The picker is cancelled unless a test gives `pickFile` a result. Exports succeed. */
export function createFakeBackupFiles() {
  return {
    pickFile: jest.fn(async (): Promise<PickedFile | undefined> => undefined),
    saveFile: jest.fn(async (_fileName: string, _text: string): Promise<boolean> => true),
    shareFile: jest.fn(async (_fileName: string, _text: string) => undefined),
  } satisfies BackupFiles;
}
