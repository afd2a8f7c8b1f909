import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/use-confirm';
import { useSync } from '@/hooks/use-session';
import { waitForMeetingWrites } from '@/sync/wait-for-meeting-writes';

/** Returns a function that sends the meeting's queued writes and resolves to whether to continue. */
export function useConfirmWritesSaved(meetingId: string): () => Promise<boolean> {
  const { t } = useTranslation('minutes');
  const confirm = useConfirm();
  const sync = useSync();
  return async () => {
    const { unsentCount: count } = await waitForMeetingWrites(sync, meetingId);
    if (count === 0) return true;
    return confirm({
      title: t('unsaved.title', { count }),
      message: t('unsaved.message', { count }),
      confirmLabel: t('unsaved.continue'),
    });
  };
}
