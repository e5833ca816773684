import * as fc from 'fast-check';

import { createRandomSource, type RandomSource } from '@/lib/random';
import { loadWords } from '@/modules/cards/data/words';
import { getCounterBest, getCounterTotal } from '@/modules/motivation/logic/counters';
import { listRecordData } from '@/state/records';
import { createLearner, NOW } from '@tests/support/learner';

import { SYNONYM_GROUPS } from '../data/synonymGroups';
import {
  createQuestion,
  createWordQueue,
  hasSharedMeaning,
  MIN_QUEUE_LENGTH,
  OPTION_COUNT,
} from '../logic/questions';
import { getScore, listMissedWords, recordRound } from '../logic/results';
import {
  advanceClock,
  COUNTDOWN_MS,
  createRound,
  MAX_MISS_FEEDBACK_MS,
  MISS_FEEDBACK_MS,
  pauseRound,
  resumeRound,
  ROUND_DURATION_MS,
  selectOption,
  type Round,
} from '../logic/round';

const words = loadWords();
const random = createRandomSource(1);
const TICK_MS = 100;

const getWord = (turkish: string) => words.find(({ tr }) => tr === turkish)!;

function startRound(roundRandom = random): Round {
  return advanceClock(createRound(words, new Set(), roundRandom), COUNTDOWN_MS, roundRandom);
}

function answerQuestion(round: Round, isCorrect: boolean): Round {
  const { word, options } = round.question!;
  return selectOption(round, isCorrect ? word : options.find((option) => option !== word)!);
}

function playAnswers(results: boolean[]): Round {
  return results.reduce(
    (round, isCorrect) =>
      advanceClock(answerQuestion(round, isCorrect), MAX_MISS_FEEDBACK_MS, random),
    startRound()
  );
}

/** Returns the mean score of 200 rounds in which every answer takes `answerMs`. */
function simulateMeanScore(accuracy: number, answerMs: number, source: RandomSource): number {
  const scores = Array.from({ length: 200 }, () => {
    let round = startRound(source);
    while (round.phase !== 'finished') {
      const isOpen = round.phase === 'question';
      round = advanceClock(round, isOpen ? answerMs : TICK_MS, source);
      if (isOpen) round = answerQuestion(round, source() < accuracy);
    }
    return getScore(round.answers);
  });
  return scores.reduce((total, score) => total + score) / scores.length;
}

describe('questions', () => {
  test.each([
    ['harcamak', 'geçirmek'],
    ['bilmek', 'tanımak'],
    ['sen', 'siz'],
    ['dolu', 'tok'],
    ['arkadaş', 'dost'],
    ['merhaba', 'selam'],
    ['hızlı', 'çabuk'],
    ['yolculuk', 'seyahat'],
  ])('%s and %s share a meaning', (first, second) => {
    expect(hasSharedMeaning(getWord(first), getWord(second))).toBe(true);
  });

  test('two verbs do not share a meaning through "to"', () => {
    expect(hasSharedMeaning(getWord('içmek'), getWord('yazmak'))).toBe(false);
  });

  test('every synonym is in the word list', () => {
    expect(SYNONYM_GROUPS.flat().filter((turkish) => !getWord(turkish))).toEqual([]);
  });

  test('every word gets four different options, of which only its own is right', () => {
    for (const word of words) {
      const { options } = createQuestion(word, words, random);
      expect(new Set(options.map(({ en }) => en)).size).toBe(OPTION_COUNT);
      expect(options.filter((option) => hasSharedMeaning(option, word))).toEqual([word]);
    }
  });

  test('the queue has no repeats and starts with every met word', () => {
    const wordIds = fc.uniqueArray(fc.integer({ min: 1, max: words.length }), {
      maxLength: 120,
      size: 'max',
    });
    fc.assert(
      fc.property(wordIds, (metIds) => {
        const queueIds = createWordQueue(words, new Set(metIds), random).map(({ id }) => id);
        expect(new Set(queueIds.slice(0, metIds.length))).toEqual(new Set(metIds));
        expect(new Set(queueIds).size).toBe(Math.max(MIN_QUEUE_LENGTH, metIds.length));
      }),
      { seed: 1 }
    );
  });
});

describe('round', () => {
  test('lasts 60 seconds after the countdown', () => {
    const round = advanceClock(startRound(), ROUND_DURATION_MS - 1, random);
    expect([round.phase, advanceClock(round, 1, random).phase]).toEqual(['question', 'finished']);
  });

  test('counts a double tap once', () => {
    const round = answerQuestion(startRound(), true);
    expect(answerQuestion(round, true)).toBe(round);
  });

  test('lasts 60 seconds whatever the answers are', () => {
    fc.assert(
      fc.property(fc.infiniteStream(fc.boolean()), (results) => {
        let round = startRound();
        let playedMs = 0;
        for (; round.phase !== 'finished'; playedMs += TICK_MS) {
          if (round.phase === 'question') round = answerQuestion(round, results.next().value);
          round = advanceClock(round, TICK_MS, random);
        }
        expect(playedMs).toBe(ROUND_DURATION_MS);
      }),
      { seed: 1, numRuns: 20 }
    );
  });

  test.each([
    [[], 2000],
    [[false], 4000],
    [[false, false], 5000],
    [[false, false, false], 5000],
    [[false, false, true], 2000],
  ])('after the results %j, a miss shows the answer for %i ms', (results, expectedMs) => {
    const round = advanceClock(answerQuestion(playAnswers(results), false), expectedMs - 1, random);
    expect([round.phase, advanceClock(round, 1, random).phase]).toEqual(['feedback', 'question']);
  });

  test('resumes the feedback of a miss after a pause', () => {
    const round = answerQuestion(startRound(), false);
    expect(advanceClock(resumeRound(pauseRound(round)), COUNTDOWN_MS, random)).toMatchObject({
      phase: 'feedback',
      question: round.question,
      feedbackRemainingMs: MISS_FEEDBACK_MS,
    });
  });

  test('loses no time to a pause, and resumes on another word', () => {
    const round = startRound();
    const pausedRound = advanceClock(pauseRound(round), 600_000, random);
    const resumedRound = advanceClock(resumeRound(pausedRound), COUNTDOWN_MS, random);
    expect(resumedRound).toMatchObject({ phase: 'question', remainingMs: ROUND_DURATION_MS });
    expect(resumedRound.question?.word).not.toBe(round.question?.word);
  });

  test('repeats the queue for a learner who exhausts it', () => {
    const round = { ...answerQuestion(startRound(), true), questionCount: MIN_QUEUE_LENGTH };
    expect(advanceClock(round, MAX_MISS_FEEDBACK_MS, random).question?.word).toBe(
      round.wordQueue[0]
    );
  });

  test('instant random tapping scores under 6 on average', () => {
    expect(simulateMeanScore(1 / OPTION_COUNT, 0, createRandomSource(2))).toBeLessThan(6);
  });

  test('a learner who is 80% right in 2 seconds scores over 14 on average', () => {
    expect(simulateMeanScore(0.8, 2000, createRandomSource(3))).toBeGreaterThan(14);
  });
});

describe('results', () => {
  test('each right answer earns 1 XP, and a lower score keeps the best', () => {
    const firstData = recordRound(createLearner(), playAnswers([true, true, true]).answers, NOW);
    const data = recordRound(firstData, playAnswers([true, false]).answers, NOW);
    expect(listRecordData(data.dayLogs)).toMatchObject([{ xp: 4 }]);
    expect(getCounterBest(data, 'speedRoundBest')).toBe(3);
    expect(getCounterTotal(data, 'speedRoundsPlayed')).toBe(2);
  });

  test('a round without answers changes nothing', () => {
    const data = createLearner();
    expect(recordRound(data, [], NOW)).toBe(data);
  });

  test('a word that was missed twice is listed once', () => {
    const { answers } = playAnswers([true, false]);
    expect(listMissedWords([...answers, ...answers])).toEqual([answers[1]?.word]);
  });
});
