import { createRequire } from 'node:module';
import path from 'node:path';

import { FsmMorphologicalAnalyzer } from 'nlptoolkit-morphologicalanalysis';

import { foldCase, stripCircumflexes } from '@/modules/grading/logic/normalize';

export type SpellChecker = (word: string) => boolean;

/** The analyser has no rule for -CAsInA after -mIş or the aorist. */
const AS_IF_SUFFIX = /(m[ıu]ş)çasına$|(m[iü]ş)çesine$|([aıou][rz])casına$|([eiü][rz])cesine$/;

/** The analyser reads its dictionaries from the working directory when it is constructed. */
export function createAnalyzer(rootDirectory: string): FsmMorphologicalAnalyzer {
  const manifestPath = createRequire(path.join(rootDirectory, 'package.json')).resolve(
    'nlptoolkit-morphologicalanalysis/package.json'
  );
  const workingDirectory = process.cwd();
  process.chdir(path.dirname(manifestPath));
  try {
    return new FsmMorphologicalAnalyzer();
  } finally {
    process.chdir(workingDirectory);
  }
}

export function createSpellChecker(rootDirectory: string): SpellChecker {
  const analyzer = createAnalyzer(rootDirectory);
  return (word) => {
    const plainWord = stripCircumflexes(foldCase(word, 'tr'));
    const spellings = new Set([word, plainWord, plainWord.replace(AS_IF_SUFFIX, '$1$2$3$4')]);
    return [...spellings].some((spelling) => analyzer.morphologicalAnalysis(spelling).size() > 0);
  };
}
