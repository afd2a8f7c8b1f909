import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { SettingRow } from '@/components/ui/SettingRow';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useOrganizationActions } from '@/hooks/team/use-organization';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useCurrentUser } from '@/hooks/use-session';
import { useToast } from '@/hooks/use-toast';
import { getDisplayName } from '@/utils/person';

import { PersonSheet } from './PersonSheet';

interface LeaveOrganizationRowProps {
  readonly organization: Schemas['Organization'];
}

export function LeaveOrganizationRow({ organization }: LeaveOrganizationRowProps) {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { leaveOrganization } = useOrganizationActions();
  const confirm = useConfirm();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const leave = useAsyncAction(async (successor?: Schemas['Member']) => {
    const succession = successor && t('leave.successor', { name: getDisplayName(successor) });
    const isConfirmed = await confirm({
      title: t('leave.confirmTitle'),
      message: [succession, t('leave.message')].filter(Boolean).join(' '),
      confirmLabel: t('leave.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await leaveOrganization(successor?.id);
    showToast({ message: t('leave.done') });
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <>
      <SettingRow
        isDestructive
        label={t('leave.title')}
        description={offlineReason}
        isDisabled={Boolean(offlineReason)}
        onPress={organization.needsSuccessor ? () => setIsSheetVisible(true) : leave.run}
      />
      <PersonSheet
        isVisible={isSheetVisible}
        title={t('successor.title')}
        message={t('successor.message')}
        people={organization.members.filter(({ id }) => id !== user.id)}
        onSelect={leave.run}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
