import { stripDiacritics } from '../normalize';
import type { Diagnosis } from '../types';
import type { WordPair } from './morphology';

const MAX_SOUND_COUNT = 2;

/** Keyed by the ASCII letter of each pair. */
const SOUNDS: Record<string, string> = {
  c: '**ç** is the ch of “church”, **c** the j of “jam”.',
  g: '**ğ** is usually silent, **g** is the g of “go”.',
  i: 'Dotted **i** (**İ**) is as in “sit”, dotless **ı** (**I**) like the a of “about”.',
  o: '**ö** is like the u of “fur”, **o** as in “more”.',
  s: '**ş** is the sh of “shop”, **s** the s of “sun”.',
  u: '**ü** is “ee” with rounded lips, **u** as in “put”.',
};

export interface DiacriticError {
  actual: string;
  expected: string;
}

export function differsOnlyInDiacritics(first: string, second: string): boolean {
  return first !== second && stripDiacritics(first) === stripDiacritics(second);
}

/** Returns each letter of `expected` that `actual` has with another diacritic, or with none. */
export function findDiacriticErrors(actual: string, expected: string): DiacriticError[] {
  return [...expected]
    .map((letter, index) => ({ actual: actual.charAt(index), expected: letter }))
    .filter((letters) => differsOnlyInDiacritics(letters.actual, letters.expected));
}

export function diagnoseDiacritics({ actual, expected, display }: WordPair): Diagnosis {
  const baseLetters = findDiacriticErrors(actual, expected).map((letters) =>
    stripDiacritics(letters.expected)
  );
  const sounds = [...new Set(baseLetters)].flatMap((letter) => SOUNDS[letter] ?? []);
  const sentences = [
    `A dot or a mark makes a different letter: **${display}**.`,
    ...sounds.slice(0, MAX_SOUND_COUNT),
  ];
  return { cause: 'diacritics', explanation: sentences.join(' ') };
}
