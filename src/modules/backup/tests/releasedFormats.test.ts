/** The fixtures are what release 1 wrote. Never regenerate them: every later release must open them. */
import { summarizeProgress } from '@/modules/sync/logic/summary';
import { createInitialData } from '@/state/initialData';
import { buildCollections } from '@/state/records';
import { loadAppData } from '@/state/storage';
import backupJson from '@tests/fixtures/backup-schema-1.json';
import storedValues from '@tests/fixtures/stored-data-version-1.json';
import { createMemoryStore } from '@tests/support/memoryStore';

import { applyBackup } from '../logic/applyBackup';
import { parseBackup } from '../logic/parseBackup';

const FIXTURE_DATE = '2027-01-13';
const EXPECTED_PROGRESS = { streak: 3, lessonCount: 48, wordCount: 6, totalXp: 238, xpGoal: 30 };

test('a schema 1 backup imports', () => {
  const data = applyBackup(
    createInitialData('old'),
    parseBackup(JSON.stringify(backupJson)),
    'new'
  );
  expect(summarizeProgress(data, FIXTURE_DATE)).toMatchObject(EXPECTED_PROGRESS);
});

test('version 1 stored data loads with its session, lesson and test in progress', async () => {
  const { data, unreadableValues } = await loadAppData(createMemoryStore(storedValues));
  expect(unreadableValues).toEqual({});
  expect(summarizeProgress(data, FIXTURE_DATE)).toMatchObject(EXPECTED_PROGRESS);
  expect(data.sync).toMatchObject({ session: 'active', since: '2027-01-12T09:00:00.000Z' });
  expect(Object.values(data.runs)).toMatchObject([{ target: { lessonId: 6 } }]);
  expect(data.placement.attempt).toMatchObject({ level: 'A2' });
});

test('both formats give the same records', async () => {
  const { data } = await loadAppData(createMemoryStore(storedValues));
  expect(parseBackup(JSON.stringify(backupJson)).records).toEqual(
    buildCollections((type) => data[type])
  );
});
