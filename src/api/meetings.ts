import { toLocalDate, type CalendarDate } from '@/utils/calendar-date';

import { createResource } from './resource';
import type { Schemas } from './types';

export function getMeetingResource(meetingId: string) {
  return createResource('/meetings/{meetingId}', { path: { meetingId } });
}

export function getMeetingListResource(scope: Schemas['MeetingScope'], today: CalendarDate) {
  const dayStart = toLocalDate(today).toISOString();
  return createResource('/meetings', { query: { scope, dayStart } });
}
