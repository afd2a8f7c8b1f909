import fc from 'fast-check';

import {
  addCalendarDays,
  countDaysBetween,
  getToday,
  toCalendarDate,
  toLocalDate,
} from '@/utils/calendar-date';

const calendarDates = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

afterEach(() => jest.useRealTimers());

it('converts a calendar date to local midnight', () => {
  expect(toLocalDate('2027-03-10')).toEqual(new Date(2027, 2, 10));
});

it.each([0, 23])('returns the local date as today at hour %i', (hour) => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, hour, 30) });

  expect(getToday()).toBe('2027-03-10');
});

it.each([
  ['2027-03-13', 2, '2027-03-15'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('adds to %s a day count of %i', (start, dayCount, expected) => {
  expect(addCalendarDays(start, dayCount)).toBe(expected);
});

it('round-trips any calendar date through a local Date', () => {
  fc.assert(
    fc.property(calendarDates, (date) => {
      expect(toCalendarDate(toLocalDate(date))).toBe(date);
    }),
  );
});

it('counts the days that were added, across daylight saving transitions', () => {
  fc.assert(
    fc.property(calendarDates, fc.integer({ min: -800, max: 800 }), (date, dayCount) => {
      expect(countDaysBetween(date, addCalendarDays(date, dayCount))).toBe(dayCount);
    }),
  );
});
