import { createLearner, NOW, playLesson } from '@tests/support/learner';
import { createMemoryStore, serializeAppData } from '@tests/support/memoryStore';
import { simulateKills } from '@tests/support/simulateKills';

import { putRecords } from '../records';
import { loadAppData, NewerVersionError, saveAppData, setAsideValues } from '../storage';

const learner = playLesson(createLearner(), 1, 2);

async function createDamagedStore(key: string, text: string) {
  return createMemoryStore({ ...(await serializeAppData(learner)), [key]: text });
}

describe('saving', () => {
  test('saved data loads unchanged', async () => {
    const { data } = await loadAppData(createMemoryStore(await serializeAppData(learner)));
    expect(data).toEqual(learner);
  });

  test('only the changed sections and the manifest are written', async () => {
    const store = createMemoryStore(await serializeAppData(learner));
    const { data, snapshot } = await loadAppData(store);
    const setItem = jest.spyOn(store, 'setItem');
    await saveAppData(store, snapshot, { ...data, missedItems: {} });
    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['adim:missedItems:b', 'adim:manifest']);
  });

  test('a kill after any key write leaves the state from before or after a lesson', async () => {
    const after = playLesson(learner, 2, 1);
    const loadedStates = await simulateKills(learner, after);
    expect([loadedStates[0], loadedStates.at(-1)]).toEqual([learner, after]);
    for (const state of loadedStates) expect([learner, after]).toContainEqual(state);
  });
});

describe('unreadable data', () => {
  test.each(['{"cut', 'null', '[]', ''])(
    'a section holding %j is reported with its text',
    async (text) => {
      const { unreadableValues } = await loadAppData(
        await createDamagedStore('adim:dayLogs:a', text)
      );
      expect(unreadableValues).toEqual({ 'adim:dayLogs:a': text });
    }
  );

  test('the other sections still load', async () => {
    const { data } = await loadAppData(await createDamagedStore('adim:dayLogs:a', '{'));
    expect(data).toEqual({ ...learner, dayLogs: {} });
  });

  test('one invalid record does not cost the rest of its collection', async () => {
    const text = JSON.stringify({ ...learner.dayLogs, broken: { updatedAt: 'never' } });
    const { data } = await loadAppData(await createDamagedStore('adim:dayLogs:a', text));
    expect(data.dayLogs).toEqual(learner.dayLogs);
  });

  test('a damaged manifest does not cost any section', async () => {
    const { data } = await loadAppData(await createDamagedStore('adim:manifest', '{'));
    expect(data).toEqual(learner);
  });

  test('text that was set aside survives later saves', async () => {
    const store = await createDamagedStore('adim:dayLogs:a', '{"cut');
    const { data, snapshot, unreadableValues } = await loadAppData(store);
    await setAsideValues(store, unreadableValues, NOW);
    await saveAppData(store, await saveAppData(store, snapshot, data), playLesson(data, 2));
    expect(Object.values(store.values)).toContain('{"cut');
  });

  test('data from a newer version is refused', async () => {
    const store = await createDamagedStore('adim:manifest', '{"version":2}');
    await expect(loadAppData(store)).rejects.toThrow(NewerVersionError);
  });
});

test('an edit is dated after its predecessor when the clock has gone back', () => {
  const edit = { 'name:device1': { name: 'name', value: 1 } };
  const data = putRecords(
    putRecords(createLearner(), 'counters', edit, NOW),
    'counters',
    edit,
    new Date(0)
  );
  expect(data.counters['name:device1']?.updatedAt).toBe(NOW.getTime() + 1);
});
