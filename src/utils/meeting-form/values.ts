import type { Schemas } from '@/api/types';
import { DEFAULT_MEETING_MINUTES, getDefaultStart } from '@/utils/meetings/meeting-times';
import type { ParticipantEntry } from '@/utils/meetings/participant-entries';
import type { ParsedAgendaItem } from '@/utils/parsers/agenda/parse-agenda';

export interface FollowUpSource {
  readonly kind: 'followUp';
  readonly previous: Schemas['Meeting'];
  readonly repeatsAgenda: boolean;
  readonly approvesMinutes: boolean;
}

export type AgendaSource =
  | { readonly kind: 'blank' }
  | { readonly kind: 'template'; readonly template: Schemas['Template'] }
  | FollowUpSource;

export interface CalendarImport {
  readonly eventRef: string;
  readonly seriesRef: string | null;
  readonly agendaItems: readonly ParsedAgendaItem[];
  readonly addsAgendaItems: boolean;
}

export interface MeetingFormValues {
  readonly organizationId: string;
  readonly title: string;
  readonly startsAt: string | null;
  readonly durationMin: number;
  /** A template or follow-up keeps a start or duration that the user or a calendar event set. */
  readonly isStartChosen: boolean;
  readonly isDurationChosen: boolean;
  readonly location: string;
  readonly videoLink: string;
  readonly project: Schemas['Category'] | null;
  readonly department: Schemas['Category'] | null;
  /** Everyone except the organizer and guests. */
  readonly participants: readonly ParticipantEntry[];
  /** The text in the participant input that has not become a chip yet. */
  readonly participantText: string;
  readonly description: string;
  readonly quorum: string;
  readonly source: AgendaSource;
  readonly calendarImport: CalendarImport | null;
}

export function createBlankValues(organizationId: string, now: Date): MeetingFormValues {
  return {
    organizationId,
    title: '',
    startsAt: getDefaultStart(now),
    durationMin: DEFAULT_MEETING_MINUTES,
    isStartChosen: false,
    isDurationChosen: false,
    location: '',
    videoLink: '',
    project: null,
    department: null,
    participants: [],
    participantText: '',
    description: '',
    quorum: '',
    source: { kind: 'blank' },
    calendarImport: null,
  };
}

export function convertMeetingToValues(meeting: Schemas['Meeting']): MeetingFormValues {
  const { organizationId, title, startsAt, durationMin, project, department } = meeting;
  return {
    organizationId,
    title,
    startsAt,
    durationMin,
    isStartChosen: true,
    isDurationChosen: true,
    location: meeting.location ?? '',
    videoLink: meeting.videoLink ?? '',
    project,
    department,
    participants: meeting.participants.flatMap(({ id, email, name, hasAccount, isOrganizer }) =>
      email && !isOrganizer ? [{ id, email, name, hasAccount }] : [],
    ),
    participantText: '',
    description: meeting.description ?? '',
    quorum: meeting.quorum?.toString() ?? '',
    source: { kind: 'blank' },
    calendarImport: null,
  };
}
