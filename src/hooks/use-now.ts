import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getToday, type CalendarDate } from '@/utils/calendar-date';

/** Re-evaluates readClock at each multiple of intervalMs and on return to the foreground. */
function useClockValue<Value>(readClock: () => Value, intervalMs: number): Value {
  const [value, setValue] = useState(readClock);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleUpdate(): void {
      timer = setTimeout(
        () => {
          setValue(readClock());
          scheduleUpdate();
        },
        intervalMs - (Date.now() % intervalMs),
      );
    }
    scheduleUpdate();
    const subscription = AppState.addEventListener('change', () => setValue(readClock()));
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [readClock, intervalMs]);

  return value;
}

function getNow(): Date {
  return new Date();
}

export function useNow(intervalMs = millisecondsInMinute): Date {
  return useClockValue(getNow, intervalMs);
}

/** The device's date. The component renders again only when it changes. */
export function useToday(): CalendarDate {
  return useClockValue(getToday, millisecondsInMinute);
}
