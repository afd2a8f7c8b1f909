import { getMeetingResource } from '@/api/meetings';
import { getApprovalResource, getMinutesResource, getMinutesVersionResource } from '@/api/minutes';

import type { Sync } from './create-sync';
import { getDisplayedData } from './displayed-data';

/** Caches the minutes that a cached meeting is to approve, so that they can be read offline. */
export async function prefetchPreviousMinutes(sync: Sync, meetingId: string): Promise<void> {
  const meeting = getDisplayedData(sync, getMeetingResource(meetingId));
  const item = meeting?.agendaItems.find(({ kind }) => kind === 'approveMinutes');
  if (!item) return;

  if (item.minutesVersionId) {
    await sync.loader.load(getMinutesVersionResource(item.minutesVersionId));
  }
  const approvalResource = getApprovalResource(meetingId);
  await sync.loader.load(approvalResource);
  const managedMeetingId = getDisplayedData(sync, approvalResource)?.managedMeetingId;
  if (managedMeetingId) await sync.loader.load(getMinutesResource(managedMeetingId));
}
