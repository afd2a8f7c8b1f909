import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectOrganization } from '@/api/organizations';
import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SettingRow } from '@/components/ui/SettingRow';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCurrentUser, useSessionActions } from '@/hooks/use-session';
import { useToast } from '@/hooks/use-toast';
import { joinDetails } from '@/utils/formatters';

interface SwitchOrganizationRowProps {
  readonly memberships: readonly Schemas['Membership'][];
}

export function SwitchOrganizationRow({ memberships }: SwitchOrganizationRowProps) {
  const { t } = useTranslation('team');
  const client = useApiClient();
  const currentId = useCurrentUser().organization.id;
  const { setUser } = useSessionActions();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const selection = useAsyncAction(async (organizationId: string) => {
    const user = await selectOrganization(client, organizationId);
    setUser(user);
    const name = user.organization.name ?? t('organization.unnamed');
    showToast({ message: t('switch.done', { name }) });
  });

  return (
    <>
      <SettingRow
        icon="swap-horiz"
        label={t('switch.title')}
        description={offlineReason}
        isDisabled={Boolean(offlineReason)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('switch.title')}
        value={currentId}
        onSelect={selection.run}
        onClose={() => setIsSheetVisible(false)}
        header={
          <AppText variant="label" color="textMuted">
            {t('switch.message')}
          </AppText>
        }
        options={memberships.map(({ id, name, role, memberCount }) => ({
          value: id,
          label: name ?? t('organization.unnamed'),
          description: joinDetails([
            t(`roles.${role}`),
            t('members.count', { count: memberCount }),
          ]),
        }))}
      />
    </>
  );
}
