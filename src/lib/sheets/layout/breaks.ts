export const CONTINUATION_INDENT = 2;

/** Returns the last column in `(start, limit]` before which a row may end. */
export function findLastBreak(
  start: number,
  limit: number,
  isBreak: (column: number) => boolean,
): number | undefined {
  for (let column = limit; column > start; column -= 1) {
    if (isBreak(column)) return column;
  }
  return undefined;
}

/** Returns the first column in `(start, limit]` before which a row may end. */
export function findFirstBreak(
  start: number,
  limit: number,
  isBreak: (column: number) => boolean,
): number | undefined {
  for (let column = start + 1; column <= limit; column += 1) {
    if (isBreak(column)) return column;
  }
  return undefined;
}
