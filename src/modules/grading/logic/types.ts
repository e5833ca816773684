/** A `sequence` holds tile words or suffix chips in the order shown. */
export type ExerciseResponse =
  | { kind: 'text'; text: string }
  | { kind: 'choice'; option: string }
  | { kind: 'sequence'; items: string[] }
  | { kind: 'cells'; cells: string[] }
  | { kind: 'pairs'; mistakeCount: number };

export interface MarkedSegment {
  text: string;
  isMarked: boolean;
}

export type Cause =
  | 'vowelHarmony'
  | 'consonantSoftening'
  | 'consonantAssimilation'
  | 'bufferLetter'
  | 'diacritics'
  | 'apostrophe'
  | 'joinedParticle'
  | 'spacing'
  | 'missingWord'
  | 'extraWord'
  | 'wordOrder';

export interface Diagnosis {
  cause: Cause;
  /** Learner-facing text with Turkish in `**bold**`. */
  explanation: string;
}

/** What an exercise knows about its Turkish answer beyond the answer's own text. */
export interface AnswerContext {
  /** Dictionary forms of the words in the answer. */
  lemma?: string;
  /** The text before the blank. A particle in the blank harmonises with its last vowel. */
  precedingText?: string;
}

export interface CellResult {
  isCorrect: boolean;
  correctAnswer: MarkedSegment[];
}

export interface Feedback {
  isCorrect: boolean;
  /** The nearest accepted answer with the differences marked. Empty for `match`. */
  correctAnswer: MarkedSegment[];
  /** Learner-facing text with Turkish in `**bold**`. */
  explanation: string;
  /** One line of plain text: letters to check, an apostrophe, endings or a spelling note. */
  hint?: string;
  /** The diagnosed cause, also set when the exercise's own pattern supplies `explanation`. */
  cause?: Cause;
  cellResults?: CellResult[];
}
