import { loadWords } from '@/modules/cards/data/words';
import { inspectScreen } from '@tests/support/browser/inspectScreen';
import { stubTurkishVoice } from '@tests/support/browser/speech';
import { openApp, pressButton, test } from '@tests/support/browser/test';
import {
  createCardLearner,
  createExperiencedLearner,
  createReviewCard,
  studyCards,
  VERB_ID,
} from '@tests/support/cardLearner';
import { createLearner, NOW } from '@tests/support/learner';

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime(NOW);
  await stubTurkishVoice(page);
});

test('Cards tab', async ({ page }) => {
  await openApp(page, createLearner(), '/cards');
  await inspectScreen(page, 'cards-first-use');
  await openApp(page, createExperiencedLearner(), '/cards');
  await inspectScreen(page, 'cards-due');
});

test('all done', async ({ page }) => {
  const { data } = studyCards(createCardLearner({ newPerDay: 2 }), ['good', 'good']);
  await openApp(page, data, '/cards');
  await inspectScreen(page, 'cards-all-done');
  await openApp(page, createCardLearner({ newPerDay: 0 }), '/study');
  await inspectScreen(page, 'study-empty');
});

test('study run', async ({ page }) => {
  await openApp(page, createCardLearner({ newPerDay: 1 }, [createReviewCard(VERB_ID)]), '/study');
  await pressButton(page, 'Reveal');
  await inspectScreen(page, 'study-back-verb');
  await pressButton(page, /^Good/);
  await inspectScreen(page, 'study-front');
  await pressButton(page, 'Reveal');
  await pressButton(page, /^Good/);
  await inspectScreen(page, 'study-summary');
});

test('longest translation, English to Turkish', async ({ page }) => {
  const [word] = loadWords()
    .filter(({ forms }) => !forms)
    .sort((first, second) => second.en.length - first.en.length);
  const card = createReviewCard(word!.id, { direction: 'enTr', interval: 140 });
  await openApp(page, createCardLearner({ direction: 'enTr' }, [card]), '/study');
  await inspectScreen(page, 'study-front-english');
  await pressButton(page, 'Reveal');
  await inspectScreen(page, 'study-back-long');
});

test('word list', async ({ page }) => {
  await openApp(page, createExperiencedLearner(), '/words');
  await inspectScreen(page, 'words');
  await pressButton(page, /^gelmek/);
  await inspectScreen(page, 'words-sheet');
});

test('word search', async ({ page }) => {
  await openApp(page, createExperiencedLearner({ direction: 'both' }), '/words');
  await page.getByRole('textbox').fill('ge');
  await inspectScreen(page, 'words-search');
  await page.getByRole('textbox').fill('xyz');
  await inspectScreen(page, 'words-no-results');
  await page.getByRole('textbox').fill('estag');
  await page.getByRole('radio', { name: 'Due' }).click();
  await inspectScreen(page, 'words-filtered-out');
});

test('word of the day', async ({ page }) => {
  await openApp(page, createExperiencedLearner());
  await page.getByText('Word of the day').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'home-word-of-the-day');
});
