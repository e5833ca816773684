import { screen } from '@testing-library/react-native';

import { createRandomSource } from '@/lib/random';
import { useAppData } from '@/state/store';
import { SAMPLE_EXERCISE_IDS } from '@tests/support/exerciseSamples';
import { answerAttempt, createLearner, takeSkipTest } from '@tests/support/learner';
import { pressButton, renderApp } from '@tests/support/renderApp';

import { putAttempt } from '../logic/attempts';
import { startSkipTest } from '../logic/startAttempt';

const learner = createLearner();
const startedTest = startSkipTest(learner, 'A2', createRandomSource(1));

function renderQuestion(questionId: string) {
  const attempt = {
    ...startedTest.placement.attempt!,
    questionIds: [questionId, SAMPLE_EXERCISE_IDS.fill],
  };
  return renderApp(putAttempt(learner, attempt), '/placement/attempt');
}

test('the introduction says how many lessons a pass marks done', async () => {
  await renderApp(learner, '/placement/A2');
  expect(screen.getByText(/marks 96 lessons in A1–A2 done/)).toBeOnTheScreen();
});

test('the introduction leaves finished levels out of what a pass marks done', async () => {
  await renderApp(takeSkipTest(learner, 'A1', 20), '/placement/A2');
  expect(screen.getByText(/marks 48 lessons in A2 done/)).toBeOnTheScreen();
});

test('a finished level offers no test', async () => {
  await renderApp(takeSkipTest(learner, 'A1', 20), '/placement/A1');
  expect(screen.getByText('You have finished A1')).toBeOnTheScreen();
});

test('a question shows no word meanings', async () => {
  await renderQuestion(SAMPLE_EXERCISE_IDS.suffix);
  await pressButton('-ım');
  expect(screen.queryByText(/^(my|cupboard)$/)).toBeNull();
});

test('an answer gives no haptic feedback', async () => {
  const { haptics } = await renderQuestion(SAMPLE_EXERCISE_IDS.mc);
  await pressButton('I don’t know');
  expect(screen.getByText('2/2')).toBeOnTheScreen();
  expect(haptics.playFeedback).not.toHaveBeenCalled();
});

test('carrying on after the fifth miss shows the next question', async () => {
  await renderApp(answerAttempt(startedTest, 0, 5), '/placement/attempt');
  await pressButton('Carry on');
  expect(screen.getByRole('button', { name: 'I don’t know' })).toBeOnTheScreen();
});

test('a weak unit opens its guide', async () => {
  await renderApp(takeSkipTest(learner, 'A1', 19), '/placement/attempt');
  await pressButton(/Unit 12 · missed 1/);
  expect(screen.getByText('A1 · Unit 12 · Directions')).toBeOnTheScreen();
});

test('the answers list explains all 20 questions', async () => {
  await renderApp(takeSkipTest(learner, 'A1', 16), '/placement/attempt');
  await pressButton('All answers');
  expect(screen.getAllByRole('button', { name: 'Read the rule' })).toHaveLength(20);
});

test('the answers of an unfinished test are not shown', async () => {
  await renderApp(answerAttempt(startedTest, 3, 3), '/placement/answers');
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

test('the step up after a pass asks four questions', async () => {
  await renderApp(takeSkipTest(learner, 'A1', 16), '/placement/attempt');
  await pressButton('Could I skip A2 too?');
  expect(useAppData.getState().placement.attempt).toMatchObject({ kind: 'probe', level: 'A2' });
  expect(screen.getByText('1/4')).toBeOnTheScreen();
});

test('the level choice offers to resume an interrupted test', async () => {
  await renderApp(answerAttempt(startedTest, 2, 2), '/placement');
  await pressButton(/^Resume: A2 skip test/);
  expect(screen.getByText('3/20')).toBeOnTheScreen();
});

test('closing an offered test returns to the result', async () => {
  await renderApp(takeSkipTest(learner, 'B1', 5), '/placement/attempt');
  await pressButton('Try the A2 test');
  await pressButton('Close');
  expect(screen.getByText('Not B1 yet')).toBeOnTheScreen();
});

test('a stopped test is scored out of the questions answered', async () => {
  await renderApp(answerAttempt(startedTest, 2, 7), '/placement/attempt');
  await pressButton('Stop and see my result');
  expect(screen.getByLabelText('2 of 7 right')).toBeOnTheScreen();
});
