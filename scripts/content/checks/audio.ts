import { AUDIO_DIRECTORY } from '../paths';
import type { LoadedUnit, Problem } from '../types';
import { checkEachExercise, getExercises } from './helpers';

export function checkAudio(units: LoadedUnit[], audioFileNames: string[]): Problem[] {
  const missingClips = units.flatMap((loadedUnit) =>
    checkEachExercise(loadedUnit, (exercise) => [
      exercise.type === 'listening' &&
        !audioFileNames.includes(exercise.audio) &&
        `${AUDIO_DIRECTORY}/${exercise.audio} is missing`,
    ])
  );
  const referencedNames = units
    .flatMap(({ unit }) => getExercises(unit))
    .flatMap((exercise) => (exercise.type === 'listening' ? [exercise.audio] : []));
  const unusedClips = audioFileNames
    .filter((name) => !referencedNames.includes(name))
    .map((name) => ({ file: `${AUDIO_DIRECTORY}/${name}`, message: 'no exercise uses this clip' }));
  return [...missingClips, ...unusedClips];
}
