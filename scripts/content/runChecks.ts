import { checkAchievements } from './checks/achievements';
import { checkAnswers } from './checks/answers';
import { checkAudio } from './checks/audio';
import { checkConversations } from './checks/conversations';
import { checkDuplicates } from './checks/duplicates';
import { checkExerciseFormat } from './checks/exerciseFormat';
import { checkExplanations } from './checks/explanations';
import { checkGuides } from './checks/guides';
import { checkLevels } from './checks/levels';
import { checkSpelling } from './checks/spelling';
import { checkUnitCount, checkUnitStructure } from './checks/structure';
import { checkTypeMix } from './checks/typeMix';
import { checkWords } from './checks/words';
import type { SpellChecker } from './spellChecker';
import type { Content, LoadedUnit, Problem } from './types';

const UNIT_CHECKS = [
  checkUnitStructure,
  checkTypeMix,
  checkExerciseFormat,
  checkAnswers,
  checkExplanations,
  checkGuides,
];

function checkUnit(loadedUnit: LoadedUnit): Problem[] {
  return UNIT_CHECKS.flatMap((check) => check(loadedUnit));
}

/** Checks `units`. Duplicates are found across all of `content`, so the caller filters by file. */
export function runUnitChecks(
  content: Content,
  units: LoadedUnit[],
  isSpelledCorrectly: SpellChecker
): Problem[] {
  return [
    ...units.flatMap(checkUnit),
    ...checkDuplicates(content.units),
    ...checkSpelling({ ...content, units, words: [], conversations: [] }, isSpelledCorrectly),
  ];
}

export function runAllChecks(content: Content, isSpelledCorrectly: SpellChecker): Problem[] {
  return [
    ...checkUnitCount(content.units),
    ...content.units.flatMap(checkUnit),
    ...checkDuplicates(content.units),
    ...checkLevels(content.units),
    ...checkAudio(content.units, content.audioFileNames),
    ...checkWords(content.words),
    ...checkConversations(content.conversations),
    ...checkAchievements(content),
    ...checkSpelling(content, isSpelledCorrectly),
  ];
}
