import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { addLocalDays } from '@/lib/dates';
import { getDayTotals } from '@/modules/motivation/logic/days';
import { applyXpEvent } from '@/modules/motivation/logic/xp';
import { useAppData } from '@/state/store';
import {
  createCardLearner,
  createReviewCard,
  studyCards,
  TODAY,
  VERB_ID,
} from '@tests/support/cardLearner';
import { NOW } from '@tests/support/learner';
import { advanceTime, pressButton, renderApp } from '@tests/support/renderApp';

const getTodayXp = () => getDayTotals(useAppData.getState(), TODAY, TODAY).xp;
const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

function renderVerbCard() {
  return renderApp(createCardLearner({ newPerDay: 0 }, [createReviewCard(VERB_ID)]), '/study');
}

describe('study', () => {
  test('the back appears only after Reveal', async () => {
    await renderVerbCard();
    expect(screen.queryByText('to go')).toBeNull();
    await pressButton('Reveal');
    await advanceTime(250);
    for (const text of ['to go', 'Nereye gidiyorsun?', 'Where are you going?', 'gidecek']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('each grade shows its interval', async () => {
    await renderVerbCard();
    await pressButton('Reveal');
    for (const name of ['Again, 1 day', 'Hard, 15 days', 'Good, 15 days', 'Easy, 15 days']) {
      expect(getButton(name)).toBeOnTheScreen();
    }
  });

  test('acceptance 6: a card graded Again reappears in the same session', async () => {
    await renderVerbCard();
    await pressButton('Reveal');
    await pressButton(/^Again/);
    expect(getButton('gitmek')).toBeOnTheScreen();
  });

  test('a second tap 80 ms after Reveal grades nothing', async () => {
    await renderVerbCard();
    await pressButton('Reveal');
    await advanceTime(80);
    fireEvent.press(getButton(/^Good/));
    expect(getTodayXp()).toBe(0);
  });

  test('two taps on a grade in one frame grade one card', async () => {
    await renderApp(createCardLearner({}), '/study');
    await pressButton('Reveal');
    await advanceTime(250);
    const button = getButton(/^Good/);
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(getTodayXp()).toBe(1);
  });

  test('Undo on the summary brings back the card and takes back its XP', async () => {
    await renderVerbCard();
    await pressButton('Reveal');
    await pressButton(/^Good/);
    await pressButton('Undo last grade');
    expect(getButton('gitmek')).toBeOnTheScreen();
    expect(getTodayXp()).toBe(0);
  });

  test('the word is spoken with the on-device voice', async () => {
    const { speech } = await renderVerbCard();
    await pressButton('Listen to gitmek');
    expect(speech.speakText).toHaveBeenCalledWith('gitmek', 'tr-voice');
  });

  test('an English front does not offer the Turkish pronunciation', async () => {
    await renderApp(createCardLearner({ direction: 'enTr' }), '/study');
    expect(getButton('hello')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Listen/ })).toBeNull();
  });
});

describe('Home', () => {
  test.each([
    ['1 due', createCardLearner({}, [createReviewCard(1)])],
    ['10 new', createCardLearner({})],
    ['All done', createCardLearner({ newPerDay: 0 })],
  ])('the Cards tile reads "%s"', async (detail, data) => {
    await renderApp(data);
    expect(getButton(`Cards, ${detail}`)).toBeOnTheScreen();
  });

  test('the word of the day opens its details', async () => {
    await renderApp(createCardLearner({}));
    await pressButton('Word of the day: gitmek, to go');
    expect(screen.getByText('gidecek')).toBeOnTheScreen();
  });

  test('resuming after midnight gives 0 XP, the same streak, a fresh quota and the due cards', async () => {
    let { data } = studyCards(createCardLearner({ newPerDay: 2 }), ['good', 'good']);
    for (const dayOffset of [-3, -2, -1, 0])
      data = applyXpEvent(data, { xp: 20, date: addLocalDays(TODAY, dayOffset) }, NOW);
    const addListener = jest.mocked(AppState.addEventListener);
    addListener.mockClear();
    await renderApp(data, '/', new Date(2027, 0, 13, 23, 58));
    expect(getButton('Cards, All done')).toBeOnTheScreen();

    // Timers do not run in the background, so only the clock moves.
    jest.setSystemTime(new Date(2027, 0, 14, 0, 2));
    await act(async () => {
      for (const [event, listener] of addListener.mock.calls)
        if (event === 'change') listener('active');
    });
    expect(screen.getByLabelText('0 of 20 XP today')).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak: 4 days')).toBeOnTheScreen();
    await pressButton('Cards, 2 due');
    expect(screen.getByLabelText('New left today: 2')).toBeOnTheScreen();
  });
});

describe('word list', () => {
  test('a search result shows its state and opens its schedule', async () => {
    await renderApp(
      createCardLearner({}, [createReviewCard(VERB_ID, { due: '2027-01-14' })]),
      '/words'
    );
    fireEvent.changeText(screen.getByLabelText('Search words'), 'GITMEK');
    await pressButton('gitmek, to go, Review');
    expect(screen.getByText('Due tomorrow')).toBeOnTheScreen();
  });

  test('a filter that hides every match offers to show them', async () => {
    await renderApp(createCardLearner({}), '/words');
    fireEvent.changeText(screen.getByLabelText('Search words'), 'gitmek');
    fireEvent.press(screen.getByRole('radio', { name: 'Review' }));
    await pressButton('Show 1 other match');
    expect(getButton('gitmek, to go, New')).toBeOnTheScreen();
  });
});
