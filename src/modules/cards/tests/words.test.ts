import { createCardLearner, createReviewCard, TODAY } from '@tests/support/cardLearner';

import { loadWords, WORD_COUNT } from '../data/words';
import { listActiveCards } from '../logic/cards';
import { describeNextCards, formatInterval } from '../logic/labels';
import { forecastReviews, getCardsOverview } from '../logic/overview';
import { filterWords, searchWords } from '../logic/search';
import { splitExample } from '../logic/splitExample';
import { getWordOfTheDay } from '../logic/wordOfTheDay';

const words = loadWords();

test('WORD_COUNT is the length of words.json', () => {
  expect(words).toHaveLength(WORD_COUNT);
});

test('the word of 11 January is word 12', () => {
  expect(getWordOfTheDay('2027-01-11').id).toBe(12);
});

test('the overview does not load words.json', () => {
  jest.isolateModules(() => {
    const loadFile = jest.fn(() => []);
    jest.doMock('@content/words.json', loadFile);
    const overview = jest.requireActual<typeof import('../logic/overview')>('../logic/overview');
    overview.getCardsOverview(createCardLearner({}), TODAY);
    jest.dontMock('@content/words.json');
    expect(loadFile).not.toHaveBeenCalled();
  });
});

describe('search', () => {
  test.each([
    ['isik', 'ışık'],
    ['IŞIK', 'ışık'],
    [' ISIK ', 'ışık'],
    ['İÇİN', 'için'],
    ['gu\u0308naydın', 'günaydın'],
    ['WATER', 'su'],
    ['go', 'gitmek'],
    ['to go', 'gitmek'],
    ['gidiyor', 'gitmek'],
    ['su', 'su'],
    ['şu', 'şu'],
  ])('%j finds %s first', (query, expected) => {
    expect(searchWords(words, query)[0]?.tr).toBe(expected);
  });

  test.each(['xyzzy', '???', '.*', '(', '😀'])('%j finds nothing', (query) => {
    expect(searchWords(words, query)).toEqual([]);
  });

  test('a blank query keeps every word', () => {
    expect(searchWords(words, '  ')).toBe(words);
  });

  test('every word is found by its Turkish and by its English', () => {
    const missingWords = words.filter(
      (word) => ![word.tr, word.en].every((query) => searchWords(words, query).includes(word))
    );
    expect(missingWords).toEqual([]);
  });
});

describe('filters', () => {
  const data = createCardLearner({ direction: 'both' }, [
    createReviewCard(1),
    createReviewCard(1, { direction: 'enTr', state: 'learning', due: '2027-02-01' }),
    createReviewCard(2, { due: '2027-02-01' }),
  ]);

  test.each([
    ['all', [1, 2, 3]],
    ['due', [1]],
    ['new', [2, 3]],
    ['learning', [1]],
    ['review', [1, 2]],
  ] as const)('%s keeps words %j', (filter, expectedIds) => {
    const shownWords = filterWords(words.slice(0, 3), listActiveCards(data), filter, TODAY);
    expect(shownWords.map((word) => word.id)).toEqual(expectedIds);
  });
});

describe('the highlight in an example', () => {
  test.each([
    ['gitmek', 'Her sabah işe gidiyorum.', 'gidiyorum'],
    ['ışık', 'Işığı açar mısın?', 'Işığı'],
    ['şehir', 'Bu şehri seviyorum.', 'şehri'],
    ['yağmak', 'Dışarıda yağmur yağıyor.', 'yağıyor'],
    ['devam etmek', 'Düz devam edin.', 'devam edin'],
    ['o', 'Okulda o var.', 'o'],
    ['su', 'Çay içiyorum.', ''],
  ])('of %s in "%s" is "%s"', (tr, exTr, expected) => {
    const word = words.find((candidate) => candidate.tr === tr)!;
    expect(splitExample({ ...word, exTr }).match).toBe(expected);
  });

  test('exists for every word and keeps the sentence whole', () => {
    const failedWords = words.filter((word) => {
      const { before, match, after } = splitExample(word);
      return match === '' || before + match + after !== word.exTr;
    });
    expect(failedWords).toEqual([]);
  });
});

describe('labels', () => {
  test.each([
    [1, '1 day'],
    [364, '364 days'],
    [365, '1 year'],
    [510, '1.4 years'],
  ])('an interval of %i reads "%s"', (dayCount, expected) => {
    expect(formatInterval(dayCount)).toBe(expected);
  });

  test.each([
    [0, '2027-01-14', 'Your next review is tomorrow.'],
    [0, '2028-05-03', 'Your next review is on 3 May 2028.'],
    [5, '2027-01-19', 'Your next review is on Tuesday 19 January. More new cards arrive tomorrow.'],
  ])('newPerDay %i and a card due on %s read "%s"', (newPerDay, due, expected) => {
    const data = createCardLearner({ newPerDay }, [
      createReviewCard(1, { due: '2029-01-01' }),
      createReviewCard(2, { due }),
    ]);
    expect(describeNextCards(getCardsOverview(data, TODAY), TODAY)).toBe(expected);
  });
});

test('the forecast counts the seven days after today', () => {
  const cards = [TODAY, '2027-01-14', '2027-01-14', '2027-01-20', '2027-01-21'].map((due) =>
    createReviewCard(1, { due })
  );
  expect(forecastReviews(cards, TODAY).map((day) => day.dueCount)).toEqual([2, 0, 0, 0, 0, 0, 1]);
});
