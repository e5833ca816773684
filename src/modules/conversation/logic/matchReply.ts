import { distance } from 'fastest-levenshtein';

import { gradeTextAnswer, type TextGrade } from '@/modules/grading/logic/gradeTextAnswer';
import { findNearestAnswer } from '@/modules/grading/logic/nearestAnswer';
import { stripDiacritics } from '@/modules/grading/logic/normalize';

import { findMeaningConflict, type MeaningConflict } from './meaningConflicts';
import { tokenizeReply } from './replyTokens';
import { hasReplacedWord } from './wordReplacement';
import type { Reply } from '../data/content';

const MAX_EDIT_RATIO = 1 / 5;

export type RejectionReason = 'noMatch' | 'ambiguous' | 'replacedWord' | MeaningConflict;

export type ReplyMatch =
  | { isAccepted: true; reply: Reply; grade: TextGrade }
  | { isAccepted: false; reason: RejectionReason };

interface Candidate {
  reply: Reply;
  /** The accepted answer of `reply` that is nearest to the input. */
  answer: string;
  isExact: boolean;
  isNear: boolean;
  editCount: number;
}

/** Diacritics are corrected but cost no edits, or a short word such as `üç` could never be near. */
function getDistanceKey(text: string): string {
  return tokenizeReply(text)
    .map(({ key }) => stripDiacritics(key))
    .join(' ');
}

function createCandidate(input: string, reply: Reply): Candidate {
  const { text, isMatch } = findNearestAnswer(input, [reply.text, ...reply.accept], 'tr');
  const answerKey = getDistanceKey(text);
  const letterCount = answerKey.replace(/[ ']/g, '').length;
  const editCount = distance(getDistanceKey(input), answerKey);
  const isNear = editCount <= Math.round(letterCount * MAX_EDIT_RATIO);
  return { reply, answer: text, isExact: isMatch, isNear, editCount };
}

function acceptCandidate(input: string, { reply, answer }: Candidate): ReplyMatch {
  const grade = gradeTextAnswer({ input, acceptedAnswers: [answer], language: 'tr' });
  return { isAccepted: true, reply, grade };
}

/** Finds the one reply that typed `input` means, or the reason to ask again. */
export function matchReply(input: string, replies: Reply[]): ReplyMatch {
  const candidates = replies.map((reply) => createCandidate(input, reply));
  const exactCandidate = candidates.find((candidate) => candidate.isExact);
  if (exactCandidate) return acceptCandidate(input, exactCandidate);

  const [nearest, secondNearest] = candidates
    .filter((candidate) => candidate.isNear)
    .sort((first, second) => first.editCount - second.editCount);
  if (!nearest) return { isAccepted: false, reason: 'noMatch' };
  if (secondNearest?.editCount === nearest.editCount)
    return { isAccepted: false, reason: 'ambiguous' };
  const conflict = findMeaningConflict(input, nearest.answer);
  if (conflict) return { isAccepted: false, reason: conflict };
  if (hasReplacedWord(input, nearest.answer)) return { isAccepted: false, reason: 'replacedWord' };
  return acceptCandidate(input, nearest);
}
