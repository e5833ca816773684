import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { applyXpEvent } from '@/modules/motivation/logic/xp';
import { setReminderOn } from '@/modules/reminders/logic/planReminders';
import type { AppData } from '@/state/schema';
import { updateAppData, useAppData } from '@/state/store';
import { createLearner, NOW } from '@tests/support/learner';
import { advanceTime, pressButton, renderApp } from '@tests/support/renderApp';

import { getSettings, putSetting } from '../logic/settings';

const FRAME_MS = 50;
const remindedLearner = setReminderOn(createLearner(), true);

async function renderSettings(data: AppData, now = NOW) {
  jest.mocked(AppState.addEventListener).mockClear();
  const adapters = await renderApp(data, '/settings', now);
  await advanceTime(FRAME_MS);
  return adapters;
}

async function pressControl(role: 'switch' | 'radio', name: string | RegExp) {
  await advanceTime(250);
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

async function applyTransition(transition: Parameters<typeof updateAppData>[0]) {
  act(() => updateAppData(transition));
  await advanceTime(0);
}

const earnXp = (xp: number) => applyTransition((data, now) => applyXpEvent(data, { xp }, now));

async function enterForeground() {
  act(() => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (type === 'change') listener('active');
    }
  });
  await advanceTime(0);
}

const getReminderSwitch = () => screen.getByRole('switch', { name: 'Daily reminder' });

test('each learning row changes its setting', async () => {
  await renderSettings(createLearner());
  await pressButton(/^Daily goal/);
  await pressControl('radio', /^50 XP/);
  await pressButton('Done');
  await pressButton(/^Card direction/);
  await pressControl('radio', /^Both ways/);
  await pressButton('Done');
  await pressButton(/^New cards/);
  await pressButton('More new cards');
  await pressButton('Done');
  await pressControl('switch', 'Haptics');
  expect(getSettings(useAppData.getState())).toMatchObject({
    xpGoal: 50,
    direction: 'both',
    newPerDay: 11,
    haptics: false,
  });
});

describe('reminders', () => {
  test('acceptance 7: meeting the goal cancels today’s reminder and increments the streak', async () => {
    const { notifier, widget } = await renderSettings(
      putSetting(createLearner(), 'xpGoal', 10, NOW)
    );
    await pressControl('switch', 'Daily reminder');
    expect(notifier.scheduled.map(({ date }) => date.getDate())).toEqual([
      13, 14, 15, 16, 17, 18, 19,
    ]);
    await earnXp(10);
    expect(notifier.scheduled.map(({ date }) => date.getDate()).sort()).toEqual([
      14, 15, 16, 17, 18, 19,
    ]);
    expect(widget.timelines.map(([today]) => today.content.streak)).toEqual([0, 1]);
  });

  test('switching off cancels them all', async () => {
    const { notifier } = await renderSettings(remindedLearner);
    await pressControl('switch', 'Daily reminder');
    expect(notifier.scheduled).toEqual([]);
  });

  test('switching off cancels them all when the permission cannot be read', async () => {
    const { notifier } = await renderSettings(remindedLearner);
    jest.spyOn(notifier, 'permission').mockRejectedValue(new Error('Channel unavailable'));
    await enterForeground();
    await pressControl('switch', 'Daily reminder');
    expect(notifier.scheduled).toEqual([]);
  });

  test('a denied permission leaves the switch off and links to system settings', async () => {
    const { notifier } = await renderSettings(createLearner());
    notifier.permissionStatus = 'denied';
    await pressControl('switch', 'Daily reminder');
    await pressButton('Open phone settings');
    expect(getReminderSwitch()).not.toBeChecked();
    expect(notifier.calls).toContain('openSystemSettings');
  });

  test('a revoked permission turns the switch off, and its notice lasts until it is granted', async () => {
    const { notifier } = await renderSettings(remindedLearner);
    notifier.permissionStatus = 'denied';
    await enterForeground();
    expect(getReminderSwitch()).not.toBeChecked();
    expect(notifier.scheduled).toEqual([]);
    expect(screen.getByText('Notifications are off for Adım')).toBeOnTheScreen();
    notifier.permissionStatus = 'granted';
    await enterForeground();
    expect(screen.queryByText('Notifications are off for Adım')).toBeNull();
  });

  test('a scheduling failure is shown, and the next run recovers', async () => {
    const { notifier } = await renderSettings(createLearner());
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Alarm limit reached'));
    await pressControl('switch', 'Daily reminder');
    expect(screen.getByText('The reminder could not be set')).toBeOnTheScreen();
    await enterForeground();
    expect(notifier.scheduled).toHaveLength(7);
    expect(screen.queryByText('The reminder could not be set')).toBeNull();
  });

  test('a tapped nudge closes the screens above the tabs and opens the course', async () => {
    const { notifier } = await renderApp(remindedLearner);
    act(() => router.navigate('/settings'));
    await advanceTime(FRAME_MS);
    act(() => notifier.simulateTap('nudge'));
    await advanceTime(0);
    expect(screen.getByRole('heading', { name: 'Course' })).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  });
});

describe('subscribers', () => {
  test('call no adapter before the first frame', async () => {
    const { notifier, widget } = await renderApp(remindedLearner, '/settings');
    expect([notifier.calls, widget.timelines]).toEqual([[], []]);
  });

  test('ignore an unrelated change', async () => {
    const { notifier, widget } = await renderSettings(remindedLearner);
    notifier.calls = [];
    await pressControl('switch', 'Haptics');
    expect(notifier.calls).toEqual([]);
    expect(widget.timelines).toHaveLength(1);
  });

  test('coalesce changes made during a run into one rerun with the latest data', async () => {
    const { notifier } = await renderSettings(remindedLearner);
    const readPermission = jest
      .spyOn(notifier, 'permission')
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000, 'granted')));
    for (const time of ['20:00', '21:00', '22:00']) {
      await applyTransition((data, now) => putSetting(data, 'reminderTime', time, now));
    }
    expect(readPermission).toHaveBeenCalledTimes(1);
    await advanceTime(1000);
    expect(readPermission).toHaveBeenCalledTimes(2);
    expect(notifier.scheduled.map(({ date }) => date.getHours())).toEqual(Array(7).fill(22));
  });

  test('roll over at midnight', async () => {
    const { notifier, widget } = await renderSettings(
      remindedLearner,
      new Date(2027, 0, 13, 23, 59, 59)
    );
    notifier.calls = [];
    await advanceTime(1000);
    expect(notifier.calls).toEqual(['permission']);
    expect(widget.timelines.map(([today]) => today.content.word.id)).toEqual([14, 15]);
  });

  test('repeat a failed widget write', async () => {
    const { widget } = await renderSettings(createLearner());
    jest.spyOn(widget, 'updateTimeline').mockRejectedValueOnce(new Error('No app group'));
    await earnXp(20);
    await enterForeground();
    expect(widget.timelines.map(([today]) => today.content.streak)).toEqual([0, 1]);
  });
});
