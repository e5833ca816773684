import type { Exercise } from '@/modules/course/data/schema';
import { BLANK, getAnswerLanguage } from '@/modules/grading/logic/gradeExercise';
import { foldCase } from '@/modules/grading/logic/normalize';

import { WORDS_FILE } from '../paths';
import type { SpellChecker } from '../spellChecker';
import type { Content, LoadedUnit, Problem } from '../types';
import { getBlockquotes, getInterludeWords } from './guides';
import { getExpansions, getUnitFile } from './helpers';
import { getMainTurkishText } from './turkishText';

/** A question that shows faulty Turkish on purpose. */
const ERROR_SPOTTING_PROMPT = /\b(mistake|wrong|wrongly|incorrect|error|misspel\w+|not correct)\b/i;

interface TurkishSource {
  file: string;
  location?: string;
  texts: string[];
}

function getExerciseTexts(exercise: Exercise): string[] {
  if (exercise.type === 'mc' && ERROR_SPOTTING_PROMPT.test(exercise.prompt)) return [];
  const isAnswerInMainText = exercise.type === 'mc' && exercise.sentence?.includes(BLANK);
  const hasTurkishAnswers = getAnswerLanguage(exercise) === 'tr' && !isAnswerInMainText;
  return [
    getMainTurkishText(exercise),
    ...(hasTurkishAnswers ? getExpansions(exercise.answers) : []),
    ...Object.keys(exercise.glossary ?? {}),
    ...('lemma' in exercise ? (exercise.lemma?.split(' or ') ?? []) : []),
    exercise.type === 'suffix' ? exercise.stem : '',
  ];
}

function getUnitSources(loadedUnit: LoadedUnit): TurkishSource[] {
  const { directory, unit, grammar, interlude } = loadedUnit;
  const file = getUnitFile(loadedUnit);
  return [
    ...unit.lessons.flatMap(({ id, sample, newWords, exercises }) => [
      { file, location: `lesson ${id}`, texts: [sample, ...newWords.map(({ tr }) => tr)] },
      ...exercises.map((exercise) => ({
        file,
        location: exercise.id,
        texts: getExerciseTexts(exercise),
      })),
    ]),
    {
      file: `${directory}/grammar.md`,
      texts: getBlockquotes(grammar).map(([turkish = '']) => turkish.replace(/~~.*?~~|\*/g, '')),
    },
    { file: `${directory}/interlude.md`, texts: getInterludeWords(interlude) },
  ];
}

function getSources({ units, words, conversations }: Content): TurkishSource[] {
  return [
    ...units.flatMap(getUnitSources),
    ...words.map(({ id, tr, exTr, forms = [] }) => ({
      file: WORDS_FILE,
      location: `word ${id} (${tr})`,
      texts: [tr, exTr, ...forms],
    })),
    ...conversations.flatMap(({ file, conversation }) =>
      conversation.nodes.map(({ id, text, replies }) => ({
        file,
        location: `node ${id}`,
        texts: [text, ...replies.flatMap((reply) => [reply.text, ...getExpansions(reply.accept)])],
      }))
    ),
  ];
}

/** Returns the distinct words of `texts`, without single letters and affixes such as -(y)A. */
function extractWords(texts: string[]): string[] {
  const text = texts
    .join(' ')
    .replace(/’/g, "'")
    .replace(/(?<![\p{L}\d])-\S+|\S+-(?![\p{L}\d])/gu, ' ');
  const words = text.match(/[\p{L}\d]+(?:'\p{L}+)?/gu) ?? [];
  return [...new Set(words)].filter((word) => word.length > 1);
}

export function checkSpelling(content: Content, isSpelledCorrectly: SpellChecker): Problem[] {
  const allowlist = new Set(extractWords(content.allowlist).map((word) => foldCase(word, 'tr')));
  const sources = getSources(content).map((source) => ({
    ...source,
    words: extractWords(source.texts),
  }));
  // The analyser learns a name from any form with an apostrophe. Those go last, so that a verdict
  // does not depend on which other units are checked.
  const distinctWords = [...new Set(sources.flatMap(({ words }) => words))].sort(
    (first, second) => Number(first.includes("'")) - Number(second.includes("'"))
  );
  const unknownWords = new Set(
    distinctWords.filter(
      (word) => !allowlist.has(foldCase(word, 'tr')) && !isSpelledCorrectly(word)
    )
  );
  return sources.flatMap(({ file, location, words }) =>
    words
      .filter((word) => unknownWords.has(word))
      .map((word) => ({ file, location, message: `unknown Turkish word "${word}"` }))
  );
}
