import { createRandomSource } from '@/lib/random';
import { startFinder, startProbe, startSkipTest } from '@/modules/placement/logic/startAttempt';
import { inspectScreen } from '@tests/support/browser/inspectScreen';
import { getButton, openApp, pressButton, test } from '@tests/support/browser/test';
import { answerAttempt, createLearner, takeSkipTest } from '@tests/support/learner';

const learner = createLearner();
const startedTest = startSkipTest(learner, 'A2', createRandomSource(3));
const passedTest = takeSkipTest(learner, 'A2', 17);
const attemptStates = {
  'stop-offer': answerAttempt(startedTest, 2, 7),
  'result-pass': passedTest,
  'result-course-complete': takeSkipTest(learner, 'C2', 20),
  'result-near-miss': takeSkipTest(learner, 'A2', 15),
  'result-fail': takeSkipTest(learner, 'B1', 9),
  'result-finder': answerAttempt(
    startFinder(takeSkipTest(learner, 'A1', 20), createRandomSource(1)),
    5
  ),
  'result-start-at-a1': answerAttempt(startFinder(learner, createRandomSource(1)), 0),
  'result-probe': answerAttempt(startProbe(passedTest, 'B1', createRandomSource(1)), 1),
};

test('level choice and test introduction', async ({ page }) => {
  await openApp(page, learner, '/placement');
  await page.getByRole('radio', { name: /^A2/ }).click();
  await inspectScreen(page, 'placement-choice');
  await pressButton(page, 'Continue');
  await inspectScreen(page, 'placement-intro');
});

test('interrupted test, question and leave confirmation', async ({ page }) => {
  await openApp(page, answerAttempt(startedTest, 6, 6));
  await getButton(page, 'Resume test').waitFor();
  await inspectScreen(page, 'placement-resume');
  await pressButton(page, 'Resume test');
  await inspectScreen(page, 'placement-question');
  await pressButton(page, 'Close');
  await inspectScreen(page, 'placement-leave');
});

for (const [name, data] of Object.entries(attemptStates)) {
  test(name, async ({ page }) => {
    await openApp(page, data, '/placement/attempt');
    await page.getByRole('heading').first().waitFor();
    await inspectScreen(page, `placement-${name}`);
  });
}

test('answers', async ({ page }) => {
  await openApp(page, passedTest, '/placement/answers');
  await page.getByRole('radio', { name: /^Missed/ }).click();
  await inspectScreen(page, 'placement-answers');
});
