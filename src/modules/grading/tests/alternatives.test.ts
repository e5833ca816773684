import { expandAlternatives, getDisplayAnswer } from '../logic/alternatives';

test('expands every combination, first choices first', () => {
  expect(expandAlternatives('{He|She} is {very |}tall')).toEqual([
    'He is very tall',
    'He is tall',
    'She is very tall',
    'She is tall',
  ]);
});

test('leaves no stray space where a choice is empty', () => {
  expect(expandAlternatives('Gel {hemen|} buraya {lütfen|}.')).toContain('Gel buraya.');
});

test('shows the first expansion without expanding the rest', () => {
  expect(getDisplayAnswer('{a|b}'.repeat(60))).toBe('a'.repeat(60));
});
