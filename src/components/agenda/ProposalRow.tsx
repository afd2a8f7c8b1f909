import { useTranslation } from 'react-i18next';

import { acceptProposal, deleteProposal } from '@/api/agenda';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useStoreMeeting } from '@/hooks/meetings/use-store-meeting';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useToast } from '@/hooks/use-toast';
import { getDisplayName } from '@/utils/person';

interface ProposalRowProps {
  readonly meeting: Schemas['Meeting'];
  readonly proposal: Schemas['AgendaProposal'];
  readonly hasDivider: boolean;
}

export function ProposalRow({ meeting, proposal, hasDivider }: ProposalRowProps) {
  const { t } = useTranslation('agenda');
  const client = useApiClient();
  const storeMeeting = useStoreMeeting();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { isOrganizer, canEdit, canContribute } = meeting;
  const { title, proposer } = proposal;
  const name = getDisplayName(proposer);
  const path = { meetingId: meeting.id, proposalId: proposal.id };

  const accept = useAsyncAction(async () => {
    storeMeeting(await acceptProposal(client, path));
    showToast({ message: t('proposals.accepted') });
  });

  const remove = useAsyncAction(async () => {
    const isConfirmed =
      !isOrganizer ||
      (await confirm({
        title: t('proposals.declineTitle', { title }),
        message: t('proposals.declineMessage', { name }),
        confirmLabel: t('proposals.declineConfirm'),
        isDestructive: true,
      }));
    if (isConfirmed) storeMeeting(await deleteProposal(client, path));
  });

  const isDisabled = !isOnline || accept.isPending || remove.isPending;
  return (
    <Row
      title={title}
      subtitle={isOrganizer ? t('proposals.from', { name }) : t('proposals.waiting')}
      gutter={isOrganizer && <Avatar person={proposer} />}
      hasDivider={hasDivider}
      trailingControl={
        <>
          {canContribute && (
            <IconButton
              icon="close"
              color="textMuted"
              label={t(isOrganizer ? 'proposals.decline' : 'proposals.withdraw', { title })}
              isDisabled={isDisabled}
              onPress={remove.run}
            />
          )}
          {canEdit && (
            <IconButton
              icon="check-circle"
              size={28}
              label={t('proposals.accept', { title })}
              isDisabled={isDisabled}
              onPress={accept.run}
            />
          )}
        </>
      }
    />
  );
}
