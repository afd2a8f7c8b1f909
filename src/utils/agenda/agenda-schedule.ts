interface TimedItem {
  readonly minutes: number;
}

/** The fraction of the meeting's duration by which the items' total may differ from it. */
const DURATION_TOLERANCE = 0.5;

export function sumMinutes(items: readonly TimedItem[]): number {
  return items.reduce((total, { minutes }) => total + minutes, 0);
}

/** Returns the minutes from the start of the meeting to the start of each item. */
export function listStartOffsets(items: readonly TimedItem[]): number[] {
  let elapsedMinutes = 0;
  return items.map(({ minutes }) => {
    const offset = elapsedMinutes;
    elapsedMinutes += minutes;
    return offset;
  });
}

export function getDurationWarning(
  plannedMinutes: number,
  meetingMinutes: number,
): 'tooShort' | 'tooLong' | null {
  if (Math.abs(plannedMinutes - meetingMinutes) <= meetingMinutes * DURATION_TOLERANCE) return null;
  return plannedMinutes < meetingMinutes ? 'tooShort' : 'tooLong';
}
