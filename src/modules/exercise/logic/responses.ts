import type { ExerciseResponse } from '@/modules/grading/logic/types';

export const PERSON_LABELS = ['ben', 'sen', 'o', 'biz', 'siz', 'onlar'];
export const POSSESSOR_LABELS = ['benim', 'senin', 'onun', 'bizim', 'sizin', 'onların'];

/** Returns whether the learner has entered enough to check. */
export function isResponseComplete(
  response: ExerciseResponse | undefined
): response is ExerciseResponse {
  switch (response?.kind) {
    case undefined:
      return false;
    case 'text':
      return response.text.trim() !== '';
    case 'sequence':
      return response.items.length > 0;
    case 'cells':
      return response.cells.some((cell) => cell.trim() !== '');
    case 'choice':
    case 'pairs':
      return true;
  }
}
