export const TEST_LENGTH = 20;
export const PASS_SCORE = 16;
export const NEAR_MISS_SCORE = 14;
/** Questions from earlier levels, when any of those is unfinished. */
export const EARLIER_LEVEL_QUESTION_COUNT = 4;
export const MIN_TYPED_COUNT = 8;
export const MAX_CHOICE_COUNT = 6;
/** A retake repeats no question from this many of the level's tests. */
export const RECENT_TEST_COUNT = 2;

export const FINDER_LENGTH = 8;

export const PROBE_LENGTH = 4;
export const PROBE_PASS_SCORE = 3;
