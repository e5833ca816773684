import { getDocumentAsync } from 'expo-document-picker';

import { BACKUP_MIME_TYPE, type BackupFiles } from '@/adapters/backupFiles';

async function downloadFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: BACKUP_MIME_TYPE }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Browsers have no file system or share sheet for JSON, so both exports are downloads. */
export const browserBackupFiles: BackupFiles = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const file = assets?.[0]?.file;
    return file && { byteCount: file.size, readText: () => file.text() };
  },
  saveFile: (fileName, text) => downloadFile(fileName, text).then(() => true),
  shareFile: downloadFile,
};
