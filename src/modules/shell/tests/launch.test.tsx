import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createInitialData } from '@/state/initialData';
import { loadAppData } from '@/state/storage';
import { useAppData } from '@/state/store';
import { unitLoaders } from '@content/generated/loaders';
import { createFakeAdapters } from '@tests/support/fakeAdapters';
import { createLearner, playLessons } from '@tests/support/learner';
import { launchApp, pressButton, renderApp, storeAppData } from '@tests/support/renderApp';

const learner = playLessons(createLearner(), 4);

async function readAllValues() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

async function storeDamagedData(key: string, text: string) {
  await storeAppData(learner);
  await AsyncStorage.setItem(key, text);
}

describe('content loading', () => {
  let loadedUnitIds: Set<number>;
  const originalLoaders = { ...unitLoaders };
  beforeEach(() => {
    loadedUnitIds = new Set();
    for (const [unitId, loadUnit] of Object.entries(originalLoaders)) {
      unitLoaders[Number(unitId)] = () => {
        loadedUnitIds.add(Number(unitId));
        return loadUnit();
      };
    }
  });

  test('launch loads no unit', async () => {
    await renderApp(learner);
    expect(screen.getByRole('button', { name: 'Start lesson' })).toBeOnTheScreen();
    expect([...loadedUnitIds]).toEqual([]);
  });

  test('opening a lesson loads only its unit', async () => {
    await renderApp(learner);
    await pressButton('Start lesson');
    await pressButton('Start');
    expect([...loadedUnitIds]).toEqual([2]);
  });
});

describe('unreadable stored data', () => {
  test('is reported, and nothing is written', async () => {
    await storeDamagedData('adim:dayLogs:a', '{');
    const valuesBefore = await readAllValues();
    await launchApp(createFakeAdapters('device1'));
    expect(screen.getByText('Some progress can’t be read')).toBeOnTheScreen();
    expect(await readAllValues()).toEqual(valuesBefore);
  });

  test('continuing opens the readable progress', async () => {
    await storeDamagedData('adim:dayLogs:a', '{');
    await launchApp(createFakeAdapters('device1'));
    await pressButton('Continue with the rest');
    expect(screen.getByText('A1 · Unit 2 · Lesson 1 of 4')).toBeOnTheScreen();
  });

  test('from a newer version asks for an update', async () => {
    await storeDamagedData('adim:manifest', '{"version":2}');
    await launchApp(createFakeAdapters('device1'));
    expect(screen.getByText('Please update Adım')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  async function failToSaveTest() {
    await renderApp(learner, '/placement/A1');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
    await pressButton('Start the test');
  }

  test('is shown', async () => {
    await failToSaveTest();
    expect(screen.getByText(/isn’t saved/)).toBeOnTheScreen();
  });

  test('is stored in full by Retry', async () => {
    await failToSaveTest();
    await pressButton('Retry saving');
    expect((await loadAppData(AsyncStorage)).data).toEqual(useAppData.getState());
    expect(screen.queryByText(/isn’t saved/)).toBeNull();
  });
});

describe('the device id', () => {
  test('is kept when secure storage agrees', async () => {
    await renderApp(learner);
    expect(useAppData.getState().device.deviceId).toBe('device1');
  });

  test('is renewed in both stores when they differ', async () => {
    const adapters = createFakeAdapters('otherDevice');
    await storeAppData(learner);
    await launchApp(adapters);
    const { deviceId } = useAppData.getState().device;
    expect(deviceId).toMatch(/^[0-9a-f]{12}$/);
    expect(await adapters.secureStore.getItem('deviceId')).toBe(deviceId);
  });
});

test.each([
  ['/welcome', 'Start lesson'],
  ['/setup', 'Start lesson'],
  ['/restore', 'Start lesson'],
  ['/course', 'Grammar, unit 2'],
  ['/guide/7', 'Back'],
  ['/interlude/7', 'Back'],
  ['/review/1', 'Check'],
  ['/review/2', 'Open the course'],
  ['/lesson/6', 'Open the course'],
  ['/lesson/abc', 'Go to Home'],
  ['/guide/61', 'Go to Home'],
  ['/placement', 'Continue'],
  ['/placement/D1', 'Go to Home'],
  ['/placement/attempt', 'Take placement test'],
  ['/placement/answers', 'Go to Home'],
])('opening %s directly offers "%s"', async (path, buttonName) => {
  await renderApp(learner, path);
  expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
});

test.each(['/', '/lesson/1', '/settings'])(
  'opening %s before onboarding shows Welcome',
  async (path) => {
    await renderApp(createInitialData('device1'), path);
    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  }
);
