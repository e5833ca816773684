import { LEVELS, type Level } from '@/modules/course/data/levels';

import { formatId, getUnitDirectory, UNITS_DIRECTORY } from '../paths';
import type { LoadedUnit, Problem } from '../types';
import { findRepeatedValues, getUnitFile, inspectIcon, inspectRange, toProblems } from './helpers';

const LAST_UNIT_IDS: Record<Level, number> = { A1: 12, A2: 24, B1: 36, B2: 46, C1: 54, C2: 60 };

function getUnitSize(unitId: number): { lessonCount: number; exerciseCount: number } {
  return unitId <= LAST_UNIT_IDS.B2
    ? { lessonCount: 4, exerciseCount: 13 }
    : { lessonCount: 3, exerciseCount: 12 };
}

function getFirstLessonId(unitId: number): number {
  let lessonId = 1;
  for (let id = 1; id < unitId; id++) lessonId += getUnitSize(id).lessonCount;
  return lessonId;
}

export function checkUnitCount(units: LoadedUnit[]): Problem[] {
  const missingIds = Array.from({ length: LAST_UNIT_IDS.C2 }, (_, index) => index + 1).filter(
    (id) => !units.some(({ unit }) => unit.id === id)
  );
  return toProblems(UNITS_DIRECTORY, undefined, [
    missingIds.length > 0 && `missing or invalid units: ${missingIds.join(', ')}`,
  ]);
}

export function checkUnitStructure(loadedUnit: LoadedUnit): Problem[] {
  const { unit, directory } = loadedUnit;
  const file = getUnitFile(loadedUnit);
  const { lessonCount, exerciseCount } = getUnitSize(unit.id);
  const expectedLevel = LEVELS.find((level) => unit.id <= LAST_UNIT_IDS[level]);

  const unitProblems = toProblems(file, undefined, [
    directory !== getUnitDirectory(unit.id) && `unit id ${unit.id} does not match its directory`,
    unit.level !== expectedLevel && `level is ${unit.level}, expected ${expectedLevel}`,
    inspectRange('lessons', unit.lessons.length, lessonCount, lessonCount),
    inspectIcon(unit.icon),
  ]);
  const lessonProblems = unit.lessons.flatMap((lesson, index) => {
    const expectedId = getFirstLessonId(unit.id) + index;
    const idPrefix = `u${formatId(unit.id)}-l${index + 1}-`;
    const exerciseIds = lesson.exercises.map(({ id }) => id);
    return toProblems(file, `lesson ${lesson.id}`, [
      lesson.id !== expectedId && `lesson id is ${lesson.id}, expected ${expectedId}`,
      inspectRange('exercises', exerciseIds.length, exerciseCount, exerciseCount),
      ...exerciseIds.map(
        (id) => !id.startsWith(idPrefix) && `exercise id ${id} does not start with ${idPrefix}`
      ),
      ...findRepeatedValues(exerciseIds).map((id) => `exercise id ${id} is repeated`),
    ]);
  });
  return [...unitProblems, ...lessonProblems];
}
