import { useTranslation } from 'react-i18next';

import { fetchAgendaMailDraft, markAgendaSent } from '@/api/announcements';
import { useStoreMeeting } from '@/hooks/meetings/use-store-meeting';
import { useApiClient } from '@/hooks/use-api-client';
import { useConfirm } from '@/hooks/use-confirm';
import { useServices } from '@/hooks/use-stores';
import { useToast } from '@/hooks/use-toast';

/** Returns composeAgenda, which opens the device's mail composer and records a sent agenda. */
export function useComposeAgenda(meetingId: string): () => Promise<void> {
  const { t } = useTranslation('documents');
  const { mailComposer } = useServices();
  const client = useApiClient();
  const storeMeeting = useStoreMeeting();
  const confirm = useConfirm();
  const showToast = useToast();

  function askIfSent(): Promise<boolean> {
    return confirm({
      title: t('sendAgenda.question.title'),
      message: t('sendAgenda.question.message'),
      confirmLabel: t('sendAgenda.question.yes'),
      cancelLabel: t('sendAgenda.question.no'),
    });
  }

  return async () => {
    const outcome = await mailComposer.composeMail(await fetchAgendaMailDraft(client, meetingId));
    const isSent = outcome === 'unknown' ? await askIfSent() : outcome === 'sent';
    if (!isSent) return;
    storeMeeting(await markAgendaSent(client, meetingId));
    showToast({ message: t('sendAgenda.sent') });
  };
}
