import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { LANGUAGES } from '@/config/i18n';
import { usePreferences } from '@/hooks/use-preferences';

import { DefaultReminderRow } from './DefaultReminderRow';
import { OptionSettingRow } from './OptionSettingRow';
import { TextSizeRow } from './TextSizeRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

export function PreferencesGroup() {
  const { t } = useTranslation('settings');
  const { appearance, language, updatePreferences } = usePreferences((preferences) => preferences);
  return (
    <SettingsGroup label={t('preferences')}>
      <DefaultReminderRow />
      <OptionSettingRow
        label={t('appearance.title')}
        icon="contrast"
        options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
        value={appearance}
        onSelect={(value) => updatePreferences({ appearance: value })}
      />
      <TextSizeRow />
      <OptionSettingRow
        label={t('language.title')}
        icon="translate"
        options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: t(`language.${value}`) }))}
        value={language}
        onSelect={(value) => updatePreferences({ language: value })}
      />
    </SettingsGroup>
  );
}
