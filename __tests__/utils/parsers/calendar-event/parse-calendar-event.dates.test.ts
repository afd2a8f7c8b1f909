import fc from 'fast-check';

import { parseCalendarEvent } from '@/utils/parsers/calendar-event/parse-calendar-event';
import { buildCalendarInput } from '@tests/support/calendar-events';

const createMidnightByPlatform = {
  android: (dayOfYear) => new Date(Date.UTC(2027, 0, dayOfYear)),
  ios: (dayOfYear) => new Date(2027, 0, dayOfYear),
};

function parseAllDayEvent(platform, dayOfYear) {
  const createMidnight = createMidnightByPlatform[platform];
  const startDate = createMidnight(dayOfYear).toISOString();
  const endDate = createMidnight(dayOfYear + 1).toISOString();
  return parseCalendarEvent(buildCalendarInput({ allDay: true, startDate, endDate }, { platform }));
}

describe.each(['android', 'ios'])('an all-day event on %s', (platform) => {
  it('on 10 March becomes one hour on the morning of 10 March', () => {
    expect(parseAllDayEvent(platform, 69)).toMatchObject({
      startsAt: new Date(2027, 2, 10, 9).toISOString(),
      durationMin: 60,
    });
  });

  it('starts at 09:00 local time on every day of the year', () => {
    const days = Array.from({ length: 365 }, (_, index) => index + 1);

    expect(days.map((day) => parseAllDayEvent(platform, day).startsAt)).toEqual(
      days.map((day) => new Date(2027, 0, day, 9).toISOString()),
    );
  });
});

describe('a timed event', () => {
  it('uses the start of its own occurrence when occurrences share an id', () => {
    const startDates = ['03', '10', '17'].map((day) => `2027-03-${day}T14:00:00.000Z`);

    const events = startDates.map((startDate) =>
      parseCalendarEvent(buildCalendarInput({ id: '7', startDate })),
    );

    expect(events.map(({ startsAt }) => startsAt)).toEqual(startDates);
  });

  it.each([
    ['2027-03-10T14:45:00.000Z', 45],
    ['2027-03-10T14:01:00.000Z', 5],
    ['2027-03-12T14:00:00.000Z', 600],
    ['2027-03-10T14:00:00.000Z', 60],
  ])('from 14:00 to %s lasts %i minutes', (endDate, expected) => {
    expect(parseCalendarEvent(buildCalendarInput({ endDate })).durationMin).toBe(expected);
  });

  it('lasts 5 to 600 minutes for any end date', () => {
    fc.assert(
      fc.property(fc.date(), (endDate) => {
        const { durationMin } = parseCalendarEvent(buildCalendarInput({ endDate }));

        expect(durationMin).toBeGreaterThanOrEqual(5);
        expect(durationMin).toBeLessThanOrEqual(600);
      }),
    );
  });
});
