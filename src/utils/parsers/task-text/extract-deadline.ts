import type { CalendarDate } from '@/utils/calendar-date';

import { foldAligned } from './fold-aligned';
import type { Grammar } from './grammar';
import type { NameIndex } from './name-index';
import { resolveDate, type ResolvedDate } from './resolve-date';
import { endsWithDanglingWord, getLastWord, removeRange } from './title';

interface DeadlineContext {
  readonly grammars: readonly Grammar[];
  readonly nameIndex: NameIndex;
  readonly today: CalendarDate;
}

interface DateMatch extends ResolvedDate {
  readonly start: number;
  readonly end: number;
}

interface Deadline extends DateMatch {
  /** False when the phrase may also be part of the title's meaning. */
  readonly isRemovable: boolean;
}

// These limits bound the number of chrono calls per keystroke.
const MAX_MARKER_COUNT = 4;
const MAX_PHRASE_WORDS = 6;
const MAX_PHRASE_LENGTH = 60;

const WORD_WITHOUT_PUNCTUATION = /[^\s(]*[^\s.…,;:!?()]/g;
const CLAUSE_END = /^(?:[.…,;!)]?$|[.,;:!)]\s|\)|\s*\n| [-–—] | @)/;
const TEXT_END = /^[\s.…!?)]*$/;
// A mention or punctuation that sets the next phrase apart from the title.
const DETACHING_WORD = /^@|[,;(–—-]$/;
// Short weekday names that are also words or names in a supported language: "sat", "mer", "Sam".
const AMBIGUOUS_ABBREVIATION = /^(?!(?:mon|tue|thu|fri|hoy|tmr)$)[a-z]{3}$/;
// "Cancel the meeting on Friday" may name the meeting's date rather than the deadline.
const EVENT_PREPOSITION = /^on /;

/** Finds the due date in `text`, and removes its phrase only where the rest keeps its meaning. */
export function extractDeadline(
  text: string,
  context: DeadlineContext,
): { text: string; dueDate: CalendarDate | null } {
  const foldedText = foldAligned(text);
  for (const findDeadline of [findMarkedDeadline, findTrailingDeadline]) {
    for (const grammar of context.grammars) {
      const deadline = findDeadline(foldedText, grammar, context);
      if (!deadline) continue;
      // A due date cannot store a time of day, so the title keeps it.
      const isRemoved = deadline.isRemovable && !deadline.hasTime;
      return {
        text: isRemoved ? removeRange(text, deadline.start, deadline.end) : text,
        dueDate: deadline.dueDate,
      };
    }
  }
  return { text, dueDate: null };
}

/** Finds a date after a marker such as "by", anywhere in `text`. */
function findMarkedDeadline(
  text: string,
  grammar: Grammar,
  context: DeadlineContext,
): Deadline | null {
  const markers = [...text.matchAll(grammar.deadlineMarker)].slice(0, MAX_MARKER_COUNT);
  for (const marker of markers.reverse()) {
    const textBefore = text.slice(0, marker.index);
    if (endsWithDanglingWord(textBefore, grammar)) continue;
    const start = marker.index + marker[0].length;
    const ranges = listWordRanges(text, start)
      .slice(0, MAX_PHRASE_WORDS)
      .map(({ end }) => ({ start, end }));
    const dateMatch = matchFirstDate(text, ranges.reverse(), grammar, context);
    if (!dateMatch) continue;
    const endsClause = CLAUSE_END.test(text.slice(dateMatch.end));
    // In "by March figures" and "by 3/4 inch" the phrase qualifies the next word.
    if (!endsClause && dateMatch.form === 'ambiguous') continue;
    const isRemovable =
      endsClause && (isDetached(textBefore) || !grammar.subordinator.test(textBefore));
    return { ...dateMatch, start: marker.index, isRemovable };
  }
  return null;
}

/** Finds a date without a marker at the end of `text`. */
function findTrailingDeadline(
  text: string,
  grammar: Grammar,
  context: DeadlineContext,
): Deadline | null {
  const words = listWordRanges(text, Math.max(0, text.length - MAX_PHRASE_LENGTH));
  const end = words[words.length - 1]?.end;
  if (end === undefined || !TEXT_END.test(text.slice(end))) return null;
  const ranges = words.slice(-MAX_PHRASE_WORDS).map(({ start }) => ({ start, end }));
  const dateMatch = matchFirstDate(text, ranges, grammar, context);
  if (!dateMatch) return null;

  const textBefore = text.slice(0, dateMatch.start);
  if (isDetached(textBefore)) return { ...dateMatch, isRemovable: true };
  const phrase = text.slice(dateMatch.start, end);
  const belongsToTitle =
    dateMatch.form === 'ambiguous' ||
    AMBIGUOUS_ABBREVIATION.test(phrase) ||
    context.grammars.some((candidate) => endsWithDanglingWord(textBefore, candidate)) ||
    grammar.subordinator.test(textBefore);
  if (belongsToTitle) return null;
  return {
    ...dateMatch,
    isRemovable: dateMatch.form === 'relative' && !EVENT_PREPOSITION.test(phrase),
  };
}

function isDetached(textBefore: string): boolean {
  return DETACHING_WORD.test(getLastWord(textBefore));
}

function listWordRanges(text: string, offset: number): { start: number; end: number }[] {
  const words = text.slice(offset, offset + MAX_PHRASE_LENGTH).matchAll(WORD_WITHOUT_PUNCTUATION);
  return [...words].map((word) => ({
    start: offset + word.index,
    end: offset + word.index + word[0].length,
  }));
}

function matchFirstDate(
  text: string,
  ranges: readonly { start: number; end: number }[],
  grammar: Grammar,
  { nameIndex, today }: DeadlineContext,
): DateMatch | null {
  for (const range of ranges) {
    const phrase = text.slice(range.start, range.end).replace(/ +/g, ' ');
    // In "signed by June" a participant's name takes precedence over the month.
    const resolvedDate = nameIndex.has(phrase) ? null : resolveDate(phrase, grammar, today);
    if (resolvedDate) return { ...resolvedDate, ...range };
  }
  return null;
}
