import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { cancelMeeting, deleteMeeting, getMeetingResource, restoreMeeting } from '@/api/meetings';
import type { Schemas } from '@/api/types';
import { useSnapshots } from '@/hooks/sync/use-resource';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useCopyText } from '@/hooks/use-copy-text';
import { useFormatters } from '@/hooks/use-formatters';
import { useToast } from '@/hooks/use-toast';
import { formatMeetingDetails } from '@/utils/meetings/meeting-text';

import { useStoreMeeting } from './use-store-meeting';

/** The actions on a whole meeting, with their confirmations and error toasts. */
export function useMeetingCommands(meeting: Schemas['Meeting']) {
  const { t } = useTranslation(['meetings', 'common']);
  const navigation = useNavigation();
  const formatters = useFormatters();
  const client = useApiClient();
  const { refetch } = useSnapshots();
  const storeMeeting = useStoreMeeting();
  const confirm = useConfirm();
  const showToast = useToast();
  const copyText = useCopyText();
  const { id, title, videoLink } = meeting;

  const cancel = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('cancellation.title', { title }),
      message: t('cancellation.message'),
      confirmLabel: t('menu.cancel'),
      cancelLabel: t('cancellation.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    storeMeeting(await cancelMeeting(client, id));
  });

  const restore = useAsyncAction(async () => storeMeeting(await restoreMeeting(client, id)));

  const remove = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('deletion.title', { title }),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteMeeting(client, id);
    if (navigation.isFocused()) navigation.goBack();
    showToast({ message: t('deletion.done') });
    // The 404 evicts the snapshot.
    await refetch(getMeetingResource(id));
  });

  // The system, unlike the in-app browser, opens the link in the installed video app.
  const joinCall = useAsyncAction(async () => videoLink && Linking.openURL(videoLink));

  return {
    cancel: cancel.run,
    restore: restore.run,
    remove: remove.run,
    copyDetails: () => copyText(formatMeetingDetails(meeting, formatters)),
    joinCall: joinCall.run,
  };
}
