import { getMeetingListResource, getMeetingResource } from '@/api/meetings';
import { addCalendarDays, getToday, toCalendarDate } from '@/utils/calendar-date';

import type { Sync } from './create-sync';
import { getDisplayedData } from './displayed-data';
import { prefetchPreviousMinutes } from './prefetch-previous-minutes';

const PREFETCH_DAY_COUNT = 7;

/** Caches everything that the meeting needs offline. */
async function prefetchMeeting(sync: Sync, meetingId: string): Promise<void> {
  await sync.loader.load(getMeetingResource(meetingId));
  await prefetchPreviousMinutes(sync, meetingId);
}

/** Caches the meetings of today and the next seven days, so that they open offline. */
export async function prefetchMeetings(sync: Sync): Promise<void> {
  const today = getToday();
  const lastDate = addCalendarDays(today, PREFETCH_DAY_COUNT);
  const listResource = getMeetingListResource('upcoming', today);
  await sync.loader.load(listResource);
  if (sync.loader.errors.getState()[listResource.key]) return;

  const meetings = (getDisplayedData(sync, listResource)?.items ?? []).filter(
    ({ startsAt }) => startsAt === null || toCalendarDate(new Date(startsAt)) <= lastDate,
  );
  // One at a time, so that prefetching does not delay the screen's own requests.
  for (const { id } of meetings) {
    await prefetchMeeting(sync, id);
  }
}
