import { toItemMinutes } from './durations';

const HALF_DAY_MINUTES = 720;

const CLOCK_SOURCE = String.raw`(?:noon|(?:2[0-4]|[01]?\d)(?:[:.][0-5]\d(?::00)?(?: ?(?:h|hrs|uhr)\b)?| ?h(?: ?[0-5]\d)?)?(?: ?[ap]\.? ?m\b\.?)?)`;
// In "10:00 - 12 new hires" the second number belongs to the title.
const RANGE_SEPARATOR_SOURCE = String.raw`(?! [-–—] \d{1,2} (?![ap]\.? ?m\b|h\b))(?: ?[-‐‑–—−~→] ?| (?:to|until|à|a|alle) )`;

/** Regular expression source for a time or a time range, for use with the `i` flag. */
export const TIME_SOURCE = `(?:(?:from|de|dalle|ore) )?(${CLOCK_SOURCE})(?:(?:${RANGE_SEPARATOR_SOURCE})(${CLOCK_SOURCE}))?`;

const TIME = new RegExp(`^${TIME_SOURCE}$`, 'i');
const CLOCK_PARTS = /^(\d+)(?: ?[:.h] ?(\d\d))?/i;
const MERIDIEM = /([ap])\.? ?m/i;
const BARE_NUMBER = /^\d+$/;
// "1h30" and "2h" are durations; "9h" and "10h30" exceed an item's limit and are times of day.
const SHORT_HOURS = /^0?[0-4] ?h/i;

export interface TimeSpan {
  /** Minutes since midnight, or since noon for an afternoon time without "pm". */
  readonly start: number;
  /** The length of a range; null for a start time. */
  readonly minutes: number | null;
}

/** Parses `text` if all of it is a start time, or a time range that an item can have. */
export function parseTimeSpan(text: string): TimeSpan | null {
  const [, startText, endText] = TIME.exec(text) ?? [];
  if (startText === undefined) return null;
  const start = parseClock(startText);
  if (endText === undefined) {
    const isTime = !BARE_NUMBER.test(startText) && !SHORT_HOURS.test(startText);
    return isTime ? { start, minutes: null } : null;
  }
  if (BARE_NUMBER.test(startText) && BARE_NUMBER.test(endText)) return null;
  const minutes = countMinutesBetween(start, parseClock(endText));
  return minutes === null ? null : { start, minutes };
}

/** Counts modulo 12 hours: an item is shorter than that, so "am" and "pm" need not be present. */
export function countMinutesBetween(start: number, end: number): number | null {
  return toItemMinutes((end - start + 4 * HALF_DAY_MINUTES) % HALF_DAY_MINUTES);
}

function parseClock(text: string): number {
  const [, hours = '12', minutes = '0'] = CLOCK_PARTS.exec(text) ?? [];
  const time = Number(hours) * 60 + Number(minutes);
  const meridiem = MERIDIEM.exec(text)?.[1]?.toLowerCase();
  if (meridiem === undefined) return time;
  return (time % HALF_DAY_MINUTES) + (meridiem === 'p' ? HALF_DAY_MINUTES : 0);
}
