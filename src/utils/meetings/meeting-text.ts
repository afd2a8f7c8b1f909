import type { Schemas } from '@/api/types';
import type { Formatters } from '@/utils/formatters';

/** Returns the meeting as plain text for a message: title, time, place, description and agenda. */
export function formatMeetingDetails(meeting: Schemas['Meeting'], formatters: Formatters): string {
  const { title, startsAt, durationMin, location, videoLink, description } = meeting;
  const time =
    startsAt &&
    `${formatters.formatLongDate(startsAt)}, ${formatters.formatTimeRange(startsAt, durationMin)}`;
  const heading = [title, time, location, videoLink].filter(Boolean).join('\n');
  const agenda = meeting.agendaItems.map((item, index) => `${index + 1}. ${item.title}`).join('\n');
  return [heading, description, agenda].filter(Boolean).join('\n\n');
}
