import { parseCalendarEvent } from '@/utils/parsers/calendar-event/parse-calendar-event';
import { buildSampleOccurrences } from '@dev/stand-ins/calendar-events';

it.each([
  ['Finance review', 'https://teams.microsoft.com/', 3],
  ['Volunteer check-in', 'https://meet.google.com/', 2],
  ['Grant application call', 'https://us02web.zoom.us/', 0],
])('imports the sample event "%s" with its link and agenda', (title, linkOrigin, itemCount) => {
  const occurrence = buildSampleOccurrences(new Date()).find(({ event }) => event.title === title);

  const { videoLink, agendaItems } = parseCalendarEvent(occurrence);

  expect(videoLink).toContain(linkOrigin);
  expect(agendaItems).toHaveLength(itemCount);
});
