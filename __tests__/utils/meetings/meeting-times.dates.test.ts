import fc from 'fast-check';

import {
  getDefaultStart,
  getMinutesUntilNotes,
  listFollowUpDates,
  suggestFollowUpStart,
} from '@/utils/meetings/meeting-times';

const formatStart = (month: number, day: number) =>
  new Date(2027, month - 1, day, 18, 30).toISOString();

const startArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 3650 }), fc.integer({ min: 6, max: 23 }))
  .map(([day, hour]) => new Date(2024, 0, day, hour, 30));

describe('listFollowUpDates', () => {
  it.each([
    [11, [formatStart(1, 18), formatStart(1, 25), formatStart(2, 8)]],
    [29, [formatStart(2, 5), formatStart(2, 12), formatStart(2, 26)]],
  ])('follows %i January', (day, expectedStarts) => {
    expect(listFollowUpDates(formatStart(1, day)).map(({ startsAt }) => startsAt)).toEqual(
      expectedStarts,
    );
  });

  it('keeps the weekday and the local time', () => {
    fc.assert(
      fc.property(startArbitrary, (start) => {
        const dates = listFollowUpDates(start.toISOString()).map(
          ({ startsAt }) => new Date(startsAt),
        );
        const getSlot = (date: Date) => [date.getDay(), date.getHours(), date.getMinutes()];
        expect(dates.map(getSlot)).toEqual([start, start, start].map(getSlot));
      }),
    );
  });

  it('puts the monthly date in the next month', () => {
    fc.assert(
      fc.property(startArbitrary, (start) => {
        const monthlyDate = new Date(listFollowUpDates(start.toISOString())[2].startsAt);
        expect(monthlyDate.getMonth()).toBe((start.getMonth() + 1) % 12);
      }),
    );
  });
});

describe('suggestFollowUpStart', () => {
  const startsAt = formatStart(2, 8);

  it('continues a monthly chain', () => {
    const previousMeeting = { id: 'a', title: 'Board', startsAt: formatStart(1, 11) };

    expect(suggestFollowUpStart({ startsAt, previousMeeting }, new Date(startsAt))).toBe(
      formatStart(3, 8),
    );
  });

  it('skips dates that have passed', () => {
    const now = new Date(formatStart(2, 16));

    expect(suggestFollowUpStart({ startsAt, previousMeeting: null }, now)).toBe(formatStart(2, 22));
  });
});

it.each([
  [-31, null],
  [-12, 12],
  [0, 0],
  [74, 0],
  [75, null],
])('getMinutesUntilNotes at %i minutes from the start is %s', (offsetMinutes, expected) => {
  const meeting = { status: 'scheduled', startsAt: formatStart(1, 11), durationMin: 60 } as const;
  const now = new Date(Date.parse(meeting.startsAt) + offsetMinutes * 60_000);

  expect(getMinutesUntilNotes(meeting, now)).toBe(expected);
});

it.each([
  [29, 30],
  [30, 0],
  [30, 1],
])(
  'offers notes for a meeting given the default start at minute %i, second %i',
  (minute, second) => {
    const now = new Date(2027, 0, 11, 18, minute, second);
    const meeting = {
      status: 'scheduled',
      startsAt: getDefaultStart(now),
      durationMin: 60,
    } as const;

    expect(getMinutesUntilNotes(meeting, now)).not.toBeNull();
  },
);
