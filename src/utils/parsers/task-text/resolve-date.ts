import type { ParsedResult } from 'chrono-node/en';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isFriday } from 'date-fns/isFriday';
import { nextFriday } from 'date-fns/nextFriday';
import { setHours } from 'date-fns/setHours';

import { type CalendarDate, toCalendarDate, toLocalDate } from '@/utils/calendar-date';

import type { Grammar } from './grammar';

export interface ResolvedDate {
  readonly dueDate: CalendarDate;
  /** In order: "tomorrow", "3 February", "this month", and "March" or "3/4", which may not be dates. */
  readonly form: 'relative' | 'absolute' | 'period' | 'ambiguous';
  readonly hasTime: boolean;
}

const NUMERIC_DATE = /^[\d/.-]+$/;
const FOUR_DIGIT_YEAR = /\d{4}/;
const BARE_NUMBER = /^\d+$/;
// "2.5" and "10-12" are a quantity and a range more often than dates.
const DECIMAL_OR_RANGE = /^\d+[.-]\d+$/;
const NOON_HOUR = 12;

/** Resolves a folded `phrase` that is, in its entirety, a date on or after `today`. */
export function resolveDate(
  phrase: string,
  grammar: Grammar,
  today: CalendarDate,
): ResolvedDate | null {
  const datePhrase = grammar.dateRewrites.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    phrase,
  );
  if (BARE_NUMBER.test(phrase) || DECIMAL_OR_RANGE.test(phrase)) return null;
  if (grammar.nonDeadline.test(datePhrase)) return null;
  // Noon keeps day arithmetic clear of daylight saving transitions.
  const now = setHours(toLocalDate(today), NOON_HOUR);
  const resolvedDate =
    resolvePeriodEnd(datePhrase, grammar, now) ??
    resolveDayOfMonth(datePhrase, grammar, now) ??
    resolveWithChrono(datePhrase, grammar, now);
  return resolvedDate && resolvedDate.dueDate >= today ? resolvedDate : null;
}

function buildResolvedDate(date: Date, form: ResolvedDate['form'], hasTime = false): ResolvedDate {
  return { dueDate: toCalendarDate(date), form, hasTime };
}

function resolvePeriodEnd(phrase: string, grammar: Grammar, now: Date): ResolvedDate | null {
  if (grammar.endOfWeek.test(phrase)) {
    return buildResolvedDate(isFriday(now) ? now : nextFriday(now), 'period');
  }
  const match = grammar.endOfMonth.exec(phrase);
  if (!match) return null;
  const monthName = match[1];
  if (!monthName) return buildResolvedDate(endOfMonth(now), 'period');
  const month = parseWholePhrase(`1 ${monthName}`, grammar, now)?.start.get('month');
  if (!month) return null;
  const monthCount = (month - 1 - now.getMonth() + 12) % 12;
  return buildResolvedDate(endOfMonth(addMonths(now, monthCount)), 'period');
}

function resolveDayOfMonth(phrase: string, grammar: Grammar, now: Date): ResolvedDate | null {
  const match = grammar.dayOfMonth.exec(phrase);
  if (!match) return null;
  const day = Number(match[1]);
  const date = [0, 1, 2]
    .map((monthCount) => new Date(now.getFullYear(), now.getMonth() + monthCount, day, NOON_HOUR))
    .find((candidate) => candidate.getDate() === day && candidate >= now);
  return date ? buildResolvedDate(date, 'ambiguous') : null;
}

// chrono's forwardDate option is not used: it makes "by 2 weeks", an amount, a date.
function resolveWithChrono(phrase: string, grammar: Grammar, now: Date): ResolvedDate | null {
  const components = parseWholePhrase(phrase, grammar, now)?.start;
  if (!components) return null;
  const date = setHours(components.date(), NOON_HOUR);
  const hasTime = components.isCertain('hour');
  if (!components.isCertain('month')) {
    if (!components.isCertain('weekday')) return null;
    const isPast = toCalendarDate(date) <= toCalendarDate(now);
    return buildResolvedDate(isPast ? addDays(date, 7) : date, 'relative', hasTime);
  }
  if (components.isCertain('year')) {
    const form =
      FOUR_DIGIT_YEAR.test(phrase) || NUMERIC_DATE.test(phrase) ? 'absolute' : 'relative';
    return buildResolvedDate(date, form, hasTime);
  }
  const form = components.isCertain('day') && !NUMERIC_DATE.test(phrase) ? 'absolute' : 'ambiguous';
  const isPast = toCalendarDate(date) < toCalendarDate(now);
  return buildResolvedDate(isPast ? addYears(date, 1) : date, form, hasTime);
}

function parseWholePhrase(phrase: string, grammar: Grammar, now: Date): ParsedResult | null {
  const [result] = grammar.dateParser.parse(phrase, now);
  return result?.text === phrase && !result.end ? result : null;
}
