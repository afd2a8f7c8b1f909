import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { approvePreviousMinutes, getApprovalResource, getMinutesResource } from '@/api/minutes';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { usePreviewedMinutesAction } from '@/hooks/minutes/use-previewed-minutes-action';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useSnapshots } from '@/hooks/sync/use-resource';
import { useApiClient } from '@/hooks/use-api-client';
import { useConfirm } from '@/hooks/use-confirm';
import type { StackNavigation } from '@/navigation/types';

interface ApproveMinutesButtonsProps {
  readonly meetingId: string;
  readonly approvingMeetingId: string;
  readonly minutes: Schemas['Minutes'];
}

export function ApproveMinutesButtons({
  meetingId,
  approvingMeetingId,
  minutes,
}: ApproveMinutesButtonsProps) {
  const { t } = useTranslation('minutes');
  const navigation = useNavigation<StackNavigation>();
  const client = useApiClient();
  const snapshots = useSnapshots();
  const confirm = useConfirm();
  const offlineReason = useOfflineReason();

  const approve = usePreviewedMinutesAction(meetingId, async () => {
    const isConfirmed = await confirm({
      title: t('approval.confirmTitle'),
      message: t('approval.confirmMessage', { title: minutes.document.title }),
      confirmLabel: t('approval.confirm'),
    });
    if (!isConfirmed) return;
    const approval = await approvePreviousMinutes(client, approvingMeetingId, minutes.fingerprint);
    snapshots.replace(getApprovalResource(approvingMeetingId), approval);
    await snapshots.refetch(getMinutesResource(meetingId));
  });

  return (
    <ButtonRow>
      <Button
        variant="soft"
        label={t('approval.correct')}
        onPress={() => navigation.push('Meeting', { meetingId, segment: 'notes' })}
      />
      <Button
        label={t('approval.approve')}
        isLoading={approve.isPending}
        disabledReason={offlineReason}
        onPress={approve.run}
      />
    </ButtonRow>
  );
}
