import { useTranslation } from 'react-i18next';

import { getDeliveriesResource } from '@/api/deliveries';
import { getMinutesResource, sendMinutes } from '@/api/minutes';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { usePreviewedMinutesAction } from '@/hooks/minutes/use-previewed-minutes-action';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useSnapshots } from '@/hooks/sync/use-resource';
import { useApiClient } from '@/hooks/use-api-client';

interface SendMinutesButtonProps {
  readonly meetingId: string;
  readonly minutes: Schemas['Minutes'];
  /** Called when the server has queued the emails. */
  readonly onQueued: () => void;
}

export function SendMinutesButton({ meetingId, minutes, onQueued }: SendMinutesButtonProps) {
  const { t } = useTranslation('minutes');
  const client = useApiClient();
  const snapshots = useSnapshots();
  const offlineReason = useOfflineReason();

  const send = usePreviewedMinutesAction(meetingId, async () => {
    const sentMinutes = await sendMinutes(client, meetingId, minutes.fingerprint);
    // Otherwise the results of the previous sending would be shown first.
    await snapshots.refetch(getDeliveriesResource(meetingId, 'minutes'));
    snapshots.replace(getMinutesResource(meetingId), sentMinutes);
    onQueued();
  });

  function getLabel(): string {
    const count = minutes.unsentRecipientCount;
    const latestVersion = minutes.versions[0];
    if (!latestVersion) return t('send.first', { count });
    if (!latestVersion.sentAt) return t('send.approved');
    return minutes.hasChangedSinceSent ? t('send.updated') : t('send.newRecipients', { count });
  }

  return (
    <Button
      icon="send"
      label={getLabel()}
      isLoading={send.isPending}
      disabledReason={offlineReason}
      onPress={send.run}
    />
  );
}
