/** Usage: `npm run check:content` for everything, `npm run check:content -- 13 14` for some units. */
import { loadContent } from './loadContent';
import { getUnitDirectory } from './paths';
import { runAllChecks, runUnitChecks } from './runChecks';
import { createSpellChecker } from './spellChecker';
import type { Problem } from './types';

function findProblems(rootDirectory: string, unitIds: number[]): Problem[] {
  const { content, problems } = loadContent(rootDirectory);
  const isSpelledCorrectly = createSpellChecker(rootDirectory);
  if (unitIds.length === 0) return [...problems, ...runAllChecks(content, isSpelledCorrectly)];

  const directories = unitIds.map(getUnitDirectory);
  const units = content.units.filter(({ directory }) => directories.includes(directory));
  problems.push(...runUnitChecks(content, units, isSpelledCorrectly));
  return directories.flatMap((directory) => {
    const unitProblems = problems.filter(({ file }) => file.startsWith(`${directory}/`));
    const exists = unitProblems.length > 0 || units.some((unit) => unit.directory === directory);
    return exists ? unitProblems : [{ file: directory, message: 'unit is missing' }];
  });
}

const unitIds = process.argv.slice(2).map(Number);
if (!unitIds.every(Number.isInteger)) {
  console.error(`Expected unit numbers, received: ${process.argv.slice(2).join(' ')}`);
  process.exit(2);
}

const problems = findProblems(process.cwd(), unitIds);
for (const { file, location, message } of problems) {
  console.error([file, location, message].filter(Boolean).join(': '));
}
console.log(problems.length ? `Content problems: ${problems.length}` : 'Content checks passed.');
process.exitCode = problems.length ? 1 : 0;
