import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import {
  expect,
  getButton,
  getText,
  openApp,
  pressButton,
  readAppData,
  test,
} from '@tests/support/browser/test';
import {
  createCardLearner,
  createExperiencedLearner,
  createReviewCard,
  VERB_ID,
} from '@tests/support/cardLearner';
import { NOW } from '@tests/support/learner';

async function gradeShownCard(page: Page, gradeLabel: string): Promise<void> {
  await pressButton(page, 'Reveal');
  await pressButton(page, gradeLabel);
}

async function readCard(page: Page, cardId: string) {
  return (await readAppData(page)).cards[cardId]?.data;
}

test.beforeEach(({ page }) => page.clock.setSystemTime(NOW));

test('acceptance 5: a new card graded Good on two days in a row is due 6 days later', async ({
  page,
}) => {
  await openApp(page, createCardLearner({ newPerDay: 1 }));
  await pressButton(page, 'Cards, 1 new');
  await pressButton(page, 'Study');
  await gradeShownCard(page, 'Good, 1 day');
  await pressButton(page, 'Continue');
  await expect(getText(page, 'All done for today')).toBeVisible();

  await page.clock.setSystemTime(addDays(NOW, 1));
  await page.reload();
  await pressButton(page, 'Study');
  await gradeShownCard(page, 'Good, 6 days');
  await expect
    .poll(() => readCard(page, '1:trEn'))
    .toMatchObject({ interval: 6, due: '2027-01-20' });
});

test('acceptance 6: a card graded Again lapses and reappears before the summary', async ({
  page,
}) => {
  await openApp(page, createCardLearner({ newPerDay: 1 }, [createReviewCard(VERB_ID)]), '/cards');
  await pressButton(page, 'Study');
  await gradeShownCard(page, 'Again, 1 day');
  await expect
    .poll(() => readCard(page, `${VERB_ID}:trEn`))
    .toMatchObject({ interval: 1, lapses: 1 });

  await gradeShownCard(page, 'Easy, 1 day');
  await pressButton(page, 'Undo last grade');
  await expect(getButton(page, 'merhaba')).toBeVisible();
  await gradeShownCard(page, 'Good, 1 day');

  await expect(getButton(page, 'gitmek')).toBeVisible();
  await gradeShownCard(page, 'Good, 1 day');
  await expect(page.getByLabel('XP: +3')).toBeVisible();
});

test('a double tap on Reveal shows the back and grades nothing', async ({ page }) => {
  await openApp(page, createCardLearner({}), '/study');
  await expect(getButton(page, 'Reveal')).toBeEnabled();
  // The page's clock is paused, so that the taps are 80 ms apart on a loaded machine too.
  await page.clock.pauseAt(addDays(NOW, 1));
  const box = (await getButton(page, 'Reveal').boundingBox())!;
  const tapFooter = () => page.mouse.click(box.x + box.width * 0.6, box.y + box.height / 2);
  await tapFooter();
  await page.clock.runFor(80);
  await tapFooter();
  await page.clock.resume();
  await expect(getText(page, 'hello')).toBeVisible();
  await expect(getText(page, '10 left')).toBeVisible();
});

test('search finds a word in either language, without its diacritics', async ({ page }) => {
  await openApp(page, createExperiencedLearner(), '/cards');
  await pressButton(page, /^Word list/);
  const field = page.getByRole('textbox', { name: 'Search words' });
  await field.pressSequentially('isik');
  await pressButton(page, /^ışık,/);
  await expect(getText(page, 'Turkish to English')).toBeVisible();
  await pressButton(page, 'Close');

  await field.fill('WATER');
  await expect(getButton(page, /^su, water/)).toBeVisible();
  await field.fill('xyz');
  await expect(getText(page, 'No words found')).toBeVisible();
  await pressButton(page, 'Clear search');
  await expect(getButton(page, /^merhaba,/)).toBeVisible();
});

test('a search from far down the list shows its closest match', async ({ page }) => {
  await openApp(page, createExperiencedLearner(), '/words');
  await getButton(page, /^merhaba,/).hover();
  await page.mouse.wheel(0, 100_000);
  await expect(getButton(page, /^estağfurullah,/)).toBeVisible();
  await page.getByRole('textbox').fill('o');
  await expect(getButton(page, /^o,/)).toBeInViewport();
});
