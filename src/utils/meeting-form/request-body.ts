import type { Schemas } from '@/api/types';
import { MAX_AGENDA_ITEMS, MAX_ITEM_TITLE_LENGTH, MAX_PRESENTER_LENGTH } from '@/constants/limits';
import { truncateText } from '@/utils/truncate-text';

import { extractWebLink, parseQuorum } from './validate';
import type { MeetingFormValues } from './values';

function buildFields(values: MeetingFormValues) {
  return {
    title: values.title.trim(),
    startsAt: values.startsAt,
    durationMin: values.durationMin,
    location: values.location.trim() || null,
    videoLink: extractWebLink(values.videoLink),
    description: values.description.trim() || null,
    quorum: parseQuorum(values.quorum),
    projectId: values.project?.id ?? null,
    departmentId: values.department?.id ?? null,
    participants: values.participants.map(({ id, email, name }) => ({ id, email, name })),
  };
}

/** Contains only the changed fields, so that it overwrites no change made on another device. */
export function buildUpdateBody(
  values: MeetingFormValues,
  initialValues: MeetingFormValues,
): Schemas['MeetingUpdate'] {
  const initialFields: Record<string, unknown> = buildFields(initialValues);
  return Object.fromEntries(
    Object.entries(buildFields(values)).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialFields[name]),
    ),
  );
}

export function buildCreateBody(values: MeetingFormValues, id: string): Schemas['MeetingCreate'] {
  const { source, calendarImport } = values;
  return {
    ...buildFields(values),
    id,
    agendaItems: listAgendaItems(values),
    calendarEventRef: calendarImport?.eventRef,
    calendarSeriesRef: calendarImport?.seriesRef,
    ...(source.kind === 'followUp' && {
      previousMeetingId: source.previous.id,
      repeatsAgenda: source.repeatsAgenda,
      approvesMinutes: source.approvesMinutes,
    }),
  };
}

function listAgendaItems({
  source,
  calendarImport,
}: MeetingFormValues): Schemas['AgendaItemCreate'][] {
  const templateItems = source.kind === 'template' ? source.template.items : [];
  const eventItems = calendarImport?.addsAgendaItems ? calendarImport.agendaItems : [];
  return [
    ...templateItems.map(({ title, minutes }) => ({ title, minutes })),
    ...eventItems.map(({ title, presenter, minutes }) => ({
      title: truncateText(title, MAX_ITEM_TITLE_LENGTH),
      presenter: presenter && truncateText(presenter, MAX_PRESENTER_LENGTH),
      minutes: minutes ?? 0,
    })),
  ].slice(0, MAX_AGENDA_ITEMS);
}
