import { getConversation, listFirstReplies } from '@/modules/conversation/tests/fixtures';
import { listRecordData } from '@/state/records';
import { answerWord, getEnabledOptions, sendReply } from '@tests/support/browser/games';
import {
  expect,
  getButton,
  getText,
  openApp,
  openTab,
  pressButton,
  readAppData,
  test,
} from '@tests/support/browser/test';
import { createLearner } from '@tests/support/learner';

test('a speed round scores, reviews its misses and stores the best', async ({ page }) => {
  await page.clock.install();
  await openApp(page, createLearner());
  await openTab(page, 'Games');
  await pressButton(page, 'Play');
  await pressButton(page, 'Start');
  await expect(getText(page, 'Get ready')).toBeVisible();
  await answerWord(page, true);
  const missedWord = await answerWord(page, false);
  await answerWord(page, true);
  await answerWord(page, true);
  await getEnabledOptions(page).first().waitFor();
  await page.clock.fastForward(60_000);

  await expect(getText(page, 'A new record. 3 words right.')).toBeVisible();
  await expect(getText(page, missedWord.en).first()).toBeVisible();
  await pressButton(page, 'Done');
  await page.reload();
  await expect(getText(page, 'Best 3')).toBeVisible();
  expect(listRecordData((await readAppData(page)).dayLogs)).toMatchObject([{ xp: 3 }]);
});

test('a typed conversation asks again, corrects a slip and grants 15 XP', async ({ page }) => {
  const conversation = getConversation(1);
  await openApp(page, createLearner(), '/games');
  await pressButton(page, 'Choose a conversation');
  await pressButton(page, new RegExp(`^${conversation.title}`));
  await pressButton(page, 'Type a reply');

  await sendReply(page, 'Bahçede oturmak istemiyorum');
  await expect(page.getByRole('alert')).toContainText('may mean the opposite');
  await page.getByRole('textbox').clear();
  await page.keyboard.type('bah');
  await pressButton(page, 'ç');
  await page.keyboard.type('ede lutfen');
  await expect(page.getByRole('textbox')).toHaveValue('bahçede lutfen');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('correction')).toContainText('Check ü.');

  for (const reply of listFirstReplies(conversation).slice(1)) await sendReply(page, reply.text);
  await pressButton(page, 'Finish');
  await pressButton(page, 'Continue');
  await expect(getButton(page, new RegExp(`^${conversation.title}, Done`))).toBeVisible();
  expect(listRecordData((await readAppData(page)).dayLogs)).toMatchObject([{ xp: 15 }]);
});
