import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Platform, type AppStateStatus } from 'react-native';

import { createNewCard, putCard } from '@/modules/cards/logic/cards';
import { scheduleCard } from '@/modules/cards/logic/sm2';
import { getLesson } from '@/modules/course/data/outline';
import type { AppData } from '@/state/schema';
import { updateAppData } from '@/state/store';
import { createLearner, NOW, playLesson } from '@tests/support/learner';
import { advanceTime, pressButton, renderApp } from '@tests/support/renderApp';

import { GOAL, meetGoalOn, TODAY } from './fixtures';
import { applyXpEvent } from '../logic/xp';

function earnXp(xp: number): void {
  act(() => updateAppData((data, now) => applyXpEvent(data, { xp }, now)));
}

function emitAppState(status: AppStateStatus): void {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.flatMap(([type, listener]) => (type === 'change' ? [listener] : []));
  act(() => listeners.forEach((listener) => listener(status)));
}

beforeEach(() => jest.clearAllMocks());

describe('Me', () => {
  test('the first day invites the learner to lesson 1', async () => {
    await renderApp(createLearner(), '/me');
    await pressButton('Start a lesson');
    expect(screen.getByText(getLesson(1).title)).toBeOnTheScreen();
  });

  test('the gear opens Settings', async () => {
    await renderApp(createLearner(), '/me');
    await pressButton('Settings');
    expect(screen.getByText('Settings')).toBeOnTheScreen();
  });

  test('XP earned on another tab shows on return', async () => {
    await renderApp(createLearner(), '/me');
    fireEvent.press(screen.getByLabelText('Home'));
    earnXp(7);
    fireEvent.press(screen.getByLabelText('Me'));
    expect(screen.getByLabelText('Total XP: 7')).toBeOnTheScreen();
  });

  test('the weekly chart describes each day so far', async () => {
    await renderApp(meetGoalOn(createLearner(), ['2027-01-12']), '/me');
    const label = 'Monday: 0 XP. Tuesday: 20 XP, goal met. Wednesday: 0 XP';
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('a tap on a day shows its figures', async () => {
    await renderApp(playLesson(createLearner(), 1, 0, new Date(2027, 0, 5, 9)), '/me');
    const heatMap = screen.getByLabelText(/^Heat map/);
    fireEvent(heatMap, 'layout', { nativeEvent: { layout: { width: 340 } } });
    fireEvent(heatMap, 'responderRelease', { nativeEvent: { locationX: 310, locationY: 30 } });
    for (const text of ['Tue 5 Jan 2027', '15 of 20 XP', '1 lesson · 0 cards'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('the calendar pages back as far as the first day log', async () => {
    await renderApp(meetGoalOn(createLearner(), ['2026-07-01']), '/me');
    await pressButton('Earlier weeks');
    expect(screen.getByText('May – Sep 2026')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Earlier weeks' })).toBeDisabled();
  });

  test('an unlocked achievement shows its date', async () => {
    await renderApp(playLesson(createLearner(), 1), '/achievements');
    await pressButton('First step, unlocked');
    expect(screen.getByText('Unlocked on 13 January 2027')).toBeOnTheScreen();
  });
});

describe('the celebration banner', () => {
  test('is absent when the app launches with the goal met', async () => {
    await renderApp(playLesson(meetGoalOn(createLearner(), [TODAY]), 1));
    expect(screen.queryByTestId('celebration')).toBeNull();
  });

  test('is announced, and leaves by itself', async () => {
    await renderApp(createLearner());
    earnXp(GOAL);
    const announce =
      Platform.OS === 'ios'
        ? AccessibilityInfo.announceForAccessibilityWithOptions
        : AccessibilityInfo.announceForAccessibility;
    expect(jest.mocked(announce).mock.lastCall?.[0]).toBe('Daily goal met. 1-day streak.');
    await advanceTime(3500);
    expect(screen.queryByTestId('celebration')).toBeNull();
  });

  test('merges a second celebration into the first', async () => {
    await renderApp(createLearner());
    earnXp(GOAL);
    await advanceTime(1000);
    earnXp(100);
    expect(screen.getByTestId('celebration')).toHaveTextContent(
      /Goal met! 1-day streak.*2 achievements unlocked/
    );
  });
});

describe('Home, backgrounded at 23:58 and resumed at 00:02', () => {
  const learner = applyXpEvent(
    meetGoalOn(createLearner(), ['2027-01-10', '2027-01-11', '2027-01-12', TODAY]),
    { xp: 0, newCardsIntroduced: 10 },
    NOW
  );

  async function resumeAfterMidnight(data: AppData): Promise<void> {
    await renderApp(data, '/', new Date(2027, 0, 13, 23, 58));
    expect(screen.getByLabelText('20 of 20 XP today')).toBeOnTheScreen();
    expect(screen.getByText('All done')).toBeOnTheScreen();
    emitAppState('background');
    jest.setSystemTime(new Date(2027, 0, 14, 0, 2));
    emitAppState('active');
  }

  test('shows 0 XP, the streak of 4 and a fresh quota', async () => {
    await resumeAfterMidnight(learner);
    expect(screen.getByLabelText('0 of 20 XP today')).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak: 4 days')).toBeOnTheScreen();
    expect(screen.getByText('10 new')).toBeOnTheScreen();
  });

  test('shows the new day’s due count', async () => {
    const card = scheduleCard(createNewCard({ wordId: 1, direction: 'trEn' }), 'good', TODAY);
    await resumeAfterMidnight(putCard(learner, card, NOW));
    expect(screen.getByText('1 due')).toBeOnTheScreen();
  });
});
