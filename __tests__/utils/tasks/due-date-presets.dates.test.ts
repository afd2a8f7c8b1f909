import fc from 'fast-check';

import { addCalendarDays } from '@/utils/calendar-date';
import { listDueDatePresets } from '@/utils/tasks/due-date-presets';

const MONDAY = '2027-03-08';
const anyToday = fc.nat(730).map((dayCount) => addCalendarDays(MONDAY, dayCount));

it('offers tomorrow, Friday and the same weekday of next week on a Monday', () => {
  const dates = listDueDatePresets(MONDAY).map(({ date }) => date);

  expect(dates).toEqual(['2027-03-09', '2027-03-12', '2027-03-15']);
});

it('offers distinct future presets in order on any day', () => {
  fc.assert(
    fc.property(anyToday, (today) => {
      const dates = [today, ...listDueDatePresets(today).map(({ date }) => date)];

      expect(dates).toEqual([...new Set(dates)].sort());
    }),
  );
});
