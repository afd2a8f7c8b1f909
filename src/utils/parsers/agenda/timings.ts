import { foldText } from '@/utils/fold-text';

import { countMinutesBetween, parseTimeSpan, TIME_SOURCE } from './clock-times';
import { DURATION_SOURCE, parseDuration } from './durations';
import type { AgendaRow, ParsedAgendaItem } from './types';

const TIMING = `${TIME_SOURCE}|${DURATION_SOURCE}`;
const SEPARATOR = String.raw`(?: [-–—|·/] |[–—]| ?[:,;] |- | ?\.{3,80} ?| ?…{1,40} ?)`;
// In each pattern, group 1 is the timing. It is ambiguous when only a space delimits it.
const TIMING_PATTERNS = [
  { source: String.raw`^[([](${TIMING})[)\]](?:${SEPARATOR}| )`, isAmbiguous: false },
  {
    source: String.raw`^(${TIME_SOURCE})${SEPARATOR}(?!noon|\d{1,2}(?:[:.]\d| ?h(?:\b|\d)| ?[ap]\.? ?m\b))`,
    isAmbiguous: false,
  },
  { source: `^(${DURATION_SOURCE})${SEPARATOR}`, isAmbiguous: false },
  { source: `^(${TIME_SOURCE})(?:${SEPARATOR}| )`, isAmbiguous: true },
  { source: `^(${DURATION_SOURCE}) `, isAmbiguous: true },
  { source: String.raw`(?:${SEPARATOR}| )?[([] ?(${TIMING}) ?[)\]]\.?`, isAmbiguous: false },
  { source: `${SEPARATOR}(${TIMING})(?=$|${SEPARATOR}| [([])`, isAmbiguous: false },
  { source: ` (${TIMING})$`, isAmbiguous: true },
].map(({ source, isAmbiguous }) => ({ pattern: new RegExp(source, 'i'), isAmbiguous }));
const SHARED_BRACKET_PATTERNS = [
  new RegExp(String.raw`(?<=[([])(${TIMING})(?:${SEPARATOR}|,)`, 'i'),
  new RegExp(String.raw`(?:${SEPARATOR}|,)(${TIMING})(?=[)\]])`, 'i'),
].map((pattern) => ({ pattern, isAmbiguous: false }));
// The quantity belongs to the title in "Cut standup to 10 minutes" and "Approve March 12 minutes".
const WORD_BEFORE_QUANTITY =
  /\b(?:to|at|from|in|of|for|by|than|under|over|within|every|first|last|the|a|de|en|di|da|par|per|por|jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec|(?:janu|febru)ary|march|april|june|july|august|(?:septem|octo|novem|decem)ber)\.?$/;
const WORD_AFTER_QUANTITY = /^\p{Ll}/u;
const SINGULAR_UNIT = /(?:minute|hour)$/i;

interface Timing {
  readonly start: number | null;
  readonly minutes: number | null;
}

interface TimingMatch extends Timing {
  readonly remainder: string;
  readonly isAmbiguous: boolean;
  /** True for a time of day after the title, which is often its subject: "Carol service (6pm)". */
  readonly isTrailingTime: boolean;
}

/** Parses `text` if all of it is a duration, a start time or a time range. */
export function parseTiming(text: string): Timing | null {
  const minutes = parseDuration(text);
  return minutes === null ? parseTimeSpan(text) : { start: null, minutes };
}

export function hasLeadingTime(text: string): boolean {
  const match = findTiming(text);
  return match !== null && match.start !== null && !match.isTrailingTime;
}

/** Moves times and durations out of the titles. An item with a start time lasts until the next. */
export function extractTimings(rows: readonly AgendaRow[]): ParsedAgendaItem[] {
  const firstMatches = rows.map((row) => findTiming(row.title));
  // "9:30 service review" is a title unless other rows have timings too.
  const isTimedAgenda = firstMatches.filter((match) => match !== null).length > 1;
  const startCount = firstMatches.filter((match) => match && match.start !== null).length;
  const isTimetable = isTimedAgenda && startCount * 2 > rows.length;
  const timedRows = rows.map((row, index) => {
    const first = firstMatches[index];
    if (!first || (first.isAmbiguous && !isTimedAgenda) || (first.isTrailingTime && !isTimetable)) {
      return { ...row, start: null };
    }
    const second = findComplementaryTiming(first);
    const minutes = row.minutes ?? second?.minutes ?? first.minutes;
    const start = first.start ?? second?.start ?? null;
    return { ...row, title: (second ?? first).remainder, minutes, start };
  });
  const starts = timedRows.flatMap(({ start }) => start ?? []);
  let nextStartIndex = 0;
  return timedRows.map(({ title, presenter, minutes, start }) => {
    const end = start === null ? undefined : starts[++nextStartIndex];
    const interval = start === null || end === undefined ? null : countMinutesBetween(start, end);
    return { title, presenter, minutes: minutes ?? (interval || null) };
  });
}

/** Finds the duration that accompanies a time, or the time that accompanies a duration. */
function findComplementaryTiming(first: TimingMatch): TimingMatch | null {
  const second = findTiming(first.remainder);
  if (!second || second.isAmbiguous || second.isTrailingTime) return null;
  return (first.start === null) === (second.start === null) ? null : second;
}

function findTiming(text: string): TimingMatch | null {
  if (!/\d|noon|½/i.test(text)) return null;
  for (const { pattern, isAmbiguous } of [...TIMING_PATTERNS, ...SHARED_BRACKET_PATTERNS]) {
    const match = pattern.exec(text);
    const timingText = match?.[1] ?? '';
    const timing = parseTiming(timingText);
    if (!match || !timing) continue;
    const before = text.slice(0, match.index);
    const after = text.slice(match.index + match[0].length);
    const remainder = (before + after).trim();
    if (remainder === '' || isPartOfTitle(timingText, before, after, isAmbiguous)) continue;
    const isRange = timing.start !== null && timing.minutes !== null;
    const isTrailingTime = before !== '' && timing.start !== null;
    return { ...timing, remainder, isAmbiguous: isAmbiguous && !isRange, isTrailingTime };
  }
  return null;
}

function isPartOfTitle(
  timingText: string,
  before: string,
  after: string,
  isAmbiguous: boolean,
): boolean {
  // After the title, "2.10" is more often a version, a date or a price than a time.
  if (before !== '' && /^\d+\.\d\d$/.test(timingText)) return true;
  if (!isAmbiguous) return false;
  if (before !== '') return WORD_BEFORE_QUANTITY.test(foldText(before.slice(-12)));
  if (parseDuration(timingText) === null) return false;
  return WORD_AFTER_QUANTITY.test(after) || SINGULAR_UNIT.test(timingText);
}
