import { useTranslation } from 'react-i18next';

import { LargeTitle } from '@/components/ui/LargeTitle';
import { Screen } from '@/components/ui/Screen';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <LargeTitle title={t('tabs.settings')} />
    </Screen>
  );
}
