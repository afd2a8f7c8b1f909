import type { CalendarService } from '@/services/types';

import { buildSampleOccurrences } from './calendar-events';

export const CALENDAR_STATES = ['granted', 'denied', 'empty'] as const;

export function createCalendar(state: (typeof CALENDAR_STATES)[number]): CalendarService {
  let isGranted = state !== 'denied';
  return {
    requestPermission: async () => (isGranted ? 'granted' : 'denied'),

    async listUpcomingEvents() {
      if (!isGranted) throw new Error('listUpcomingEvents requires the calendar permission');
      return state === 'empty' ? [] : buildSampleOccurrences(new Date());
    },

    // Simulates a user who turns the permission on in the system settings.
    async openSettings() {
      isGranted = true;
    },
  };
}
