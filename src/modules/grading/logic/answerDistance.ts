import { distance } from 'fastest-levenshtein';

/**
 * Word-level errors cost about as much as three wrong letters, however long the word is. The
 * fractions rank them: a wrong word in an optional slot is a replacement, not an extra word.
 */
const REORDERING_COST = 1.5;
const MISSING_WORD_COST = 3.3;
const REPLACED_WORD_COST = 3.4;
const EXTRA_WORD_COST = 3.5;
const TIE_BREAK_WEIGHT = 0.001;

function sortWords(key: string): string {
  return key.split(' ').sort().join(' ');
}

/** Returns what remains of each key without the whole words that both start and end with. */
function trimSharedWords(first: string, second: string): [string, string] {
  const [left, right] = [` ${first} `, ` ${second} `];
  const sharedLength = Math.min(left.length, right.length);
  let start = 0;
  for (let index = 0; index < sharedLength && left[index] === right[index]; index++) {
    if (left[index] === ' ') start = index;
  }
  let end = 1;
  for (let offset = 1; offset <= sharedLength - start; offset++) {
    if (left[left.length - offset] !== right[right.length - offset]) break;
    if (left[left.length - offset] === ' ') end = offset;
  }
  return [left.slice(start + 1, -end), right.slice(start + 1, -end)];
}

/**
 * Returns the cost of turning `input` into `answer`, which are keys without diacritics. Returns
 * Infinity when their lengths alone put the cost above `maxCost`.
 */
export function measureAnswerDistance(input: string, answer: string, maxCost: number): number {
  const [actual, expected] = trimSharedWords(input, answer);
  const isOneWordError = !actual.includes(' ') && !expected.includes(' ');
  if (!isOneWordError && Math.abs(actual.length - expected.length) > maxCost) return Infinity;

  const editCount = distance(actual, expected);
  let cost = editCount;
  if (isOneWordError) {
    if (actual && !expected) cost = EXTRA_WORD_COST;
    else cost = Math.min(editCount, actual ? REPLACED_WORD_COST : MISSING_WORD_COST);
  } else if (actual.length === expected.length && sortWords(actual) === sortWords(expected)) {
    cost = REORDERING_COST;
  }
  return cost + editCount * TIE_BREAK_WEIGHT;
}
