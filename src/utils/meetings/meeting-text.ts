import type { Schemas } from '@/api/types';
import type { Formatters } from '@/utils/formatters';

/** "Friday 15 January 2027, 18:30–19:30", or null for an undated meeting. */
export function formatSchedule(
  { startsAt, durationMin }: Schemas['Meeting'],
  { formatLongDate, formatTimeRange }: Formatters,
): string | null {
  return startsAt && `${formatLongDate(startsAt)}, ${formatTimeRange(startsAt, durationMin)}`;
}

/** Returns the meeting as plain text for a message: title, time, location, description and agenda. */
export function formatMeetingDetails(meeting: Schemas['Meeting'], formatters: Formatters): string {
  const { title, location, videoLink, description } = meeting;
  const time = formatSchedule(meeting, formatters);
  const heading = [title, time, location, videoLink].filter(Boolean).join('\n');
  const agenda = meeting.agendaItems.map((item, index) => `${index + 1}. ${item.title}`).join('\n');
  return [heading, description, agenda].filter(Boolean).join('\n\n');
}
