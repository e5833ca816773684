import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { delay, http, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';
import { AppState, Linking, type AppStateStatus } from 'react-native';

import { REQUEST_TIMEOUT_MS } from '@/lib/api/client';
import { getTotalXp } from '@/modules/motivation/logic/days';
import { createInitialData } from '@/state/initialData';
import type { AppData } from '@/state/schema';
import { updateAppData, useAppData } from '@/state/store';
import { createFakeAdapters } from '@tests/support/fakeAdapters';
import {
  API_URL,
  createErrorResponse,
  createFakeApi,
  TEST_LOGIN,
  type FakeApi,
} from '@tests/support/fakeApi';
import { createLearner, playLesson, playLessons, takeSkipTest } from '@tests/support/learner';
import {
  advanceTime,
  launchApp,
  pressButton,
  renderApp,
  storeAppData,
} from '@tests/support/renderApp';

import { SimulatedDevice } from './simulatedDevice';
import { endSession, expireSession, startSession } from '../logic/session';
import { storeToken } from '../tokenStore';
import { ExpiredSessionPrompt } from '../ui/ExpiredSessionPrompt';

class FakeWebSocket {
  static instances: FakeWebSocket[] = [];
  onopen?: () => void;
  onmessage?: () => void;
  onclose?: () => void;
  send = jest.fn();
  close = jest.fn();
  constructor() {
    FakeWebSocket.instances.push(this);
  }
}

const LOGIN_URL = `${API_URL}/auth/login`;
const SYNC_URL = `${API_URL}/sync`;
const learner = playLessons(createLearner(), 1);
const mockServer = setupServer();
let api: FakeApi;
let user: ReturnType<FakeApi['addUser']>;
let requestCount = 0;

beforeAll(() => {
  mockServer.listen({ onUnhandledRequest: 'error' });
  mockServer.events.on('request:start', () => (requestCount += 1));
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});
afterAll(() => mockServer.close());
beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  api = createFakeApi();
  user = api.addUser(TEST_LOGIN);
  mockServer.resetHandlers(...api.handlers);
  requestCount = 0;
  FakeWebSocket.instances = [];
});

async function waitForRequests(): Promise<void> {
  for (let step = 0; step < 10; step += 1) await advanceTime(10);
}

async function renderSignedIn(data = learner) {
  const adapters = createFakeAdapters(data.device.deviceId);
  await storeToken(adapters.secureStore, user.credentials);
  await storeAppData(startSession(data, { userId: user.credentials.userId, email: user.email }));
  await launchApp(adapters, '/profile');
  await waitForRequests();
  return adapters;
}

async function submitLogin(email: string, password: string, buttonName = 'Sign in') {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton(buttonName);
  await waitForRequests();
}

async function uploadFromOtherDevice(): Promise<void> {
  await new SimulatedDevice(user.store, playLessons(createLearner('other'), 2)).syncRecords();
}

async function emitAppState(state: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([type, listener]) => type === 'change' && listener(state)));
  await waitForRequests();
}

const getLocalXp = () => getTotalXp(useAppData.getState());
const countServerLessons = () => user.store.listRecords('lessonResults').length;

describe('without a profile', () => {
  test('nothing touches the network', async () => {
    await renderApp(learner, '/profile');
    act(() => updateAppData((data) => playLesson(data, 2)));
    await emitAppState('active');
    expect([requestCount, FakeWebSocket.instances.length]).toEqual([0, 0]);
    expect(NetInfo.addEventListener).not.toHaveBeenCalled();
  });

  test('a build with no server address says so', async () => {
    delete process.env.EXPO_PUBLIC_API_URL;
    await renderApp(learner, '/profile');
    expect(screen.getByText('Sync isn’t set up')).toBeVisible();
  });
});

describe('signing in', () => {
  test('a new profile gets this phone’s progress, and the token goes only to secure storage', async () => {
    const { secureStore } = await renderApp(learner, '/profile');
    await pressButton('Create a profile');
    await submitLogin(' can@example.com ', 'long enough', 'Create profile');
    const { store, credentials } = api.usersByEmail.get('can@example.com')!;
    expect(store.listRecords('lessonResults')).toHaveLength(1);
    expect(await secureStore.getItem('token')).toContain(credentials.token);
    const storedValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedValues)).not.toContain(credentials.token);
  });

  test('invalid fields are reported without a request', async () => {
    await renderApp(learner, '/profile');
    await pressButton('Create a profile');
    await submitLogin('ayse', 'short', 'Create profile');
    expect(screen.getByText('This doesn’t look like an e-mail address.')).toBeVisible();
    expect(screen.getByText('Use at least 8 characters.')).toBeVisible();
    expect(requestCount).toBe(0);
  });

  test.each([
    ['email', 'E-mail address'],
    ['password', 'Password'],
  ])('the server’s refusal of the %s is shown until that field is edited', async (field, label) => {
    const body = { detail: 'This value was refused.', field };
    mockServer.use(http.post(LOGIN_URL, () => HttpResponse.json(body, { status: 422 })));
    await renderApp(learner, '/profile');
    await submitLogin(TEST_LOGIN.email, TEST_LOGIN.password);
    expect(screen.getByText(body.detail)).toBeVisible();
    fireEvent.changeText(screen.getByLabelText(label), 'can@example.com');
    await waitForRequests();
    expect(screen.queryByText(body.detail)).toBeNull();
  });

  test('a throttled attempt shows the delay that the server names', async () => {
    const body = { detail: 'Too many attempts. Try again in 15 minutes.' };
    mockServer.use(http.post(LOGIN_URL, () => HttpResponse.json(body, { status: 429 })));
    await renderApp(learner, '/profile');
    await submitLogin(TEST_LOGIN.email, TEST_LOGIN.password);
    expect(screen.getByText(body.detail)).toBeVisible();
  });

  test('a proxy’s error page is reported in general terms', async () => {
    mockServer.use(http.post(LOGIN_URL, () => HttpResponse.html('<p>nginx</p>', { status: 502 })));
    await renderApp(learner, '/profile');
    await submitLogin(TEST_LOGIN.email, TEST_LOGIN.password);
    expect(screen.getByText(/^Something went wrong/)).toBeVisible();
  });

  test('a wrong password is reported and the typed address is kept', async () => {
    await renderApp(learner, '/profile');
    await submitLogin(TEST_LOGIN.email, 'wrong');
    expect(screen.getByText('The e-mail address or the password is wrong.')).toBeVisible();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(TEST_LOGIN.email);
  });

  test('a password reset needs only the address', async () => {
    await renderApp(learner, '/profile');
    await pressButton('Forgotten your password?');
    fireEvent.changeText(screen.getByLabelText('E-mail address'), TEST_LOGIN.email);
    await pressButton('Send the link');
    await waitForRequests();
    expect(screen.getByText(/a link to choose a new password is on its way/)).toBeVisible();
  });

  test('from the welcome screen it restores progress and ends onboarding', async () => {
    await uploadFromOtherDevice();
    await renderApp(createInitialData('new'));
    await pressButton('Restore my progress');
    await pressButton(/^From my profile/);
    await submitLogin(TEST_LOGIN.email, TEST_LOGIN.password);
    await pressButton('Continue');
    expect(screen.getByRole('button', { name: 'Start lesson' })).toBeVisible();
    expect(getLocalXp()).toBe(30);
  });

  test.each([
    ['Add to this profile', 45],
    ['Replace this phone’s progress', 30],
  ])('as a different user, "%s" gives %i XP', async (choice, expectedXp) => {
    await uploadFromOtherDevice();
    const previousProfile = { userId: 'previous', email: 'can@example.com' };
    await renderApp(endSession(startSession(learner, previousProfile)), '/profile');
    await submitLogin(TEST_LOGIN.email, TEST_LOGIN.password);
    expect(countServerLessons()).toBe(2);
    await pressButton(choice);
    await waitForRequests();
    expect(getLocalXp()).toBe(expectedXp);
  });
});

describe('sync triggers', () => {
  test('launch sends the stored queue, with netinfo’s reachability probe off', async () => {
    await renderSignedIn();
    expect(countServerLessons()).toBe(1);
    expect(screen.getByText('Last synced today at 12:00')).toBeVisible();
    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });

  test.each<[string, (data: AppData) => AppData]>([
    ['a lesson', (data) => playLesson(data, 2)],
    ['a passed test', (data) => takeSkipTest(data, 'A1', 20)],
  ])('%s', async (_name, transition) => {
    await renderSignedIn();
    act(() => updateAppData(transition));
    await waitForRequests();
    expect(countServerLessons()).toBeGreaterThan(1);
  });

  test('reconnecting', async () => {
    mockServer.use(http.post(SYNC_URL, () => HttpResponse.error(), { once: true }));
    await renderSignedIn();
    expect(screen.getByText('Can’t reach the server')).toBeVisible();
    const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
    act(() => [false, true].forEach((isConnected) => listener({ isConnected } as NetInfoState)));
    await waitForRequests();
    expect(screen.getByText('Up to date')).toBeVisible();
  });

  test('a live message, on a socket that is open only in the foreground', async () => {
    await renderSignedIn();
    const socket = FakeWebSocket.instances[0]!;
    socket.onopen?.();
    expect(socket.send).toHaveBeenCalledWith(JSON.stringify({ token: user.credentials.token }));
    await uploadFromOtherDevice();
    act(() => socket.onmessage?.());
    await waitForRequests();
    expect(getLocalXp()).toBe(45);
    await emitAppState('background');
    expect(socket.close).toHaveBeenCalled();
  });

  test('a dropped socket is reopened', async () => {
    await renderSignedIn();
    FakeWebSocket.instances[0]!.onclose?.();
    await advanceTime(5000);
    await waitForRequests();
    expect(FakeWebSocket.instances).toHaveLength(2);
  });
});

test('the progress page’s address is shown when no browser opens it', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity handles the URL'));
  await renderSignedIn();
  await pressButton(/^Progress page/);
  expect(screen.getByText(`Visit ${API_URL} in a browser`)).toBeVisible();
});

test('the prompt to sign in again appears only once the session has expired', () => {
  useAppData.setState(learner, true);
  render(<ExpiredSessionPrompt />);
  expect(screen.queryByText('Sign in again')).toBeNull();
  act(() => updateAppData(expireSession));
  expect(screen.getByText('Sign in again')).toBeVisible();
});

describe('local data is kept', () => {
  afterEach(() => expect(getLocalXp()).toBe(15));

  test('after a timeout of 15 s, with the queue and "Last synced" unchanged', async () => {
    mockServer.use(http.post(SYNC_URL, () => delay(2 * REQUEST_TIMEOUT_MS)));
    await renderSignedIn();
    await advanceTime(14_000);
    expect(screen.getByText('Syncing…')).toBeVisible();
    await advanceTime(1000);
    expect(screen.getByText(/changes will be sent when you’re back online/)).toBeVisible();
    expect(screen.getByText('Not synced yet')).toBeVisible();
  });

  test.each([
    ['a 401', () => createErrorResponse(401), /^Sign in again/],
    ['a 503', () => createErrorResponse(503), /^The server refused/],
    ['a captive portal', () => HttpResponse.html('<p>Join the Wi-Fi</p>'), /^Can’t reach/],
  ])('after %s', async (_name, createResponse, expectedText) => {
    mockServer.use(http.post(SYNC_URL, createResponse));
    await renderSignedIn();
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('after signing out, which deletes the token', async () => {
    const { secureStore } = await renderSignedIn();
    await pressButton('Sign out');
    await pressButton('Sign out of this phone');
    expect(await secureStore.getItem('token')).toBeNull();
  });

  test('after deleting the profile, which can be retried when it fails', async () => {
    mockServer.use(http.delete(`${API_URL}/profile`, () => HttpResponse.error(), { once: true }));
    await renderSignedIn();
    await pressButton('Delete profile');
    for (const text of ['Your profile wasn’t deleted', /^Your profile has been deleted/]) {
      await pressButton('Delete my profile');
      await waitForRequests();
      expect(screen.getByText(text)).toBeVisible();
    }
    expect(api.usersByEmail.size).toBe(0);
  });
});
