import { useTranslation } from 'react-i18next';

import { getMeetingResource } from '@/api/meetings';
import { setPreviousMinutesShared } from '@/api/minutes';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useSnapshots } from '@/hooks/sync/use-resource';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirm } from '@/hooks/use-confirm';

interface ShareMinutesButtonProps {
  /** The follow-up whose participants gain or lose access to the previous minutes. */
  readonly meeting: Schemas['Meeting'];
  readonly isShared: boolean;
}

export function ShareMinutesButton({ meeting, isShared }: ShareMinutesButtonProps) {
  const { t } = useTranslation('minutes');
  const client = useApiClient();
  const snapshots = useSnapshots();
  const confirm = useConfirm();
  const offlineReason = useOfflineReason();

  function confirmSharing(): Promise<boolean> {
    return confirm({
      title: t('approval.shareTitle'),
      message: t('approval.shareMessage', { title: meeting.title }),
      confirmLabel: t('approval.shareConfirm'),
    });
  }

  const toggle = useAsyncAction(async () => {
    if (!isShared && !(await confirmSharing())) return;
    await setPreviousMinutesShared(client, meeting.id, !isShared);
    await snapshots.refetch(getMeetingResource(meeting.id));
  });

  return (
    <Button
      variant="text"
      size="compact"
      label={t(isShared ? 'approval.stopSharing' : 'approval.share')}
      isLoading={toggle.isPending}
      disabledReason={offlineReason}
      onPress={toggle.run}
    />
  );
}
