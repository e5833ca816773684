import type { Word } from '@/modules/course/data/schema';
import { foldCase, WORD_PATTERN } from '@/modules/grading/logic/normalize';

const SOFTENED_CONSONANTS: Record<string, string[]> = {
  p: ['b'],
  ç: ['c'],
  t: ['d'],
  k: ['ğ', 'g'],
};
const INFINITIVE_SUFFIX = /m[ae]k$/;
/** Captures the letters around a last vowel that a suffix may drop: ağız, ağzı. */
const DROPPABLE_VOWEL = /^(.{2,})[ıiuü]([^aeıioöuü])$/;

/** Returns the beginnings that the inflected forms of `word` can have. */
function listStems({ tr, forms }: Word): string[] {
  const lemma = foldCase(tr, 'tr');
  const stems = forms
    ? [lemma.replace(INFINITIVE_SUFFIX, ''), ...forms]
    : [lemma, lemma.replace(DROPPABLE_VOWEL, '$1$2')];
  return stems.flatMap((stem) => [
    stem,
    ...(SOFTENED_CONSONANTS[stem.slice(-1)] ?? []).map(
      (consonant) => stem.slice(0, -1) + consonant
    ),
  ]);
}

/**
 * Splits `word.exTr` around the inflected form of the word: the shortest span that starts with the
 * longest stem. `match` is empty if the example has no such span.
 */
export function splitExample(word: Word): { before: string; match: string; after: string } {
  const { exTr } = word;
  const foldedExample = foldCase(exTr, 'tr');
  const tokens = [...foldedExample.matchAll(WORD_PATTERN)].map((token) => ({
    start: token.index,
    end: token.index + token[0].length,
  }));
  const spans = listStems(word).flatMap((stem) =>
    tokens
      .filter(({ start }) => foldedExample.startsWith(stem, start))
      .map(({ start }) => {
        // A stem of several words ends in a later token.
        const end = tokens.find((token) => token.end >= start + stem.length)?.end ?? exTr.length;
        return { start, end, stemLength: stem.length };
      })
  );
  const [span] = spans.sort(
    (first, second) =>
      second.stemLength - first.stemLength || first.end - first.start - (second.end - second.start)
  );
  if (!span) return { before: exTr, match: '', after: '' };
  return {
    before: exTr.slice(0, span.start),
    match: exTr.slice(span.start, span.end),
    after: exTr.slice(span.end),
  };
}
