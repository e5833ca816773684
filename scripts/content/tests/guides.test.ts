import { createUnit, joinMessages } from './fixtures';
import { checkGuides } from '../checks/guides';

const TABLE = '| One | Two |\n| --- | --- |\n| ev | house |\n\n';
const EXAMPLE = '> **Evim küçük.**\n> My house is small.\n\n';
const GRAMMAR = `## Use\n\n${'word '.repeat(350)}\n\n${TABLE}${EXAMPLE.repeat(6)}## Common mistakes\n`;
const BULLET = '- **çay**: tea\n';
const INTERLUDE = `# Tea\n\n${'word '.repeat(150)}\n\n## Words to keep\n\n${BULLET.repeat(3)}`;

function getMessages(grammar: string, interlude: string): string {
  return joinMessages(checkGuides({ ...createUnit(), grammar, interlude }));
}

test('passes a valid guide and interlude', () => {
  expect(getMessages(GRAMMAR, INTERLUDE)).toBe('');
});

test.each([
  ['expected 350–800', GRAMMAR + 'word '.repeat(500)],
  ['has no # title', `# Title\n${GRAMMAR}`],
  ['tables: found 0', GRAMMAR.replace(TABLE, '')],
  ['table columns: found 4', GRAMMAR.replace('| --- |', '| --- | --- | --- |')],
  ['examples: found 5', GRAMMAR.replace(EXAMPLE, '')],
  ['one line of English', GRAMMAR.replace('> My house is small.\n', '')],
  ['the last section must be', `${GRAMMAR}## Summary\n`],
  ['links and code', `${GRAMMAR}[link](page)`],
  ['unpaired **', `${GRAMMAR}**ev`],
])('reports in a guide: %s', (message, grammar) => {
  expect(getMessages(grammar, INTERLUDE)).toContain(message);
});

test.each([
  ['expected 150–300', INTERLUDE + 'word '.repeat(150)],
  ['must be a # title', INTERLUDE.slice(2)],
  ['found 2, expected 3–5', INTERLUDE.replace(BULLET, '')],
])('reports in an interlude: %s', (message, interlude) => {
  expect(getMessages(GRAMMAR, interlude)).toContain(message);
});
