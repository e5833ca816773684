const UNITS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'zero ten twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = new Map([
  ['million', 1_000_000],
  ['thousand', 1000],
  ['hundred', 100],
]);
const IRREGULAR_ORDINALS: Record<string, string> = {
  one: 'first',
  two: 'second',
  three: 'third',
  five: 'fifth',
  eight: 'eighth',
  nine: 'ninth',
  twelve: 'twelfth',
};

function spellCardinal(value: number): string {
  const spellRemainder = (divisor: number) =>
    value % divisor ? ` ${spellCardinal(value % divisor)}` : '';
  for (const [name, size] of SCALES) {
    if (value >= size) {
      return `${spellCardinal(Math.floor(value / size))} ${name}${spellRemainder(size)}`;
    }
  }
  return UNITS[value] ?? `${TENS[Math.floor(value / 10)]}${spellRemainder(10)}`;
}

function spellOrdinal(value: number): string {
  return spellCardinal(value).replace(
    /\w+$/,
    (word) => IRREGULAR_ORDINALS[word] ?? `${word.replace(/y$/, 'ie')}th`
  );
}

/**
 * Returns the canonical number words for `word`, or undefined when it needs no rewriting.
 * `105`, `a hundred and five` and `one hundred five` all become `one hundred five`.
 */
export function spellNumberWord(word: string, previous: string, next: string): string | undefined {
  if (word === 'a') return SCALES.has(next) ? 'one' : undefined;
  if (word === 'and') {
    const nextNumber = next.split('-')[0] ?? '';
    const isInsideNumber =
      SCALES.has(previous) && (UNITS.includes(nextNumber) || TENS.includes(nextNumber));
    return isInsideNumber ? '' : undefined;
  }
  // Normalization splits 2,000 at its comma.
  if (word === '000') return 'thousand';
  const [, digits, ordinalEnding] = /^(\d{1,9})(st|nd|rd|th)?$/.exec(word) ?? [];
  if (!digits) return undefined;
  return ordinalEnding ? spellOrdinal(Number(digits)) : spellCardinal(Number(digits));
}
