/** Input limits. Lengths are in characters; the server enforces the same values. */

export interface IntegerRange {
  min: number;
  max: number;
}

export const MAX_BODY_LENGTH = 300_000;
export const MAX_TITLE_LENGTH = 200;
export const MAX_ARTIST_LENGTH = 200;
export const MAX_NOTE_LENGTH = 5_000;
export const MAX_CATEGORY_NAME_LENGTH = 40;
export const MAX_HISTORY_ENTRY_COUNT = 500;

export const QUERY_LENGTH_RANGE: IntegerRange = { min: 2, max: 100 };
export const TRANSPOSE_OFFSET_RANGE: IntegerRange = { min: -11, max: 11 };
export const SCROLL_SPEED_RANGE: IntegerRange = { min: 1, max: 10 };
export const FONT_SIZE_RANGE: IntegerRange = { min: 12, max: 28 };
export const SILENCE_SECONDS_RANGE: IntegerRange = { min: 3, max: 15 };
