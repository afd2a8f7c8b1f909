import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

/** A Date, an ISO 8601 instant, or a CalendarDate, which is read as local midnight. */
export type DateInput = Date | string;

export type Formatters = ReturnType<typeof createFormatters>;

interface FormatterSettings {
  /** BCP 47 tag: the app's language with the device's region. */
  readonly locale: string;
  /** Null follows the convention of locale. */
  readonly uses24HourClock: boolean | null;
  readonly t: TFunction;
}

const DAYS_PER_WEEK = 7;
const DAYS_PER_MONTH = 30.44;
const DAYS_PER_YEAR = 365;

function toDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : input;
}

/** Defers construction to the first use: a DateTimeFormat is expensive to build on Hermes. */
function createDateFormat(locale: string, options: Intl.DateTimeFormatOptions) {
  let format: Intl.DateTimeFormat | undefined;
  return (input: DateInput): string => {
    format ??= new Intl.DateTimeFormat(locale, options);
    return format.format(toDate(input));
  };
}

/** Uses no Intl API other than DateTimeFormat, since Hermes lacks RelativeTimeFormat and ListFormat. */
export function createFormatters({ locale, uses24HourClock: clockSetting, t }: FormatterSettings) {
  const uses24HourClock =
    clockSetting ?? !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12;

  function createFormatWithOptionalYear(options: Intl.DateTimeFormatOptions) {
    const formatWithoutYear = createDateFormat(locale, options);
    const formatWithYear = createDateFormat(locale, { ...options, year: 'numeric' });
    return (input: DateInput): string =>
      toDate(input).getFullYear() === new Date().getFullYear()
        ? formatWithoutYear(input)
        : formatWithYear(input);
  }

  const formatTime = createDateFormat(locale, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  const formatShortDate = createFormatWithOptionalYear({
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
  const formatWeekdayName = createDateFormat(locale, { weekday: 'long' });

  function formatWeekday(input: DateInput): string {
    const name = formatWeekdayName(input);
    return name.charAt(0).toUpperCase() + name.slice(1);
  }

  function formatRelativeDay(input: DateInput, today: DateInput = new Date()): string {
    const dayOffset = differenceInCalendarDays(toDate(input), toDate(today));
    if (dayOffset === 0) return t('today');
    if (dayOffset === 1) return t('tomorrow');
    if (dayOffset === -1) return t('yesterday');

    const direction = dayOffset > 0 ? 'future' : 'past';
    const dayCount = Math.abs(dayOffset);
    const countUnits = (daysPerUnit: number) => ({ count: Math.round(dayCount / daysPerUnit) });
    if (dayCount < 2 * DAYS_PER_WEEK) return t(`${direction}.days`, { count: dayCount });
    if (dayCount < 2 * DAYS_PER_MONTH) return t(`${direction}.weeks`, countUnits(DAYS_PER_WEEK));
    if (dayCount < DAYS_PER_YEAR) return t(`${direction}.months`, countUnits(DAYS_PER_MONTH));
    return t(`${direction}.years`, countUnits(DAYS_PER_YEAR));
  }

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('duration.minutes', { minutes });
    if (minutes === 0) return t('duration.hours', { hours });
    return t('duration.hoursAndMinutes', { hours, minutes });
  }

  function formatList(items: readonly string[]): string {
    if (items.length < 2) return items.join('');
    return t('list', { leadingItems: items.slice(0, -1).join(', '), lastItem: items.at(-1) });
  }

  return {
    locale,
    uses24HourClock,
    /** 18:30 */
    formatTime,
    /** 18:30–19:30 */
    formatTimeRange: (start: DateInput, durationMinutes: number): string =>
      `${formatTime(start)}–${formatTime(addMinutes(toDate(start), durationMinutes))}`,
    /** Fri 15 Jan, with the year unless it is the current one */
    formatShortDate,
    /** Fri 15 Jan, 18:30 */
    formatDateTime: (input: DateInput): string => `${formatShortDate(input)}, ${formatTime(input)}`,
    /** 15 Jan, with the year unless it is the current one */
    formatDayAndMonth: createFormatWithOptionalYear({ day: 'numeric', month: 'short' }),
    /** 15 Jan 2027 */
    formatDate: createDateFormat(locale, { day: 'numeric', month: 'short', year: 'numeric' }),
    /** Friday 15 January 2027 */
    formatLongDate: createDateFormat(locale, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
    /** Friday, capitalized in every language */
    formatWeekday,
    /** Jan */
    formatMonthAbbreviation: createDateFormat(locale, { month: 'short' }),
    /** 15 */
    formatDayOfMonth: (input: DateInput): string => String(toDate(input).getDate()),
    /** Today, Tomorrow, In 3 days, 2 weeks ago */
    formatRelativeDay,
    /** 45 min, 1 h, 1 h 30 min */
    formatDuration,
    /** Ada, Sam and Priya */
    formatList,
  };
}

/** Joins the non-empty parts of a detail line: "3 items · Library". */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
