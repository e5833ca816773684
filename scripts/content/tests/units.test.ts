import type { Exercise, Unit } from '@/modules/course/data/schema';
import { CHOICE, FILL, SUFFIX, TILES } from '@/modules/grading/tests/fixtures';

import { createLesson, createUnit, joinMessages } from './fixtures';
import { checkDuplicates } from '../checks/duplicates';
import { checkLevels } from '../checks/levels';
import { checkUnitCount, checkUnitStructure } from '../checks/structure';
import { checkTypeMix } from '../checks/typeMix';

test.each<[string, Partial<Unit>]>([
  ['does not match its directory', { id: 2 }],
  ['level is A2, expected A1', { level: 'A2' }],
  ['lessons: found 1, expected 4', {}],
  ['lessons: found 1, expected 3', { id: 47 }],
  ['exercises: found 1, expected 13', {}],
  ['lesson id is 1, expected 188', { id: 48 }],
  ['does not start with u02-l1-', { id: 2 }],
  ['exercise id u01-l1-01 is repeated', { lessons: [createLesson([FILL, TILES])] }],
  ['is not an Ionicons glyph', { icon: 'teapot' }],
])('checkUnitStructure reports: %s', (message, overrides) => {
  expect(joinMessages(checkUnitStructure(createUnit([FILL], overrides)))).toContain(message);
});

test('checkUnitCount reports missing units', () => {
  expect(joinMessages(checkUnitCount([createUnit()]))).toContain('units: 2, 3, 4');
});

test.each([
  'exercise types: found 1, expected at least 7',
  'listening exercises: found 0, expected 1',
  'fill exercises: found 1, expected at least 2',
  'suffix exercises: found 0',
  'reading exercises: found 0',
  'skip test exercises: found 1, expected at least 15',
  '(fill): found 1, expected at least 6',
  '(fill, suffix, tiles): found 1, expected at least 12',
])('checkTypeMix reports: %s', (message) => {
  expect(joinMessages(checkTypeMix(createUnit([FILL])))).toContain(message);
});

describe('checkLevels', () => {
  test('passes an even mix', () => {
    expect(checkLevels([createUnit([FILL, TILES, SUFFIX, CHOICE])])).toEqual([]);
  });

  test('reports a type above a quarter of its level', () => {
    const problems = checkLevels([createUnit([FILL, FILL, TILES, SUFFIX])]);
    expect(joinMessages(problems)).toBe('fill exercises: found 2, expected at most 1');
  });

  test('reports right options that are longest by habit', () => {
    const choice = { ...CHOICE, options: ['kitabım', 'kitap', 'ev'] };
    expect(joinMessages(checkLevels([createUnit([choice])]))).toContain('right option is longest');
  });
});

describe('checkDuplicates', () => {
  const createDistinctFills = (count: number): Exercise[] =>
    Array.from({ length: count }, (_, index) => ({ ...FILL, prompt: `___ ${index}` }));

  test('reports a sentence recycled in another type and unit', () => {
    const tiles = { ...TILES, id: 'u02-l1-01', answers: ['Benim çocuğum okulda.'] };
    const problems = checkDuplicates([createUnit([FILL]), createUnit([tiles])]);
    expect(joinMessages(problems)).toContain('duplicates u02-l1-01');
  });

  test('reports a repeated one-word exercise', () => {
    expect(checkDuplicates([createUnit([SUFFIX, { ...SUFFIX }])])).toHaveLength(2);
  });

  test('passes an explanation used 10 times', () => {
    expect(checkDuplicates([createUnit(createDistinctFills(10))])).toEqual([]);
  });

  test('reports an explanation used 11 times', () => {
    const problems = checkDuplicates([createUnit(createDistinctFills(11))]);
    expect(joinMessages(problems)).toContain('explanation is used 11 times');
  });
});
