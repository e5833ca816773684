import type { Page } from '@playwright/test';

import { CONVERSATIONS } from '@/modules/conversation/data/outline';
import { getConversation, listFirstReplies } from '@/modules/conversation/tests/fixtures';
import { CORRECT_FEEDBACK_MS, COUNTDOWN_MS, ROUND_DURATION_MS } from '@/modules/games/logic/round';
import { incrementCounter, raiseCounter } from '@/modules/motivation/logic/counters';
import { answerWord, getEnabledOptions, sendReply } from '@tests/support/browser/games';
import { inspectScreen } from '@tests/support/browser/inspectScreen';
import { stubTurkishVoice } from '@tests/support/browser/speech';
import { getButton, getText, openApp, pressButton, test } from '@tests/support/browser/test';
import { SAMPLE_EXERCISE_IDS } from '@tests/support/exerciseSamples';
import { createLearner, createLearnerWithMisses, NOW } from '@tests/support/learner';

const ROUNDING_MARGIN_MS = 1;

function createLearnerWithGameHistory() {
  const data = (['speedRoundsPlayed', 'conversation1', 'conversation2'] as const).reduce(
    (countedData, name) => incrementCounter(countedData, name, NOW),
    createLearnerWithMisses([SAMPLE_EXERCISE_IDS.mc])
  );
  return raiseCounter(data, 'speedRoundBest', 21, NOW);
}

/**
 * Advances `performance.now`, which the round reads, by `skippedMs` and freezes it. Timers keep
 * running, because axe needs them.
 */
async function freezeClock(page: Page, skippedMs = 0): Promise<void> {
  await page.evaluate((offsetMs) => {
    const time = performance.now() + offsetMs;
    performance.now = () => time;
  }, skippedMs);
}

async function restoreClock(page: Page): Promise<void> {
  await page.evaluate(() => Reflect.deleteProperty(performance, 'now'));
}

async function skipCountdown(page: Page): Promise<void> {
  await getText(page, 'Get ready').waitFor();
  await freezeClock(page, COUNTDOWN_MS + ROUNDING_MARGIN_MS);
  await getEnabledOptions(page).first().waitFor();
}

test.beforeEach(({ page }) => stubTurkishVoice(page));

test('Games tab and conversation list', async ({ page }) => {
  await openApp(page, createLearner(), '/games');
  await getButton(page, 'Play').waitFor();
  await inspectScreen(page, 'games-first-use');
  await openApp(page, createLearnerWithGameHistory(), '/games');
  await getButton(page, 'Play').waitFor();
  await inspectScreen(page, 'games-played');
  await pressButton(page, 'Choose a conversation');
  await inspectScreen(page, 'conversation-list');
});

test('speed round', async ({ page }) => {
  await openApp(page, createLearner(), '/speed-round');
  await getButton(page, 'Start').waitFor();
  await inspectScreen(page, 'speed-intro');
  await freezeClock(page);
  await pressButton(page, 'Start');
  await inspectScreen(page, 'speed-countdown');
  await skipCountdown(page);
  await answerWord(page, true);
  await freezeClock(page, CORRECT_FEEDBACK_MS + ROUNDING_MARGIN_MS);
  await getEnabledOptions(page).first().waitFor();
  await inspectScreen(page, 'speed-question');
  await answerWord(page, false);
  await inspectScreen(page, 'speed-miss');
  await pressButton(page, 'Close');
  await restoreClock(page);
  await inspectScreen(page, 'speed-paused');
  await pressButton(page, 'End round');
  await inspectScreen(page, 'speed-summary-record');
  await pressButton(page, 'Play again');
  await skipCountdown(page);
  await answerWord(page, false);
  await pressButton(page, 'Close');
  await restoreClock(page);
  await pressButton(page, 'End round');
  await inspectScreen(page, 'speed-summary-zero');
  // Starts in the past, because the time bar does not animate while the clock is in the future.
  await freezeClock(page, -ROUND_DURATION_MS);
  await pressButton(page, 'Play again');
  await skipCountdown(page);
  await freezeClock(page, ROUND_DURATION_MS - 8000);
  await inspectScreen(page, 'speed-last-seconds');
  // Drops the one-second timer that replaces the notice with the summary.
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs?: number) =>
        delayMs === 1000 ? 0 : startTimer(callback, delayMs),
    });
  });
  await freezeClock(page, ROUND_DURATION_MS);
  await inspectScreen(page, 'speed-time-up');
});

test('conversation', async ({ page }) => {
  await openApp(page, createLearner(), '/conversations/1');
  await pressButton(page, /^Waiter: /);
  await inspectScreen(page, 'conversation-start');
  await pressButton(page, 'Type a reply');
  await sendReply(page, 'Bahçede oturmak istemiyorum');
  await inspectScreen(page, 'conversation-ask-again');
  await sendReply(page, 'Bahçeda oturmak istiyorum');
  await inspectScreen(page, 'conversation-correction');
  await pressButton(page, 'Close');
  await inspectScreen(page, 'conversation-leave');
  await pressButton(page, 'Keep going');
  for (const reply of listFirstReplies(getConversation(1)).slice(1))
    await sendReply(page, reply.text);
  await inspectScreen(page, 'conversation-ending');
  await pressButton(page, 'Finish');
  await inspectScreen(page, 'conversation-summary');
});

test('advanced conversation with translated choices', async ({ page }) => {
  const conversation = getConversation(CONVERSATIONS.length);
  await openApp(page, createLearner(), `/conversations/${conversation.id}`);
  for (const reply of listFirstReplies(conversation).slice(0, 2))
    await pressButton(page, reply.text);
  await pressButton(page, 'Show English');
  await inspectScreen(page, 'conversation-advanced');
});
