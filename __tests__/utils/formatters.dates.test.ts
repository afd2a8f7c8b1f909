import fc from 'fast-check';

import { createI18n } from '@/config/i18n';
import { toCalendarDate } from '@/utils/calendar-date';
import { createFormatters, joinDetails } from '@/utils/formatters';

function buildFormatters(locale = 'en-GB', uses24HourClock = null) {
  return createFormatters({ locale, uses24HourClock, t: createI18n(locale.slice(0, 2)).t });
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 18, 18) }));
afterEach(() => jest.useRealTimers());

it.each([
  ['en-GB', null, /^00:05$/],
  ['en-US', null, /^12:05\sAM$/],
  ['en-US', true, /^00:05$/],
  ['en-GB', false, /^12:05\sam$/],
])('formats a time in %s with uses24HourClock=%s', (locale, uses24HourClock, expected) => {
  expect(buildFormatters(locale, uses24HourClock).formatTime(new Date(2027, 0, 11, 0, 5))).toMatch(
    expected,
  );
});

it('formats a time range from a start and a duration', () => {
  expect(buildFormatters().formatTimeRange(new Date(2027, 0, 11, 18, 30), 60)).toBe('18:30–19:30');
});

it.each([
  ['en-GB', '10 Mar 2027'],
  ['en-US', 'Mar 10, 2027'],
  ['fr-FR', '10 mars 2027'],
])('formats a calendar date in %s', (locale, expected) => {
  expect(buildFormatters(locale).formatDate('2027-03-10')).toBe(expected);
});

it('shows every calendar date on its own day', () => {
  const { formatDayOfMonth } = buildFormatters();
  const dates = fc.date({ min: new Date(2020, 0), max: new Date(2040, 0), noInvalidDate: true });

  fc.assert(
    fc.property(dates, (date) => {
      expect(formatDayOfMonth(toCalendarDate(date))).toBe(String(date.getDate()));
    }),
  );
});

it.each([
  ['2027-01-15', '15 Jan'],
  ['2026-11-03', '3 Nov 2026'],
])('includes the year of %s only outside the current year', (date, expected) => {
  expect(buildFormatters().formatDayAndMonth(date)).toBe(expected);
});

it('capitalizes a weekday that stands alone', () => {
  expect(buildFormatters('es-ES').formatWeekday('2027-01-11')).toBe('Lunes');
});

it.each([
  ['en-GB', '2027-01-11', 'Today'],
  ['en-GB', '2027-01-12', 'Tomorrow'],
  ['en-GB', '2027-01-10', 'Yesterday'],
  ['en-GB', '2027-01-14', 'In 3 days'],
  ['en-GB', '2027-01-25', 'In 2 weeks'],
  ['fr-FR', '2026-10-11', 'Il y a 3 mois'],
  ['it-IT', '2026-01-01', '1 anno fa'],
])('in %s describes %s as "%s"', (locale, date, expected) => {
  expect(buildFormatters(locale).formatRelativeDay(date)).toBe(expected);
});

it.each([
  [0, '0 min'],
  [60, '1 h'],
  [90, '1 h 30 min'],
])('formats %d minutes as "%s"', (minutes, expected) => {
  expect(buildFormatters().formatDuration(minutes)).toBe(expected);
});

it.each([
  [[], ''],
  [['Ada'], 'Ada'],
  [['Ada', 'Sam', 'June'], 'Ada, Sam et June'],
])('formats the list %j', (items, expected) => {
  expect(buildFormatters('fr-FR').formatList(items)).toBe(expected);
});

it('omits empty parts of a detail line', () => {
  expect(joinDetails(['3 items', null, '', false, 'Library'])).toBe('3 items · Library');
});
