import type { Language } from '@/modules/course/data/schema';

import { capitalizeFirstLetter, foldCase } from './normalize';

const GROUP_PATTERN = /\{([^{}]*)\}/g;

function collapseSpaces(text: string): string {
  return text.replace(/ +(?=[ .,!?;:])/g, '').trim();
}

/** Splits `answer` into consecutive parts, each a list of choices. A literal has one choice. */
export function parseAlternatives(answer: string): string[][] {
  return answer.split(GROUP_PATTERN).map((part, index) => (index % 2 ? part.split('|') : [part]));
}

/** Returns every text made of one choice from each part. */
export function combineChoices(parts: string[][]): string[] {
  let expansions = [''];
  for (const choices of parts) {
    const prefixes = expansions;
    expansions = [];
    for (const prefix of prefixes) {
      for (const choice of choices) expansions.push(prefix + choice);
    }
  }
  return expansions.map(collapseSpaces);
}

/** Expands every `{a|b}` group. The first expansion takes the first choice of each group. */
export function expandAlternatives(answer: string): string[] {
  return combineChoices(parseAlternatives(answer));
}

export function getDisplayAnswer(answer: string): string {
  return collapseSpaces(
    parseAlternatives(answer)
      .map((choices) => choices[0])
      .join('')
  );
}

/** Capitalises `expansion` when `answer` opens with an optional capitalised word. */
export function restoreSentenceCase(expansion: string, answer: string, language: Language): string {
  const choices = answer.startsWith('{') ? (parseAlternatives(answer)[1] ?? []) : [];
  const hasOptionalCapital =
    choices.includes('') && choices.some((choice) => choice !== foldCase(choice, language));
  return hasOptionalCapital ? capitalizeFirstLetter(expansion, language) : expansion;
}
