/** Fills the meeting form from a template, a previous meeting or a calendar event. */

import type { Schemas } from '@/api/types';
import { MAX_MEETING_MINUTES, MIN_MEETING_MINUTES } from '@/constants/limits';
import { sumMinutes } from '@/utils/agenda/agenda-schedule';
import type { CalendarEvent } from '@/utils/meetings/calendar-imports';
import { suggestFollowUpStart } from '@/utils/meetings/meeting-times';
import { mergeEntries, type EntryContext } from '@/utils/meetings/participant-entries';

import { convertMeetingToValues, type MeetingFormValues } from './values';

const WORD = /\p{L}+/gu;

export interface PrefillContext extends EntryContext {
  readonly now: Date;
  readonly locale: string;
}

export function applyTemplate(
  values: MeetingFormValues,
  template: Schemas['Template'],
): MeetingFormValues {
  const { source, title } = values;
  const isTitleSuggested = source.kind === 'template' && title === source.template.name;
  const totalMinutes = sumMinutes(template.items);
  const setsDuration = !values.isDurationChosen && totalMinutes >= MIN_MEETING_MINUTES;
  return {
    ...values,
    title: !title || isTitleSuggested ? template.name : title,
    durationMin: setsDuration ? Math.min(totalMinutes, MAX_MEETING_MINUTES) : values.durationMin,
    source: { kind: 'template', template },
  };
}

/** Takes from `previous` whatever the user has not entered, and adds its participants. */
export function applyFollowUp(
  currentValues: MeetingFormValues,
  previous: Schemas['Meeting'],
  context: PrefillContext,
): MeetingFormValues {
  const values = removeFollowUp(currentValues, context.locale);
  const inherited = convertMeetingToValues(previous);
  const suggestedStart = suggestFollowUpStart(previous, context.now) ?? values.startsAt;
  const startsAt = values.isStartChosen ? values.startsAt : suggestedStart;
  const keepsCategories = values.organizationId === previous.organizationId;
  const people = inherited.participants.map((entry) => ({ ...entry, id: undefined }));
  return {
    ...values,
    organizationId: previous.organizationId,
    title: values.title || suggestFollowUpTitle(previous, startsAt, context.locale),
    startsAt,
    durationMin: values.isDurationChosen ? values.durationMin : previous.durationMin,
    location: values.location || inherited.location,
    videoLink: values.videoLink || inherited.videoLink,
    project: (keepsCategories && values.project) || previous.project,
    department: (keepsCategories && values.department) || previous.department,
    quorum: values.quorum || inherited.quorum,
    participants: mergeEntries(values.participants, people, context),
    source: {
      kind: 'followUp',
      previous,
      repeatsAgenda: false,
      approvesMinutes: previous.agendaItems.some(({ kind }) => kind === 'approveMinutes'),
    },
  };
}

/** Clears what an earlier choice of previous meeting filled in, so that its people are not invited. */
function removeFollowUp(values: MeetingFormValues, locale: string): MeetingFormValues {
  if (values.source.kind !== 'followUp' || values.calendarImport) return values;
  const { previous } = values.source;
  const inherited = convertMeetingToValues(previous);
  const inheritedEmails = new Set(inherited.participants.map(({ email }) => email));
  const clearText = (name: 'location' | 'videoLink' | 'quorum') =>
    values[name] === inherited[name] ? '' : values[name];
  const clearCategory = (name: 'project' | 'department') =>
    values[name]?.id === inherited[name]?.id ? null : values[name];
  return {
    ...values,
    title:
      values.title === suggestFollowUpTitle(previous, values.startsAt, locale) ? '' : values.title,
    location: clearText('location'),
    videoLink: clearText('videoLink'),
    quorum: clearText('quorum'),
    project: clearCategory('project'),
    department: clearCategory('department'),
    participants: values.participants.filter(({ email }) => !inheritedEmails.has(email)),
  };
}

/** Sets the start. A follow-up's title follows the month until the user edits it. */
export function applyStart(
  values: MeetingFormValues,
  startsAt: string | null,
  locale: string,
): MeetingFormValues {
  const { source, title } = values;
  const isTitleSuggested =
    source.kind === 'followUp' &&
    title === suggestFollowUpTitle(source.previous, values.startsAt, locale);
  return {
    ...values,
    startsAt,
    isStartChosen: true,
    title: isTitleSuggested ? suggestFollowUpTitle(source.previous, startsAt, locale) : title,
  };
}

/** "January board meeting" becomes "February board meeting". */
function suggestFollowUpTitle(
  previous: Schemas['Meeting'],
  startsAt: string | null,
  locale: string,
): string {
  if (!previous.startsAt || !startsAt) return previous.title;
  const monthFormat = new Intl.DateTimeFormat(locale, { month: 'long' });
  const oldMonth = monthFormat.format(new Date(previous.startsAt)).toLowerCase();
  const newMonth = monthFormat.format(new Date(startsAt)).toLowerCase();
  return previous.title.replace(WORD, (word) => {
    if (word.toLowerCase() !== oldMonth) return word;
    return word === oldMonth ? newMonth : newMonth.charAt(0).toUpperCase() + newMonth.slice(1);
  });
}

/** The event's details replace those in the form; a detail that it lacks is kept. */
export function applyCalendarEvent(
  values: MeetingFormValues,
  event: CalendarEvent,
  context: EntryContext,
): MeetingFormValues {
  return {
    ...values,
    title: event.title || values.title,
    startsAt: event.startsAt,
    durationMin: event.durationMin,
    isStartChosen: true,
    isDurationChosen: true,
    location: event.location ?? values.location,
    videoLink: event.videoLink ?? values.videoLink,
    description: event.description ?? values.description,
    participants: mergeEntries(values.participants, event.participants, context),
    calendarImport: {
      eventRef: event.id,
      seriesRef: event.seriesId,
      agendaItems: event.agendaItems,
      addsAgendaItems: true,
    },
  };
}
