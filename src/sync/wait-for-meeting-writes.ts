import { getMeetingResource } from '@/api/meetings';

import type { Sync } from './create-sync';
import { getDisplayedData } from './displayed-data';

/** Flushes the queue, then counts the remaining writes to the meeting and to its tasks. */
export async function waitForMeetingWrites(
  sync: Sync,
  meetingId: string,
): Promise<{ unsentCount: number }> {
  await sync.queue.flush();
  const meeting = getDisplayedData(sync, getMeetingResource(meetingId));
  const unsentEntries = sync.queue.store.getState().entries.filter(({ mutation }) => {
    if (mutation.meetingId) return mutation.meetingId === meetingId;
    const task = mutation.task?.record;
    return task?.meeting?.id === meetingId || meeting?.tasks.some(({ id }) => id === task?.id);
  });
  return { unsentCount: unsentEntries.length };
}
