import fc from 'fast-check';

import { parseCalendarEvent } from '@/utils/parsers/calendar-event/parse-calendar-event';
import calendarEvents from '@tests/fixtures/calendar-events.json';
import calendarNotes from '@tests/fixtures/calendar-notes.json';
import { buildCalendarInput } from '@tests/support/calendar-events';

const ZOOM_LINK = 'https://us02web.zoom.us/j/80000000001?pwd=x.1';

function parseEvent(eventOverrides) {
  return parseCalendarEvent(buildCalendarInput(eventOverrides));
}

function parseAttendees(attendees, currentUserEmail) {
  return parseCalendarEvent(buildCalendarInput({}, { attendees, currentUserEmail })).participants;
}

describe('a complete event', () => {
  it.each(calendarEvents)('parses $name', ({ input, expected }) => {
    const event = parseCalendarEvent(input);

    expect({ ...event, description: event.description.replace(/\n+/g, '\n') }).toMatchObject(
      expected,
    );
  });
});

describe('notes', () => {
  it.each(calendarNotes)('parses $name', ({ notes, expected }) => {
    const { description, videoLink, agendaItems } = parseEvent({ notes });

    expect({ description, videoLink, agendaTitles: agendaItems.map(({ title }) => title) }).toEqual(
      expected,
    );
  });

  it("keeps the user's lines above and below any provider's block", () => {
    const blocks = calendarNotes.filter(({ expected }) => expected.description === null);
    const userLinesArbitrary = fc.array(
      fc.constantFrom(
        'Bring the keys',
        '-----',
        'Passcode: 4412',
        'https://example.com/plan',
        `Backup: ${ZOOM_LINK}`,
        '+44 7700 900123',
        'Time: 10 sharp',
      ),
      { minLength: 1, maxLength: 4 },
    );
    fc.assert(
      fc.property(
        userLinesArbitrary,
        fc.constantFrom(...blocks),
        userLinesArbitrary,
        (linesAbove, block, linesBelow) => {
          const notes = [...linesAbove, block.notes, ...linesBelow].join('\n');

          expect(parseEvent({ notes }).description.split(/\n+/)).toEqual([
            ...linesAbove,
            ...linesBelow,
          ]);
        },
      ),
      { numRuns: 300 },
    );
  });

  it('decodes the target of a Safe Link exactly once', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (query) => {
        const target = `https://example.com/?q=${encodeURIComponent(query)}&page=1`;
        const encodedTarget = encodeURIComponent(target).replace(
          /[!'()*.]/g,
          (character) => `%${character.charCodeAt(0).toString(16)}`,
        );
        const notes = `https://eur02.safelinks.protection.outlook.com/?url=${encodedTarget}&data=05`;

        expect(parseEvent({ notes }).description).toBe(target);
      }),
    );
  });

  it('keeps a Safe Link whose target is truncated', () => {
    const notes = 'https://eur02.safelinks.protection.outlook.com/?url=https%3A%2';

    expect(parseEvent({ notes }).description).toBe(notes);
  });

  it('keeps the text of deeply nested HTML', () => {
    expect(parseEvent({ notes: `${'<div>'.repeat(19_000)}Budget</div>` }).description).toBe(
      'Budget',
    );
  });
});

describe('title', () => {
  it.each([
    ['Board\r\n meeting\u200b', 'Board meeting'],
    [null, ''],
    ['a'.repeat(120), 'a'.repeat(120)],
    ['a'.repeat(121), `${'a'.repeat(119)}…`],
    [`${'a'.repeat(118)}🎉🎉`, `${'a'.repeat(118)}…`],
  ])('formats case %#', (title, expected) => {
    expect(parseEvent({ title }).title).toBe(expected);
  });
});

describe('location', () => {
  it.each([
    ['Réunion Microsoft Teams; Salle 2', 'Salle 2'],
    ['Microsoft Teams-Besprechung', null],
    [`Room 4 (${ZOOM_LINK})`, 'Room 4'],
    [`${ZOOM_LINK}, Room 4`, 'Room 4'],
    ['Village Hall\n1 High Street', 'Village Hall, 1 High Street'],
    ['Zoom Room 3', 'Zoom Room 3'],
  ])('converts %j to %j', (location, expected) => {
    expect(parseEvent({ location }).location).toBe(expected);
  });

  it('provides the video link when it has no scheme', () => {
    expect(parseEvent({ location: 'zoom.us/j/123' }).videoLink).toBe('https://zoom.us/j/123');
  });

  it("falls back to the event's URL for the video link", () => {
    expect(parseEvent({ url: ZOOM_LINK }).videoLink).toBe(ZOOM_LINK);
  });
});

describe('participants', () => {
  it('excludes every entry with the address of the current calendar user', () => {
    const attendees = [
      { url: 'mailto:ada@example.com', isCurrentUser: true },
      { email: 'ADA@example.com' },
    ];

    expect(parseAttendees(attendees)).toEqual([]);
  });

  it('excludes currentUserEmail in any letter case', () => {
    expect(parseAttendees([{ email: 'ada@example.com' }], 'Ada@Example.com')).toEqual([]);
  });

  it('merges entries that have the same address', () => {
    const attendees = [{ email: 'Bo@example.com' }, { email: 'bo@example.com', name: "'Bo Lind'" }];

    expect(parseAttendees(attendees)).toEqual([{ email: 'bo@example.com', name: 'Bo Lind' }]);
  });

  it('reads the address from the name when the URL is not mailto', () => {
    const attendees = [{ url: '/principal/1/', name: 'bo@example.com' }];

    expect(parseAttendees(attendees)).toEqual([{ email: 'bo@example.com', name: null }]);
  });
});
