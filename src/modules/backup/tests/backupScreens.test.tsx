import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import type { PickedFile } from '@/adapters/backupFiles';
import { getTotalXp } from '@/modules/motivation/logic/days';
import { createInitialData } from '@/state/initialData';
import { loadAppData } from '@/state/storage';
import { useAppData } from '@/state/store';
import { createPickedFile } from '@tests/support/fakeBackupFiles';
import { createLearner, NOW, playLessons } from '@tests/support/learner';
import { pressButton, renderApp } from '@tests/support/renderApp';

import { parseBackup } from '../logic/parseBackup';
import { serializeBackup } from '../logic/serializeBackup';

const learner = playLessons(createLearner(), 1);
const backupFile = createPickedFile(serializeBackup(playLessons(createLearner('other'), 3), NOW));

const loadStoredData = async () => (await loadAppData(AsyncStorage)).data;

async function pickInSettings(file: PickedFile | undefined) {
  const adapters = await renderApp(learner, '/settings');
  adapters.backupFiles.pickFile.mockResolvedValueOnce(file);
  await pressButton(/^Import a backup/);
  return adapters;
}

describe('import', () => {
  test('shows what the file holds, and changes nothing when cancelled', async () => {
    await pickInSettings(backupFile);
    expect(screen.getByLabelText('Lessons done. This phone: 1. Backup: 3')).toBeVisible();
    await pressButton('Cancel');
    expect(await loadStoredData()).toEqual(learner);
  });

  test('stores the backup under a new device id, in both places', async () => {
    const { secureStore } = await pickInSettings(backupFile);
    await pressButton('Replace my progress');
    expect(screen.getByText('Backup imported')).toBeVisible();
    const data = await loadStoredData();
    expect(getTotalXp(data)).toBe(45);
    expect(data.device.deviceId).not.toBe(learner.device.deviceId);
    expect(await secureStore.getItem('deviceId')).toBe(data.device.deviceId);
  });

  test('reports a failed write and puts the previous data back', async () => {
    await pickInSettings(backupFile);
    const diskFullError = new Error('The disk is full');
    jest
      .mocked(AsyncStorage.setItem)
      .mockRejectedValueOnce(diskFullError)
      .mockRejectedValueOnce(diskFullError);
    await pressButton('Replace my progress');
    expect(screen.getByText('The backup wasn’t imported')).toBeVisible();
    expect([useAppData.getState(), await loadStoredData()]).toEqual([learner, learner]);
  });

  const failToRead = () => Promise.reject(new Error('The file cannot be read'));
  test.each<[string, PickedFile]>([
    ['Not a valid backup', createPickedFile('{"schema":1}')],
    ['Please update Adım', createPickedFile('{"schema":2}')],
    ['This file is too large', { byteCount: 20 * 2 ** 20 + 1, readText: failToRead }],
    ['The file didn’t open', { byteCount: 1, readText: failToRead }],
  ])('says "%s" and changes nothing', async (title, file) => {
    await pickInSettings(file);
    expect(screen.getByText(title)).toBeVisible();
    expect(await loadStoredData()).toEqual(learner);
  });

  test('from the welcome screen ends onboarding', async () => {
    const { backupFiles } = await renderApp(createInitialData('new'));
    backupFiles.pickFile.mockResolvedValueOnce(backupFile);
    for (const name of ['Restore my progress', /^From a backup file/, 'Restore', 'Continue']) {
      await pressButton(name);
    }
    expect(screen.getByRole('button', { name: 'Start lesson' })).toBeVisible();
  });
});

describe('export', () => {
  test('hands the share sheet a file that imports', async () => {
    const { backupFiles } = await renderApp(learner, '/settings');
    await pressButton(/^Export a backup/);
    await pressButton('Share');
    const [fileName, text] = backupFiles.shareFile.mock.calls[0]!;
    expect(fileName).toBe('adim-backup-2027-01-13-120000.json');
    expect(parseBackup(text).records.dayLogs).toEqual(learner.dayLogs);
  });

  test('says "saved" only after a save that was neither cancelled nor failed', async () => {
    const { backupFiles } = await renderApp(learner, '/settings');
    backupFiles.saveFile.mockResolvedValueOnce(false).mockRejectedValueOnce(new Error('Read-only'));
    await pressButton(/^Export a backup/);
    for (const title of ['Export your progress', 'The backup wasn’t saved', 'Backup saved']) {
      await pressButton('Save to a file');
      expect(screen.getByText(title)).toBeVisible();
    }
  });
});
