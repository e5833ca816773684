import { loadUnitExercises } from '@/modules/course/data/content';
import { UNITS } from '@/modules/course/data/outline';
import { checkResponse, enterResponse, playExercises } from '@tests/support/browser/exercises';
import { inspectScreen } from '@tests/support/browser/inspectScreen';
import { getButton, openApp, pressButton, test } from '@tests/support/browser/test';
import { SAMPLE_EXERCISE_IDS } from '@tests/support/exerciseSamples';
import {
  createLearner,
  createLearnerWithMisses,
  playExercise,
  playLessons,
  startRun,
} from '@tests/support/learner';

/** Returns a learner who is at the last exercise of lesson 4. */
function createLearnerAtLastExercise(wrongCount: number) {
  let step = startRun(playLessons(createLearner(), 3), { kind: 'lesson', lessonId: 4 });
  while (step.run.queue.length > 1)
    step = playExercise(step, step.run.results.length >= wrongCount);
  return step.data;
}

for (const [type, exerciseId] of Object.entries(SAMPLE_EXERCISE_IDS)) {
  test(`${type} exercise`, async ({ page }) => {
    await openApp(page, createLearnerWithMisses([exerciseId]), '/practise');
    await getButton(page, 'Check').waitFor();
    await inspectScreen(page, `exercise-${type}-1-empty`);
    await enterResponse(page, false);
    await checkResponse(page, false);
    await inspectScreen(page, `exercise-${type}-2-wrong`);
    await pressButton(page, 'Continue');
    await enterResponse(page, true);
    await checkResponse(page, true);
    await inspectScreen(page, `exercise-${type}-3-correct`);
  });
}

const allExercises = UNITS.flatMap((unit) => loadUnitExercises(unit.id));
for (const type of ['fill', 'mc', 'tiles', 'reading', 'match', 'suffix', 'conjugation']) {
  test(`longest ${type} exercise`, async ({ page }) => {
    const getLength = ({ explanations, answers, ...shown }: (typeof allExercises)[number]) =>
      JSON.stringify([shown, answers[0]]).length;
    const [longest] = allExercises
      .filter((exercise) => exercise.type === type)
      .sort((first, second) => getLength(second) - getLength(first));
    await openApp(page, createLearnerWithMisses([longest!.id]), '/practise');
    await enterResponse(page, true);
    await inspectScreen(page, `longest-${type}`);
  });
}

test('diagnosed mistake', async ({ page }) => {
  await openApp(page, createLearnerWithMisses([SAMPLE_EXERCISE_IDS.transEnTr]), '/practise');
  await page.getByRole('textbox').fill('Çocukum okulda');
  await checkResponse(page, false);
  await inspectScreen(page, 'lesson-diagnosis');
});

test('lesson introduction and leave confirmation', async ({ page }) => {
  await openApp(page, createLearner());
  await pressButton(page, 'Start lesson');
  await inspectScreen(page, 'lesson-intro');
  await pressButton(page, 'Start');
  await pressButton(page, 'Close');
  await inspectScreen(page, 'lesson-leave');
});

for (const [name, wrongCount] of Object.entries({ perfect: 0, passed: 2, failed: 8 })) {
  test(`${name} lesson summary`, async ({ page }) => {
    await openApp(page, createLearnerAtLastExercise(wrongCount), '/lesson/4');
    await playExercises(page, 1);
    await inspectScreen(page, `lesson-summary-${name}`);
  });
}

test('Practise summary and empty state', async ({ page }) => {
  await openApp(page, createLearnerWithMisses([SAMPLE_EXERCISE_IDS.mc]), '/practise');
  await playExercises(page, 1);
  await inspectScreen(page, 'practise-summary');
  await page.reload();
  await getButton(page, 'Done').waitFor();
  await inspectScreen(page, 'practise-empty');
});
