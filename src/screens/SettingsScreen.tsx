import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AboutGroup } from '@/components/settings/AboutGroup';
import { AccountCard } from '@/components/settings/AccountCard';
import { PreferencesGroup } from '@/components/settings/PreferencesGroup';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { ExportDataRow } from '@/components/team/ExportDataRow';
import { InvitationCards } from '@/components/team/InvitationCards';
import { OrganizationGroup } from '@/components/team/OrganizationGroup';
import { LargeTitle } from '@/components/ui/LargeTitle';
import { Screen } from '@/components/ui/Screen';
import { SettingRow } from '@/components/ui/SettingRow';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { useTheme } from '@/hooks/use-theme';
import type { TabScreenProps } from '@/navigation/types';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'team', 'common']);
  const { spacing } = useTheme();
  const contentStyle = useScrollContentStyle('bar');
  return (
    <Screen>
      <LargeTitle title={t('common:tabs.settings')} />
      <SyncBanner style={{ marginHorizontal: spacing.screen }} />
      <ScrollView contentContainerStyle={[contentStyle, { gap: spacing.cardGap }]}>
        <InvitationCards />
        <AccountCard />
        <OrganizationGroup />
        <PreferencesGroup />
        <SettingsGroup label={t('account')}>
          <SettingRow
            label={t('changePassword.title')}
            icon="lock"
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ExportDataRow />
          <SettingRow
            label={t('team:deletion.title')}
            icon="delete-outline"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </SettingsGroup>
        <AboutGroup />
        <SettingsGroup>
          <SignOutRow />
        </SettingsGroup>
      </ScrollView>
    </Screen>
  );
}
