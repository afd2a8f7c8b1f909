import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useOrganizationActions } from '@/hooks/team/use-organization';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useCurrentUser } from '@/hooks/use-session';
import { getDisplayName } from '@/utils/person';

interface MemberRowProps {
  readonly member: Schemas['Member'];
  readonly organization: Schemas['Organization'];
  readonly hasDivider: boolean;
}

export function MemberRow({ member, organization, hasDivider }: MemberRowProps) {
  const { t } = useTranslation(['team', 'common']);
  const { changeRole, removeMember } = useOrganizationActions();
  const confirm = useConfirm();
  const disabledReason = useOfflineReason();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const name = getDisplayName(member);
  const isSelf = useCurrentUser().id === member.id;
  const isOnlyAdmin = isSelf && (organization.needsSuccessor || !organization.canLeave);
  const hasMenu = organization.canEdit && !isOnlyAdmin;
  const otherRole = member.role === 'admin' ? 'member' : 'admin';

  const roleChange = useAsyncAction(async () => {
    const confirmation = {
      title: t('members.stepDownTitle'),
      message: t('members.stepDownMessage'),
      confirmLabel: t('members.make.member'),
    };
    if (!isSelf || (await confirm(confirmation))) await changeRole(member.id, otherRole);
  });

  const removal = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('members.removeTitle', { name }),
      message: t('members.removeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removeMember(member.id);
  });

  return (
    <>
      <Row
        hasDivider={hasDivider}
        gutter={<Avatar person={member} size={40} />}
        title={isSelf ? t('members.you', { name }) : name}
        subtitle={member.name ? member.email : undefined}
        accessory={member.role === 'admin' && <Badge label={t('roles.admin')} />}
        trailingControl={
          hasMenu && (
            <IconButton
              icon="more-horiz"
              color="textMuted"
              label={t('members.actions', { name })}
              onPress={() => setIsMenuVisible(true)}
            />
          )
        }
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={name}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          {
            icon: otherRole === 'admin' ? 'admin-panel-settings' : 'person',
            label: t(`members.make.${otherRole}`),
            description: t(`members.rights.${otherRole}`),
            disabledReason,
            onPress: roleChange.run,
          },
          !isSelf && {
            icon: 'person-remove',
            label: t('members.remove'),
            isDestructive: true,
            disabledReason,
            onPress: removal.run,
          },
        ]}
      />
    </>
  );
}
