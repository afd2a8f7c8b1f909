import { useCallback, useEffect, useState } from 'react';

import type { Schemas } from '@/api/types';
import { useStoredValue } from '@/hooks/sync/use-stored-value';
import { createItemTimer, getElapsedMinutes, selectTimerItem } from '@/utils/notes/item-timer';

/** The current agenda item and its timer, which survive leaving the screen and a restart. */
export function useItemTimer(meeting: Schemas['Meeting']) {
  const { startsAt, finishedAt } = meeting;
  // Chosen once, so that a note from another participant does not change the current item.
  const [initialTimer] = useState(() => createItemTimer(meeting, Date.now()));
  const [timer, setTimer, getTimer] = useStoredValue(`item-timer:${meeting.id}`, initialTimer);

  useEffect(() => {
    const isRunning =
      getElapsedMinutes(initialTimer, { startsAt, finishedAt }, Date.now()) !== null;
    if (isRunning) setTimer(getTimer());
  }, [initialTimer, startsAt, finishedAt, setTimer, getTimer]);

  const selectItem = useCallback(
    (itemId: string | null) =>
      setTimer(selectTimerItem(getTimer(), { startsAt, finishedAt }, itemId, Date.now())),
    [startsAt, finishedAt, setTimer, getTimer],
  );

  return { timer, selectItem };
}
