import { MAX_ITEM_MINUTES } from '@/constants/limits';

const HOUR_UNIT = String.raw`(?:hours?|heures?|horas?|hrs?|or[ae]|h)\.?`;
const MINUTE_UNIT = String.raw`(?:minut(?:es?|os?|i)|mins?|mn|m|['’′])\.?`;
const HOURS = String.raw`(\d{1,2}(?:[.,]\d{1,2})?|\d?½) ?${HOUR_UNIT}(?: ?(?:and |et |y |e )?([0-5]?\d)(?: ?${MINUTE_UNIT})?)?`;
const MINUTES = String.raw`(?:\d{1,3} ?[–-] ?)?(\d{1,3})[ -]?${MINUTE_UNIT}`;
const QUALIFIER = String.raw`(?:~ ?|(?:approx|aprox|about|env|environ|circa|ca|max)\.? )?`;

/** Regular expression source for a duration, for use with the `i` flag. */
export const DURATION_SOURCE = `${QUALIFIER}(?:${HOURS}|${MINUTES})`;

const DURATION = new RegExp(`^${DURATION_SOURCE}$`, 'i');
// "3M" and "5M" are a company and an amount.
const MILLIONS = /^\d+M$/;

/** Returns the minutes in `text`, or null unless all of it is a duration that an item can have. */
export function parseDuration(text: string): number | null {
  const match = MILLIONS.test(text) ? null : DURATION.exec(text);
  if (!match) return null;
  const [, hours = '0', extraMinutes = '0', minutes = '0'] = match;
  const hourCount = Number(hours.replace(',', '.').replace('½', '.5'));
  return toItemMinutes(Math.round(hourCount * 60) + Number(extraMinutes) + Number(minutes));
}

/** Returns `minutes`, or null when it is outside the range that the API accepts. */
export function toItemMinutes(minutes: number): number | null {
  return minutes >= 0 && minutes <= MAX_ITEM_MINUTES ? minutes : null;
}
