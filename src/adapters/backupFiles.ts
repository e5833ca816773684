import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const BACKUP_MIME_TYPE = 'application/json';
/** The codes with which iOS and Android reject a cancelled directory picker. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface BackupFiles {
  /** Accepts a file of any type. Resolves to undefined if the learner cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Writes to a directory of the learner's choice. Resolves to false if the learner cancels. */
  saveFile(fileName: string, text: string): Promise<boolean>;
  /** Opens the share sheet, which does not report whether anything was shared. */
  shareFile(fileName: string, text: string): Promise<void>;
}

export const deviceBackupFiles: BackupFiles = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return undefined;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readText: () => file.text() };
  },

  async saveFile(fileName, text) {
    try {
      const directory = await Directory.pickDirectoryAsync();
      directory.createFile(fileName, BACKUP_MIME_TYPE).write(text);
      return true;
    } catch (error) {
      if (CANCELLATION_CODES.includes((error as { code?: string }).code)) return false;
      throw error;
    }
  },

  async shareFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: BACKUP_MIME_TYPE, UTI: 'public.json' });
  },
};
