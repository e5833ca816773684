import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FILL } from '@/modules/grading/tests/fixtures';

import { loadContent } from '../loadContent';
import { createUnit } from './fixtures';

const UNIT_FILE = 'content/units/01/unit.json';

function loadUnitText(text: string) {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'adim-content-'));
  try {
    mkdirSync(path.join(rootDirectory, path.dirname(UNIT_FILE)), { recursive: true });
    writeFileSync(path.join(rootDirectory, UNIT_FILE), text);
    return loadContent(rootDirectory).problems;
  } finally {
    rmSync(rootDirectory, { recursive: true });
  }
}

test('reports invalid JSON', () => {
  expect(loadUnitText('{')).toContainEqual({
    file: UNIT_FILE,
    message: expect.stringContaining('invalid JSON'),
  });
});

test('names the exercise and the field that break the schema', () => {
  const { unit } = createUnit([{ ...FILL, translation: '' }]);
  expect(loadUnitText(JSON.stringify(unit))).toContainEqual(
    expect.objectContaining({ file: UNIT_FILE, location: 'u01-l1-01.translation' })
  );
});

test('reports decomposed letters', () => {
  expect(loadUnitText('"u\u0308"')).toContainEqual({
    file: UNIT_FILE,
    message: expect.stringContaining('NFC'),
  });
});

test('reports a missing guide', () => {
  expect(loadUnitText('{}')).toContainEqual({
    file: 'content/units/01/grammar.md',
    message: 'file is missing',
  });
});
