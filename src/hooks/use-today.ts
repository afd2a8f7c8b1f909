import { getToday, type CalendarDate } from '@/utils/calendar-date';

import { useConnectivity } from './use-connectivity';

/** The device's date. It is read again after every response and on return to the foreground. */
export function useToday(): CalendarDate {
  return useConnectivity(getToday);
}
