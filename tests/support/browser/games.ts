import type { Locator, Page } from '@playwright/test';

import { loadWords } from '@/modules/cards/data/words';
import type { Word } from '@/modules/course/data/schema';

import { pressButton } from './test';

export function getEnabledOptions(page: Page): Locator {
  return page.getByRole('group', { name: 'Meanings' }).getByRole('button', { disabled: false });
}

/** Answers the open question of a speed round and returns the word that it asked. */
export async function answerWord(page: Page, isCorrect: boolean): Promise<Word> {
  await getEnabledOptions(page).first().waitFor();
  const prompt = await page.getByRole('heading').and(page.locator('[lang=tr]')).textContent();
  const word = loadWords().find(({ tr }) => tr === prompt)!;
  const gloss = page.getByText(word.en, { exact: true });
  await getEnabledOptions(page)
    .filter(isCorrect ? { has: gloss } : { hasNot: gloss })
    .first()
    .click();
  return word;
}

export async function sendReply(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Your reply' }).fill(text);
  await pressButton(page, 'Send');
}
