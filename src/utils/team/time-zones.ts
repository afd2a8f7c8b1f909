import type { Schemas } from '@/api/types';
import { foldText, sortByFoldedText } from '@/utils/fold-text';

type TimeZone = Schemas['TimeZone'];

const SEPARATORS = /[\s_/,]+/;
const OFFSET_LEADING_ZERO = /([+-])0/;

/** "New York" for America/New_York. */
export function formatTimeZoneId(id: string): string {
  return id.slice(id.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns the zones that match every word of `query`: the selected one, then by city. */
export function searchTimeZones(
  timeZones: readonly TimeZone[],
  query: string,
  selectedId: string,
): TimeZone[] {
  const words = foldText(query).split(SEPARATORS);
  const matches = timeZones.filter(({ id, city, country, name, offset }) => {
    const shortOffset = offset.replace(OFFSET_LEADING_ZERO, '$1');
    const text = foldText([id, city, country, name, offset, shortOffset].join(' '));
    return words.every((word) => text.includes(word));
  });
  return sortByFoldedText(matches, ({ id, city }) => (id === selectedId ? '' : city));
}
