import type { Word } from '@/modules/course/data/schema';

import { joinMessages } from './fixtures';
import { checkWords } from '../checks/words';

const NOUN: Word = { id: 1, tr: 'ev', en: 'house', pos: 'noun', exTr: 'Bu ev.', exEn: 'E', freqRank: 1 };
const FORMS = ['geliyor', 'gelir', 'geldi', 'gelecek', 'gelmiş'];
const VERB: Word = { ...NOUN, tr: 'gelmek', pos: 'verb', forms: FORMS };

test('passes 1,000 distinct words', () => {
  const words = Array.from({ length: 1000 }, (_, index) => {
    const text = `${index}gelmek`;
    return { ...VERB, id: index + 1, tr: text, en: text, exTr: text };
  });
  expect(checkWords(words)).toEqual([]);
});

test.each<[string, Word[]]>([
  ['words: found 1, expected 1000', [NOUN]],
  ['from the frequency list: found 0', [{ ...NOUN, freqRank: 3001 }]],
  ['tr "ev" is repeated', [NOUN, NOUN]],
  ['en "house" is repeated', [NOUN, VERB]],
  ['exTr "bu ev" is repeated', [NOUN, VERB]],
  ['id is 2, expected 1', [{ ...NOUN, id: 2 }]],
  ['only verbs have forms', [{ ...NOUN, forms: FORMS }]],
  ['a verb needs forms', [{ ...VERB, forms: undefined }]],
  ['must be an infinitive', [{ ...VERB, tr: 'gel' }]],
  ['is not the present continuous', [{ ...VERB, forms: [...FORMS].reverse() }]],
])('reports: %s', (message, words) => {
  expect(joinMessages(checkWords(words))).toContain(message);
});
