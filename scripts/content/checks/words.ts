import type { Word } from '@/modules/course/data/schema';
import { foldCase, normalizeAnswer } from '@/modules/grading/logic/normalize';

import { WORDS_FILE } from '../paths';
import type { Problem } from '../types';
import { type Finding, findRepeatedValues, inspectRange, toProblems } from './helpers';

const WORD_COUNT = 1000;
const MIN_FREQUENT_WORD_COUNT = 850;
const FREQUENCY_LIST_LENGTH = 3000;
const VERB_FORM_ENDINGS = [
  { name: 'present continuous', pattern: /[ıiuü]yor$/ },
  { name: 'aorist', pattern: /[aeıiuü]r$/ },
  { name: 'past', pattern: /[dt][ıiuü]$/ },
  { name: 'future', pattern: /(acak|ecek)$/ },
  { name: 'reported past', pattern: /m[ıiuü]ş$/ },
];

function inspectForms({ tr, pos, forms }: Word): Finding[] {
  if (pos !== 'verb') return [forms && 'only verbs have forms'];
  if (!forms) return ['a verb needs forms'];
  return [
    !/m[ae]k$/.test(tr) && 'a verb must be an infinitive in -mak or -mek',
    ...VERB_FORM_ENDINGS.map(
      ({ name, pattern }, index) =>
        !pattern.test(forms[index] ?? '') && `form "${forms[index]}" is not the ${name}`
    ),
  ];
}

export function checkWords(words: Word[]): Problem[] {
  const frequentCount = words.filter(({ freqRank }) => freqRank <= FREQUENCY_LIST_LENGTH).length;
  const inspectUniqueness = (field: string, getKey: (word: Word) => string) =>
    findRepeatedValues(words.map(getKey)).map((key) => `${field} "${key}" is repeated`);

  const listProblems = toProblems(WORDS_FILE, undefined, [
    inspectRange('words', words.length, WORD_COUNT, WORD_COUNT),
    inspectRange('words from the frequency list', frequentCount, MIN_FREQUENT_WORD_COUNT),
    ...inspectUniqueness('tr', ({ tr }) => foldCase(tr, 'tr')),
    ...inspectUniqueness('en', ({ en }) => normalizeAnswer(en, 'en')),
    ...inspectUniqueness('exTr', ({ exTr }) => normalizeAnswer(exTr, 'tr')),
  ]);
  const wordProblems = words.flatMap((word, index) =>
    toProblems(WORDS_FILE, `word ${word.id} (${word.tr})`, [
      word.id !== index + 1 && `id is ${word.id}, expected ${index + 1}`,
      ...inspectForms(word),
    ])
  );
  return [...listProblems, ...wordProblems];
}
