import { CHOICE, FILL } from '@/modules/grading/tests/fixtures';

import { checkSpelling } from '../checks/spelling';
import { createSpellChecker } from '../spellChecker';
import type { Content } from '../types';
import { createConversation, createLesson, createNode, createUnit, joinMessages } from './fixtures';

const isSpelledCorrectly = createSpellChecker(process.cwd());

function getMessages(overrides: Partial<Content>): string {
  const content = { units: [], words: [], conversations: [], achievements: [], audioFileNames: [], allowlist: [] };
  return joinMessages(checkSpelling({ ...content, ...overrides }, isSpelledCorrectly));
}

const misspeltUnit = createUnit([{ ...FILL, answers: ['{çocuğum|evlar}'] }]);
const newWords = [{ tr: 'evlar', en: 'houses' }];

test.each<[string, Partial<Content>]>([
  ['an alternative answer', { units: [misspeltUnit] }],
  ['a prompt', { units: [createUnit([{ ...FILL, prompt: 'Evlar ___.' }])] }],
  ['a new word', { units: [createUnit([], { lessons: [createLesson([], { newWords })] })] }],
  ['a guide example', { units: [{ ...createUnit(), grammar: '> **Evlar.**\n> Houses.' }] }],
  ['an interlude', { units: [{ ...createUnit(), interlude: '## Words to keep\n- **evlar**: x' }] }],
  [
    'a card',
    { words: [{ id: 1, tr: 'ev', en: 'x', pos: 'noun', exTr: 'Evlar.', exEn: 'x', freqRank: 1 }] },
  ],
  [
    'a conversation',
    { conversations: [createConversation({ nodes: [{ ...createNode('a'), text: 'Evlar.' }] })] },
  ],
])('reports a harmony error in %s', (_, content) => {
  expect(getMessages(content)).toMatch(/^unknown Turkish word "evlar"$/i);
});

test.each<[string, Partial<Content>]>([
  ['a distractor', { units: [createUnit([CHOICE])] }],
  ['an allowlisted word', { units: [misspeltUnit], allowlist: ['Evlar'] }],
  ['struck-through text', { units: [{ ...createUnit(), grammar: '> ~~evlar~~ **evler**\n> x' }] }],
  ['a bare suffix', { units: [createUnit([], { lessons: [createLesson([], { sample: '-mış' })] })] }],
  ['the suffix -çesine', { units: [createUnit([{ ...FILL, answers: ['gelmişçesine'] }])] }],
])('passes %s', (_, content) => {
  expect(getMessages(content)).toBe('');
});
