import { useTranslation } from 'react-i18next';

import { handOverMeeting } from '@/api/meetings';
import type { Schemas } from '@/api/types';
import type { ModalProps } from '@/components/ui/BaseModal';
import { useStoreMeeting } from '@/hooks/meetings/use-store-meeting';
import { useConfirmWritesSaved } from '@/hooks/sync/use-confirm-writes-saved';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useToast } from '@/hooks/use-toast';
import { getDisplayName } from '@/utils/person';
import { listHandOverCandidates } from '@/utils/team/successors';

import { PersonSheet } from './PersonSheet';

interface HandOverSheetProps extends ModalProps {
  readonly meeting: Schemas['Meeting'];
}

/** Makes another participant with an account the organizer, after a confirmation. */
export function HandOverSheet({ meeting, ...modalProps }: HandOverSheetProps) {
  const { t } = useTranslation('team');
  const client = useApiClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const storeMeeting = useStoreMeeting();
  const confirmWritesSaved = useConfirmWritesSaved(meeting.id);
  const candidates = listHandOverCandidates(meeting);

  const handOver = useAsyncAction(async (successor: (typeof candidates)[number]) => {
    const name = getDisplayName(successor);
    const isConfirmed = await confirm({
      title: t('handOver.confirmTitle', { name }),
      message: t('handOver.confirmMessage', { title: meeting.title }),
      confirmLabel: t('handOver.confirm'),
    });
    // Queued attendance and edits of other people's notes need the organizer's permission.
    if (!isConfirmed || !(await confirmWritesSaved())) return;
    storeMeeting(await handOverMeeting(client, meeting.id, successor.id));
    showToast({ message: t('handOver.done', { name }) });
  });

  return (
    <PersonSheet
      {...modalProps}
      title={t('handOver.title')}
      message={t(candidates.length > 0 ? 'handOver.message' : 'handOver.empty')}
      people={candidates}
      onSelect={handOver.run}
    />
  );
}
