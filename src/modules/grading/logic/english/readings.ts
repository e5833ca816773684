import { memoizeByText } from '../memoize';
import { stripDiacritics } from '../normalize';
import { expandContraction } from './contractions';
import { spellNumberWord } from './numbers';
import { toAmericanSpelling } from './spelling';

const MAX_READING_COUNT = 16;
const LOOKAHEAD_WORD_COUNT = 3;
const NEGATIVE_QUESTION =
  /(^|\b(?:why|how|what|where|who|but|so|and) )(am|is|are|was|were|do|does|did|have|has|had|can|could|will|would|should|must) not (i|you|he|she|it|we|they|there)\b/;

/** English answers need no Turkish letters, so `Ayse` equals `Ayşe` and `cafe` equals `café`. */
const canonicalizeSpelling = memoizeByText((word) =>
  word === 'cannot'
    ? 'can not'
    : toAmericanSpelling(stripDiacritics(word)).split('-').map(toAmericanSpelling).join(' ')
);

/** Returns the canonical forms of `words[index]`, most likely first. A form may be several words. */
export function getWordReadings(words: string[], index: number, isInput: boolean): string[] {
  const word = words[index] ?? '';
  if (word.includes("'")) {
    const following = words.slice(index + 1, index + 1 + LOOKAHEAD_WORD_COUNT);
    return expandContraction(canonicalizeSpelling(word), following, isInput);
  }
  const numberWords = spellNumberWord(word, words[index - 1] ?? '', words[index + 1] ?? '');
  return [numberWords ?? canonicalizeSpelling(word)];
}

/** `Isn't he` expands to `is not he`, whose full form is `is he not`. */
function reorderNegativeQuestion(reading: string): string {
  if (!reading.includes(' not')) return reading;
  return reading.replace(NEGATIVE_QUESTION, '$1$2 $3 not').replace(/\bare i not\b/, 'am i not');
}

/** Returns the canonical forms of a sentence of normalized `words`, most likely first. */
export function getEnglishReadings(words: string[], isInput: boolean): string[] {
  let readings = [''];
  for (let index = 0; index < words.length; index++) {
    const forms = getWordReadings(words, index, isInput);
    const extended: string[] = [];
    for (const reading of readings) {
      for (const form of forms) extended.push(form ? `${reading} ${form}` : reading);
    }
    readings =
      extended.length > MAX_READING_COUNT ? extended.slice(0, MAX_READING_COUNT) : extended;
  }
  return readings.map((reading) => reorderNegativeQuestion(reading.slice(1)));
}
