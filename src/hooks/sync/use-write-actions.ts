// The results keep their identity and subscribe to nothing, so memoized rows can use them.
import { useMemo } from 'react';

import { useStores } from '@/hooks/use-stores';
import {
  createAttendanceActions,
  createNoteActions,
  createTaskActions,
} from '@/stores/write-actions';

export function useNoteActions(meetingId: string): ReturnType<typeof createNoteActions> {
  const stores = useStores();
  return useMemo(() => createNoteActions(stores, meetingId), [stores, meetingId]);
}

export function useTaskActions(): ReturnType<typeof createTaskActions> {
  const stores = useStores();
  return useMemo(() => createTaskActions(stores), [stores]);
}

export function useAttendanceActions(
  meetingId: string,
): ReturnType<typeof createAttendanceActions> {
  const stores = useStores();
  return useMemo(() => createAttendanceActions(stores, meetingId), [stores, meetingId]);
}
