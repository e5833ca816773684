import { addDays } from 'date-fns/addDays';
import * as fc from 'fast-check';

import { addLocalDays, toLocalDate } from '@/lib/dates';
import { getDayTotals } from '@/modules/motivation/logic/days';
import { applyXpEvent } from '@/modules/motivation/logic/xp';
import { putSetting } from '@/modules/settings/logic/settings';
import { listRecordData } from '@/state/records';
import type { AppData } from '@/state/schema';
import { createCardLearner, createReviewCard, studyCards, TODAY } from '@tests/support/cardLearner';
import { NOW } from '@tests/support/learner';

import { DIRECTIONS, getCard, getCardId, putCard } from '../logic/cards';
import { getMetWordIds } from '../logic/metWords';
import { getCardsOverview } from '../logic/overview';
import { buildQueue } from '../logic/queue';
import { GRADES, previewIntervals } from '../logic/sm2';
import { gradeCard, getRunTotals, undoGrade } from '../logic/studyRun';

const NEXT_DAY = addDays(NOW, 1);
const TOMORROW = toLocalDate(NEXT_DAY);

const listQueueIds = (data: AppData, today = TODAY) => buildQueue(data, today).map(getCardId);

describe('the queue', () => {
  test('has the most overdue card first and new cards last', () => {
    const data = createCardLearner({ newPerDay: 2 }, [
      createReviewCard(1),
      createReviewCard(2, { due: TOMORROW }),
      createReviewCard(9, { due: addLocalDays(TODAY, -3) }),
    ]);
    expect(listQueueIds(data)).toEqual(['9:trEn', '1:trEn', '3:trEn', '4:trEn']);
  });

  test('holds only the chosen direction', () => {
    const data = createCardLearner({ newPerDay: 1, direction: 'enTr' }, [createReviewCard(5)]);
    expect(listQueueIds(data)).toEqual(['1:enTr']);
  });

  test('spends one unit of quota on each direction, and separates them', () => {
    expect(listQueueIds(createCardLearner({ newPerDay: 3, direction: 'both' }))).toEqual([
      '1:trEn',
      '2:trEn',
      '1:enTr',
    ]);
  });

  test('ignores a record whose wordId is not in the word list', () => {
    expect(listQueueIds(createCardLearner({ newPerDay: 0 }, [createReviewCard(5000)]))).toEqual([]);
  });

  test('has a fresh quota and the due cards on the next day', () => {
    const { data } = studyCards(createCardLearner({ newPerDay: 1 }), ['good']);
    expect([listQueueIds(data), listQueueIds(data, TOMORROW)]).toEqual([[], ['1:trEn', '2:trEn']]);
  });
});

describe('changing a setting mid-day', () => {
  const { data } = studyCards(
    createCardLearner({ newPerDay: 3 }, [createReviewCard(7), createReviewCard(8)]),
    ['good', 'good', 'good', 'good']
  );

  test.each([
    [1, 0],
    [5, 3],
  ])('newPerDay %i leaves %i new cards after two were introduced', (newPerDay, newCount) => {
    expect(getCardsOverview(putSetting(data, 'newPerDay', newPerDay, NOW), TODAY).newCount).toBe(
      newCount
    );
  });

  test('another direction shares the quota', () => {
    expect(listQueueIds(putSetting(data, 'direction', 'enTr', NOW))).toEqual(['1:enTr']);
  });

  test('studying another direction keeps the schedule of the first', () => {
    const step = studyCards(putSetting(data, 'direction', 'enTr', NOW), ['good']);
    expect(step.data.cards).toMatchObject(data.cards);
  });
});

describe('grading', () => {
  test('acceptance 5: a new card graded Good on two days in a row is due 6 days later', () => {
    const firstDay = studyCards(createCardLearner({ newPerDay: 1 }), ['good']);
    const { data } = studyCards(firstDay.data, ['good'], NEXT_DAY);
    expect(data.cards['1:trEn']?.data).toMatchObject({
      interval: 6,
      due: addLocalDays(TOMORROW, 6),
    });
  });

  test('acceptance 6: Again gives interval 1 and a lapse, and re-queues the card', () => {
    const { data, run } = studyCards(createCardLearner({ newPerDay: 1 }, [createReviewCard(5)]), [
      'again',
    ]);
    expect(data.cards['5:trEn']?.data).toMatchObject({ interval: 1, lapses: 1 });
    expect(run.queue.map(getCardId)).toEqual(['1:trEn', '5:trEn']);
  });

  test('every grade earns 1 XP, and a repeated new card uses the quota once', () => {
    const { data, run } = studyCards(createCardLearner({ newPerDay: 1 }), ['again', 'good']);
    expect(getDayTotals(data, TODAY, TODAY)).toMatchObject({
      xp: 2,
      cardsReviewed: 2,
      newCardsIntroduced: 1,
    });
    expect(getRunTotals(run)).toEqual({ xp: 2, finishedCount: 1, recallRate: 0.5 });
  });

  test('drops a queued card that another device has graded', () => {
    const { data, run } = studyCards(
      createCardLearner({ newPerDay: 0 }, [createReviewCard(1), createReviewCard(2)]),
      []
    );
    const syncedData = putCard(data, createReviewCard(2, { due: TOMORROW }), NOW);
    expect(gradeCard({ data: syncedData, run }, 'good', NOW).run.queue).toEqual([]);
  });

  test('drops the new cards whose quota another device has used', () => {
    const { data, run } = studyCards(createCardLearner({ newPerDay: 5 }), []);
    const syncedData = applyXpEvent(data, { xp: 3, newCardsIntroduced: 3 }, NOW);
    expect(gradeCard({ data: syncedData, run }, 'good', NOW).run.queue).toHaveLength(1);
  });
});

describe('undo', () => {
  const graded = studyCards(createCardLearner({ newPerDay: 2 }), ['again']);

  test('restores the queue and makes a new word unmet again', () => {
    const { data, run } = undoGrade(graded, NOW);
    expect(run.queue.map(getCardId)).toEqual(['1:trEn', '2:trEn']);
    expect(getMetWordIds(data).size).toBe(0);
  });

  test('writes the earlier state as a later edit', () => {
    const card = createReviewCard(1);
    const step = studyCards(createCardLearner({}, [card]), ['easy']);
    expect(undoGrade(step, NOW).data.cards['1:trEn']).toEqual({
      data: card,
      isQueued: true,
      updatedAt: step.data.cards['1:trEn']!.updatedAt + 1,
    });
  });

  test('after midnight refunds the day of the grade', () => {
    const { data } = undoGrade(graded, NEXT_DAY);
    expect(listRecordData(data.dayLogs)).toMatchObject([
      { date: TODAY, xp: 0, cardsReviewed: 0, newCardsIntroduced: 0 },
    ]);
  });

  test('applies only to the last grade', () => {
    const undone = undoGrade(gradeCard(graded, 'good', NOW), NOW);
    expect(undoGrade(undone, NOW)).toEqual(undone);
  });
});

describe('properties', () => {
  const options = { seed: 1, numRuns: 40 };
  const gradeArbitrary = fc.constantFrom(...GRADES);
  const settingsArbitrary = fc.record({
    newPerDay: fc.integer({ min: 0, max: 6 }),
    direction: fc.constantFrom('trEn', 'enTr', 'both'),
  });
  const cardArbitrary = fc
    .record({
      wordId: fc.integer({ min: 1, max: 4 }),
      direction: fc.constantFrom(...DIRECTIONS),
      ef: fc.double({ min: 1.3, max: 4, noNaN: true }),
      interval: fc.nat(50_000),
      reps: fc.nat(6),
    })
    .map((fields) => createReviewCard(fields.wordId, fields));

  test('the preview equals the stored interval', () => {
    fc.assert(
      fc.property(cardArbitrary, gradeArbitrary, (card, grade) => {
        const { data } = studyCards(createCardLearner({ direction: 'both' }, [card]), [grade]);
        expect(previewIntervals(card, TODAY)).toContainEqual({
          grade,
          interval: getCard(data.cards, card).interval,
        });
      }),
      { seed: 1 }
    );
  });

  test('no grade exceeds the quota in force, across runs, undos and setting changes', () => {
    const actionsArbitrary = fc.array(fc.constantFrom(...GRADES, 'undo' as const));
    const countIntroduced = (data: AppData) =>
      listRecordData(data.cards).filter((card) => card.state !== 'new').length;
    fc.assert(
      fc.property(
        fc.array(fc.tuple(settingsArbitrary, actionsArbitrary), { maxLength: 4 }),
        (runs) => {
          let data = createCardLearner({});
          for (const [{ newPerDay, direction }, actions] of runs) {
            const limit = Math.max(newPerDay, countIntroduced(data));
            let step = studyCards(
              putSetting(
                putSetting(data, 'newPerDay', newPerDay, NOW),
                'direction',
                direction,
                NOW
              ),
              []
            );
            for (const action of actions) {
              step = action === 'undo' ? undoGrade(step, NOW) : gradeCard(step, action, NOW);
              expect(countIntroduced(step.data)).toBeLessThanOrEqual(limit);
              expect(getDayTotals(step.data, TODAY, TODAY).newCardsIntroduced).toBe(
                countIntroduced(step.data)
              );
            }
            data = step.data;
          }
        }
      ),
      options
    );
  });

  test('a word is not shown twice in a row while another word is queued', () => {
    fc.assert(
      fc.property(
        fc.array(cardArbitrary),
        fc.nat(5),
        fc.array(gradeArbitrary, { minLength: 12 }),
        (cards, newPerDay, grades) => {
          let step = studyCards(createCardLearner({ newPerDay, direction: 'both' }, cards), []);
          for (const grade of grades) {
            const shownWordId = step.run.queue[0]?.wordId;
            step = gradeCard(step, grade, NOW);
            const isRepeated = step.run.queue.map((key) => key.wordId === shownWordId);
            expect(isRepeated[0] === true && isRepeated.includes(false)).toBe(false);
          }
        }
      ),
      options
    );
  });
});
