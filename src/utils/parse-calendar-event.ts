import { MAX_MEETING_TITLE_LENGTH } from '@/constants/limits';
import type { CalendarOccurrence } from '@/services/types';

import { cleanLine } from './agenda/split-lines';
import { findAgendaItems } from './calendar-event/agenda-section';
import { removeBoilerplate } from './calendar-event/boilerplate';
import { getEventSchedule, type EventSchedule } from './calendar-event/event-schedule';
import { convertNotesToText } from './calendar-event/html-to-text';
import { findVideoLink, unwrapLinks } from './calendar-event/links';
import { getPhysicalLocation } from './calendar-event/location';
import { getParticipants, type EventParticipant } from './calendar-event/participants';
import type { ParsedAgendaItem } from './parse-agenda';
import { truncateText } from './truncate-text';

interface CalendarEventInput extends Pick<CalendarOccurrence, 'platform' | 'event' | 'attendees'> {
  /** The signed-in user's address, which can differ from the calendar account's. */
  readonly currentUserEmail?: string;
}

export interface ParsedCalendarEvent extends EventSchedule {
  /** Empty when the event has no title. */
  readonly title: string;
  readonly location: string | null;
  readonly videoLink: string | null;
  readonly description: string | null;
  readonly participants: EventParticipant[];
  readonly agendaItems: ParsedAgendaItem[];
}

/** Convert a device calendar event to the values of the meeting form. */
export function parseCalendarEvent(input: CalendarEventInput): ParsedCalendarEvent {
  const { platform, event, attendees, currentUserEmail } = input;
  const location = unwrapLinks(event.location ?? '');
  const notes = unwrapLinks(convertNotesToText(event.notes ?? ''));
  const { userText, boilerplate } = removeBoilerplate(notes);
  return {
    title: formatTitle(event.title),
    ...getEventSchedule(event, platform),
    location: getPhysicalLocation(location),
    // The user's text is last because it can mention the link of another meeting. The URL field
    // follows the boilerplate because expo-calendar removes its percent-encoding.
    videoLink: findVideoLink([location, boilerplate, unwrapLinks(event.url ?? ''), userText]),
    description: userText || null,
    participants: getParticipants(attendees, currentUserEmail),
    agendaItems: findAgendaItems(userText),
  };
}

// Android returns no title for an untitled event, although expo-calendar declares a string.
function formatTitle(rawTitle: string | null): string {
  const title = cleanLine((rawTitle ?? '').replace(/\s+/g, ' ')).trim();
  return truncateText(title, MAX_MEETING_TITLE_LENGTH);
}
