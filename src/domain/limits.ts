export const MAX_STONES_PER_COLOR = 8;
/** Limits adding only; the loader accepts MAX_STONES_PER_COLOR in every discipline. */
export const MAX_DOUBLES_STONES_PER_COLOR = 6;
export const MAX_CALL_COUNT = 16;

/** Lengths are in UTF-16 code units, as joi counts them. */
export const MAX_TEXT_LENGTHS = {
  title: 80,
  objective: 200,
  opponent: 80,
  iceNote: 1000,
  purpose: 200,
  missToAvoid: 200,
} as const;
export type TextFieldName = keyof typeof MAX_TEXT_LENGTHS;

export const ICE_RANGES = {
  drawTimeSeconds: {min: 12, max: 16},
  curlMeters: {min: 0.3, max: 1.9},
} as const;

export const INTEGER_RANGES = {
  endNumber: {min: 1, max: 12},
  ownScore: {min: 0, max: 30},
  oppScore: {min: 0, max: 30},
  nextStoneNumber: {min: 1, max: 16},
} as const;
export type IntegerFieldName = keyof typeof INTEGER_RANGES;
