import { getMinutesResource } from '@/api/minutes';
import { useConfirmWritesSaved } from '@/hooks/sync/use-confirm-writes-saved';
import { useSnapshots } from '@/hooks/sync/use-resource';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useErrorToast } from '@/hooks/use-toast';

/**
 * Runs an action on the minutes as previewed, once the meeting's queued writes are saved.
 * A failure reloads the preview, because the server refuses minutes that have changed since.
 */
export function usePreviewedMinutesAction(meetingId: string, action: () => Promise<void>) {
  const confirmWritesSaved = useConfirmWritesSaved(meetingId);
  const snapshots = useSnapshots();
  const showError = useErrorToast();
  return useAsyncAction(
    async () => {
      if (await confirmWritesSaved()) await action();
    },
    (error) => {
      showError(error);
      void snapshots.refetch(getMinutesResource(meetingId));
    },
  );
}
