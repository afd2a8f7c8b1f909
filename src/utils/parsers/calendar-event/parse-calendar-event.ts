import type { Schemas } from '@/api/types';
import { MAX_MEETING_TITLE_LENGTH } from '@/constants/limits';
import type { CalendarOccurrence } from '@/services/types';
import type { ParsedAgendaItem } from '@/utils/parsers/agenda/parse-agenda';
import { cleanLine } from '@/utils/parsers/agenda/split-lines';
import { truncateText } from '@/utils/truncate-text';

import { findAgendaItems } from './agenda-section';
import { removeBoilerplate } from './boilerplate';
import { getEventSchedule, type EventSchedule } from './event-schedule';
import { convertNotesToText } from './html-to-text';
import { findVideoLink, unwrapLinks } from './links';
import { getPhysicalLocation } from './location';
import { getParticipants } from './participants';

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
  readonly participants: Schemas['Person'][];
  readonly agendaItems: ParsedAgendaItem[];
}

/** Converts a device calendar event to the values of the meeting form. */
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
