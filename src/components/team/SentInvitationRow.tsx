import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import { useOrganizationActions } from '@/hooks/team/use-organization';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirm } from '@/hooks/use-confirm';

export function SentInvitationRow({ id, email }: Schemas['SentInvitation']) {
  const { t } = useTranslation('team');
  const { revokeInvitation } = useOrganizationActions();
  const confirm = useConfirm();
  const isOnline = useIsOnline();

  const revocation = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('invite.revokeTitle'),
      message: t('invite.revokeMessage', { email }),
      confirmLabel: t('invite.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) await revokeInvitation(id);
  });

  return (
    <Row
      hasDivider
      gutter={<IconTile icon="mail-outline" tone="neutral" />}
      title={email}
      subtitle={t('invite.pending')}
      trailingControl={
        <IconButton
          icon="close"
          color="textMuted"
          label={t('invite.revokeLabel', { email })}
          isDisabled={!isOnline}
          onPress={revocation.run}
        />
      }
    />
  );
}
