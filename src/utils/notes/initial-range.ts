// About as many one-line and two-line notes as fit above the target, and on the screen.
const PRECEDING_ROW_COUNT = 7;
const RANGE_ROW_COUNT = 14;
// FlashList loses its position when more rows of estimated height are prepended.
const MAX_PREPENDED_ROW_COUNT = 100;

interface InitialRange {
  readonly targetKey: string;
  readonly start: number;
  readonly end: number;
}

/** The rows to show first, around `targetKey`. Null when the list has to scroll to it instead. */
export function findInitialRange(
  rows: readonly { key: string }[],
  targetKey: string | undefined,
): InitialRange | null {
  const targetIndex = rows.findIndex(({ key }) => key === targetKey);
  const start = Math.max(0, targetIndex - PRECEDING_ROW_COUNT);
  if (!targetKey || targetIndex < 0 || start > MAX_PREPENDED_ROW_COUNT) return null;
  return { targetKey, start, end: start + RANGE_ROW_COUNT };
}
