import type { LoadedUnit, Problem } from '../types';
import { type Finding, inspectRange, toProblems } from './helpers';

const MAX_TABLE_COLUMN_COUNT = 3;
const MISTAKES_HEADING = '## Common mistakes';
const WORDS_HEADING = '## Words to keep';

function countWords(markdown: string): number {
  return markdown.split(/[\s|]+/).filter((token) => /[\p{L}\d]/u.test(token)).length;
}

/** Returns the lines of each blockquote, without their `>` markers. */
export function getBlockquotes(markdown: string): string[][] {
  return (markdown.match(/^>.*(?:\n>.*)*/gm) ?? []).map((blockquote) =>
    blockquote.split('\n').map((line) => line.slice(1).trim())
  );
}

/** Returns the bold Turkish of each bullet in an interlude's word list. */
export function getInterludeWords(markdown: string): string[] {
  const wordList = markdown.split(WORDS_HEADING)[1] ?? '';
  return [...wordList.matchAll(/^- \*\*(.+?)\*\*/gm)].map(([, word = '']) => word);
}

function inspectMarkup(markdown: string): Finding[] {
  const unpairedLine = markdown.split('\n\n').find((block) => block.split('**').length % 2 === 0);
  return [
    /<\/?[a-z][^>]*>|\]\(|`/i.test(markdown) && 'HTML, images, links and code are not supported',
    unpairedLine && `unpaired ** in "${unpairedLine.slice(0, 60)}"`,
  ];
}

function inspectGrammar(markdown: string): Finding[] {
  const tableRules = markdown.match(/^\|?(?: *:?-+:? *\|)+(?: *:?-+:? *)?$/gm) ?? [];
  const examples = getBlockquotes(markdown);
  return [
    inspectRange('words', countWords(markdown), 350, 800),
    /^# /m.test(markdown) && 'a guide has no # title',
    inspectRange('tables', tableRules.length, 1),
    ...tableRules.map((rule) =>
      inspectRange('table columns', rule.match(/-+/g)?.length ?? 0, 0, MAX_TABLE_COLUMN_COUNT)
    ),
    inspectRange('examples', examples.length, 6),
    ...examples.map(
      ([turkish = '', ...translation]) =>
        (translation.length !== 1 || !turkish.includes('**')) &&
        `example "${turkish}" must be one line of bold Turkish and one line of English`
    ),
    markdown.match(/^## .*/gm)?.at(-1) !== MISTAKES_HEADING &&
      `the last section must be "${MISTAKES_HEADING}"`,
    ...inspectMarkup(markdown),
  ];
}

function inspectInterlude(markdown: string): Finding[] {
  return [
    inspectRange('words', countWords(markdown), 150, 300),
    !markdown.startsWith('# ') && 'the first line must be a # title',
    inspectRange(`bullets under "${WORDS_HEADING}"`, getInterludeWords(markdown).length, 3, 5),
    ...inspectMarkup(markdown),
  ];
}

export function checkGuides({ directory, grammar, interlude }: LoadedUnit): Problem[] {
  return [
    ...toProblems(`${directory}/grammar.md`, undefined, inspectGrammar(grammar)),
    ...toProblems(`${directory}/interlude.md`, undefined, inspectInterlude(interlude)),
  ];
}
