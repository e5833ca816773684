import { fireEvent, screen } from '@testing-library/react-native';
import { useAudioPlayer } from 'expo-audio';

import { getDayTotals } from '@/modules/motivation/logic/days';
import { putSetting } from '@/modules/settings/logic/settings';
import { useAppData } from '@/state/store';
import { SAMPLE_EXERCISE_IDS } from '@tests/support/exerciseSamples';
import {
  createLearner,
  createLearnerWithMisses,
  createResponse,
  NOW,
  playExercise,
  startRun,
} from '@tests/support/learner';
import { advanceTime, pressButton, renderApp } from '@tests/support/renderApp';

import { submitResponse } from '../logic/playRun';

function renderExercise(type: keyof typeof SAMPLE_EXERCISE_IDS) {
  return renderApp(createLearnerWithMisses([SAMPLE_EXERCISE_IDS[type]]), '/practise');
}

async function checkText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your answer'), text);
  await pressButton('Check');
}

describe('inputs', () => {
  test.each(Object.keys(SAMPLE_EXERCISE_IDS))(
    'Check is disabled until %s has an answer',
    async (type) => {
      await renderExercise(type as keyof typeof SAMPLE_EXERCISE_IDS);
      expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
    }
  );

  test.each([
    ['fill', 'Your answer'],
    ['transTrEn', 'Your answer'],
    ['conjugation', 'senin'],
  ] as const)('the %s field has every keyboard aid off', async (type, label) => {
    await renderExercise(type);
    expect(screen.getByLabelText(label).props).toMatchObject({
      autoCorrect: false,
      autoCapitalize: 'none',
      autoComplete: 'off',
      spellCheck: false,
    });
  });

  test.each([
    ['inserts at the cursor', 'teekkür', { start: 2, end: 2 }],
    ['replaces the selection', 'teshekkür', { start: 2, end: 4 }],
  ])('the letter bar %s', async (_, text, selection) => {
    await renderExercise('transEnTr');
    const field = screen.getByLabelText('Your answer');
    fireEvent.changeText(field, text);
    fireEvent(field, 'selectionChange', { nativeEvent: { selection } });
    await pressButton('ş');
    expect(field.props).toMatchObject({ value: 'teşekkür', selection: { start: 3, end: 3 } });
  });

  test('the letter bar writes into the focused conjugation cell', async () => {
    await renderExercise('conjugation');
    fireEvent(screen.getByLabelText('bizim'), 'focus');
    await pressButton('ğ');
    expect(screen.getByLabelText('bizim')).toHaveDisplayValue('ğ');
  });

  test('a clip that fails to play says so', async () => {
    await renderExercise('listening');
    jest.mocked(useAudioPlayer().seekTo).mockRejectedValueOnce(new Error('Player released'));
    await pressButton('Play audio');
    expect(screen.getByText(/didn’t play/)).toBeOnTheScreen();
  });

  test('Slow plays the clip below normal speed', async () => {
    await renderExercise('listening');
    await pressButton('Play slowly');
    expect(useAudioPlayer().setPlaybackRate).toHaveBeenLastCalledWith(0.65, 'high');
  });
});

describe('feedback', () => {
  test('names the cause of a mistake', async () => {
    await renderExercise('transEnTr');
    await checkText('Çocukum okulda');
    expect(screen.getByText(/A final k usually softens to ğ/)).toBeOnTheScreen();
  });

  test('is still there after reading the guide', async () => {
    await renderExercise('transEnTr');
    await checkText('Çocukum okulda');
    await pressButton('Read the rule');
    await pressButton('Back');
    expect(screen.getByText('Not quite')).toBeOnTheScreen();
  });

  test('speaks the right answer with the on-device voice', async () => {
    const { speech } = await renderExercise('transEnTr');
    await checkText('Çocukum okulda');
    await pressButton(/^Listen to/);
    expect(speech.speakText).toHaveBeenCalledWith('Çocuğum okulda.', 'tr-voice');
  });
});

describe('haptics', () => {
  test.each([
    ['gözlüğüm', 'success'],
    ['gözlük', 'error'],
  ])('answering %s plays %s', async (text, type) => {
    const { haptics } = await renderExercise('fill');
    await checkText(text);
    expect(haptics.playFeedback.mock.calls).toEqual([[type]]);
  });

  test('acceptance 11: with haptics off, an answer causes no vibration', async () => {
    const data = putSetting(
      createLearnerWithMisses([SAMPLE_EXERCISE_IDS.fill]),
      'haptics',
      false,
      NOW
    );
    const { haptics } = await renderApp(data, '/practise');
    await checkText('gözlüğüm');
    expect(screen.getByText('Correct')).toBeOnTheScreen();
    expect(haptics.playFeedback).not.toHaveBeenCalled();
  });
});

describe('two taps 80 ms apart', () => {
  test('on Check leave the feedback on screen', async () => {
    await renderExercise('fill');
    await checkText('gözlüğüm');
    await advanceTime(80);
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });

  test('on the last Continue grant XP once and keep the summary', async () => {
    let step = startRun(createLearner(), { kind: 'lesson', lessonId: 1 });
    while (step.run.queue.length > 1) step = playExercise(step, true);
    await renderApp(
      submitResponse(step, createResponse(step.run.queue[0]!, true), NOW).data,
      '/lesson/1'
    );
    await pressButton('Continue');
    await advanceTime(80);
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
    expect(screen.getByText('Perfect. Lesson complete.')).toBeOnTheScreen();
    expect(getDayTotals(useAppData.getState(), '2027-01-13', '2027-01-13').xp).toBe(15);
  });
});

describe('leaving', () => {
  async function renderInterruptedLesson() {
    await renderApp(
      playExercise(startRun(createLearner(), { kind: 'lesson', lessonId: 1 }), false).data
    );
    await pressButton('Resume lesson');
    await pressButton('Close');
  }

  test('Keep going returns to the same exercise', async () => {
    await renderInterruptedLesson();
    await pressButton('Keep going');
    expect(screen.getByText('2/13')).toBeOnTheScreen();
  });

  test('Leave discards the run and keeps the miss', async () => {
    await renderInterruptedLesson();
    await pressButton('Leave');
    expect(screen.getByRole('button', { name: 'Start lesson' })).toBeOnTheScreen();
    expect(screen.getByText('1 missed')).toBeOnTheScreen();
  });
});
