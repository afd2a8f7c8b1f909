import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { sendAnnouncement, type AnnouncementKind } from '@/api/announcements';
import { getDeliveriesResource } from '@/api/deliveries';
import { getMeetingResource } from '@/api/meetings';
import { useSnapshots } from '@/hooks/sync/use-resource';
import { useApiClient } from '@/hooks/use-api-client';

/** Has the server email every participant, then shows the DeliverySheet of `sheetProps`. */
export function useSendAnnouncement(meetingId: string, kind: AnnouncementKind) {
  const client = useApiClient();
  const { refetch } = useSnapshots();
  // Kept until a request succeeds, so that sending again after a timeout sends no second email.
  const [batchId, setBatchId] = useState(randomUUID);
  const [isVisible, setIsVisible] = useState(false);

  async function send(): Promise<void> {
    await sendAnnouncement(client, meetingId, kind, batchId);
    setBatchId(randomUUID());
    // Otherwise the results of the previous batch would be shown first.
    await refetch(getDeliveriesResource(meetingId, kind));
    setIsVisible(true);
  }

  function closeSheet(): void {
    setIsVisible(false);
    void refetch(getMeetingResource(meetingId));
  }

  return {
    send,
    showSheet: () => setIsVisible(true),
    sheetProps: { meetingId, kind, isVisible, onClose: closeSheet },
  };
}
