import { addDays } from 'date-fns/addDays';

import { toLocalDate } from '@/lib/dates';
import { getWord } from '@/modules/cards/data/words';
import { createNewCard, putCard } from '@/modules/cards/logic/cards';
import { gradeCard } from '@/modules/cards/logic/studyRun';
import { LESSONS } from '@/modules/course/data/outline';
import type { AchievementMetric } from '@/modules/course/data/schema';
import { recordRound } from '@/modules/games/logic/results';
import { addMissedItem } from '@/modules/lesson/logic/missedItems';
import { putRecords } from '@/state/records';
import type { AppData } from '@/state/schema';
import { createReviewCard } from '@tests/support/cardLearner';
import { createLearner, NOW, playLesson, playRun, takeSkipTest } from '@tests/support/learner';

import { GOAL, switchDevice, TODAY } from './fixtures';
import { ACHIEVEMENTS } from '../data/achievements';
import { getUnlockTimes, listAchievementStatuses, listNextUnlocks } from '../logic/achievements';
import { incrementCounter } from '../logic/counters';
import { applyXpEvent } from '../logic/xp';

function studyWord(data: AppData, wordId: number): AppData {
  const queue = [createNewCard({ wordId, direction: 'trEn' })];
  return gradeCard({ data, run: { queue, reviews: [] } }, 'again', NOW).data;
}

function playRound(data: AppData, score: number): AppData {
  const answer = { word: getWord(1), selectedWord: getWord(1), isCorrect: true };
  return recordRound(
    data,
    Array.from({ length: score }, () => answer),
    NOW
  );
}

function finishConversation(data: AppData, conversationId: number): AppData {
  return applyXpEvent(
    incrementCounter(data, `conversation${conversationId}`, NOW),
    { xp: 15 },
    NOW
  );
}

/** For each metric, the learner's action that raises it from `value - 1` to `value`. */
const ACTIONS: Record<AchievementMetric, (data: AppData, value: number) => AppData> = {
  lessonsPlayed: (data, lessonId) => playLesson(data, lessonId, 1),
  perfectLessons: (data, lessonId) => playLesson(data, lessonId),
  reviewsPassed: (data, unitId) => playRun(data, { kind: 'review', unitId }).data,
  bestStreak: (data, dayCount) => applyXpEvent(data, { xp: GOAL }, addDays(NOW, dayCount)),
  totalXp: (data, xp) => applyXpEvent(data, { xp: 1 }, addDays(NOW, xp % 3)),
  bestDayXp: (data) => applyXpEvent(data, { xp: 1 }, NOW),
  wordsMet: studyWord,
  cardsReviewed: (data) => studyWord(data, 1),
  missedItemsFixed: (data) =>
    playRun(addMissedItem(data, LESSONS[0]!.exerciseIds[0]!, NOW), { kind: 'practise' }).data,
  speedRoundsPlayed: (data) => playRound(data, 1),
  speedRoundBest: playRound,
  conversationsFinished: finishConversation,
};

test.each(ACHIEVEMENTS)('$id unlocks exactly at its threshold', ({ id, rule }) => {
  const applyAction = ACTIONS[rule.metric];
  let data = createLearner();
  for (let value = 1; value < rule.threshold; value += 1) data = applyAction(data, value);
  expect(getUnlockTimes(data).has(id)).toBe(false);
  expect(getUnlockTimes(applyAction(data, rule.threshold)).has(id)).toBe(true);
});

test('tested-out lessons add progress to no achievement', () => {
  const data = applyXpEvent(takeSkipTest(createLearner(), 'C2', 20), { xp: 0 }, NOW);
  expect(Object.keys(data.lessonResults)).toHaveLength(LESSONS.length);
  expect(listAchievementStatuses(data, TODAY).filter(({ value }) => value > 0)).toEqual([]);
});

describe('an id that the content lacks', () => {
  const unknownId = 5000;
  const result = { bestAccuracy: 1, completedAt: NOW.getTime() };
  const recordId = `${unknownId}:device2`;
  const data = createLearner();

  test.each([
    [
      'lesson',
      putRecords(data, 'lessonResults', { [recordId]: { ...result, lessonId: unknownId } }, NOW),
    ],
    [
      'review',
      putRecords(data, 'reviewResults', { [recordId]: { ...result, unitId: unknownId } }, NOW),
    ],
    ['card', putCard(data, createReviewCard(unknownId), NOW)],
    ['conversation', incrementCounter(data, `conversation${unknownId}`, NOW)],
  ])('in a %s record adds progress to no achievement', (_, importedData) => {
    const statuses = listAchievementStatuses(importedData, TODAY);
    expect(statuses.filter(({ value }) => value > 0)).toEqual([]);
  });
});

test('a tested-out lesson counts once it is played', () => {
  const data = playLesson(takeSkipTest(createLearner(), 'A1', 20), 7, 1);
  expect([...getUnlockTimes(data).keys()]).toEqual(['first-lesson']);
});

test.each([
  ['lessons-10', (data: AppData) => playLesson(data, 1)],
  ['reviews-20', (data: AppData) => playRun(data, { kind: 'review', unitId: 1 }).data],
  ['conversations-6', (data: AppData) => finishConversation(data, 1)],
])('a replay on a second device does not advance %s', (id, play) => {
  const statuses = listAchievementStatuses(play(switchDevice(play(createLearner()))), TODAY);
  expect(statuses.find(({ achievement }) => achievement.id === id)?.value).toBe(1);
});

test('an achievement from another device is not unlocked again', () => {
  const data = playLesson(createLearner(), 1);
  expect(playLesson(switchDevice(data), 2).achievements).toBe(data.achievements);
});

test('two offline unlocks merge into one, at the earlier time', () => {
  const later = playLesson(createLearner('device2'), 1, 1, addDays(NOW, 1));
  const earlier = playLesson(createLearner(), 1, 1, NOW);
  const merged = { ...later, achievements: { ...later.achievements, ...earlier.achievements } };
  expect([...getUnlockTimes(merged)]).toEqual([['first-lesson', NOW.getTime()]]);
});

test('an undo keeps the achievement, and earning the XP again does not rewrite it', () => {
  const data = applyXpEvent(createLearner(), { xp: 100 }, NOW);
  const undoneData = applyXpEvent(data, { xp: -1, date: toLocalDate(NOW) }, NOW);
  expect(applyXpEvent(undoneData, { xp: 1 }, NOW).achievements).toBe(data.achievements);
});

test('the next achievement is the one nearest to its threshold', () => {
  const data = applyXpEvent(
    applyXpEvent(createLearner(), { xp: 45 }, addDays(NOW, -2)),
    { xp: 45 },
    NOW
  );
  expect(listNextUnlocks(listAchievementStatuses(data, TODAY))[0]?.achievement.id).toBe('xp-100');
});
