import { addLocalDays, toLocalDate } from '@/lib/dates';
import { createNewCard, getCardId, type CardState } from '@/modules/cards/logic/cards';
import type { Grade } from '@/modules/cards/logic/sm2';
import { createStudyRun, gradeCard, type StudyStep } from '@/modules/cards/logic/studyRun';
import { putSetting } from '@/modules/settings/logic/settings';
import { putRecords } from '@/state/records';
import type { AppData, Settings } from '@/state/schema';

import { createLearner, NOW } from './learner';

export const TODAY = toLocalDate(NOW);
/** The id of gitmek, "to go". */
export const VERB_ID = 14;

/** Returns a card with `ef` 2.5, `reps` 2 and `interval` 6 that is due today. */
export function createReviewCard(wordId: number, overrides: Partial<CardState> = {}): CardState {
  return {
    ...createNewCard({ wordId, direction: 'trEn' }),
    state: 'review',
    reps: 2,
    interval: 6,
    due: TODAY,
    ...overrides,
  };
}

export function createCardLearner(
  { newPerDay = 10, direction = 'trEn' }: Partial<Settings>,
  cards: CardState[] = []
): AppData {
  const data = putSetting(
    putSetting(createLearner(), 'newPerDay', newPerDay, NOW),
    'direction',
    direction,
    NOW
  );
  return putRecords(
    data,
    'cards',
    Object.fromEntries(cards.map((card) => [getCardId(card), card])),
    NOW
  );
}

/** Returns a learner with 120 words in mixed states, due from today to 12 days later. */
export function createExperiencedLearner(settings: Partial<Settings> = {}): AppData {
  const cards = Array.from({ length: 120 }, (_, index) =>
    createReviewCard(index + 1, {
      due: addLocalDays(TODAY, (index * index) % 13),
      ...(index % 4 === 2 && { state: 'learning', reps: 1, interval: 1, lapses: 2 }),
    })
  );
  return createCardLearner(settings, cards);
}

/** Starts a run at `now` and applies `grades` in order. */
export function studyCards(data: AppData, grades: Grade[], now = NOW): StudyStep {
  return grades.reduce((step, grade) => gradeCard(step, grade, now), {
    data,
    run: createStudyRun(data, toLocalDate(now)),
  });
}
