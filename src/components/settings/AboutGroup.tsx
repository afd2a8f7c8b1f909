import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { SettingRow } from '@/components/ui/SettingRow';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { useLegalPage } from '@/hooks/accounts/use-legal-page';

export function AboutGroup() {
  const { t } = useTranslation(['settings', 'accounts']);
  const openLegalPage = useLegalPage();
  return (
    <SettingsGroup label={t('about')}>
      <SettingRow
        label={t('accounts:terms')}
        icon="article"
        onPress={() => openLegalPage('terms')}
      />
      <SettingRow
        label={t('accounts:privacy')}
        icon="privacy-tip"
        onPress={() => openLegalPage('privacy')}
      />
      <SettingRow label={t('version')} icon="info" value={Constants.expoConfig?.version} />
    </SettingsGroup>
  );
}
