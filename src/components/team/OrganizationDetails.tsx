import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { OptionSettingRow } from '@/components/settings/OptionSettingRow';
import { AppText } from '@/components/ui/AppText';
import { PromptDialog } from '@/components/ui/PromptDialog';
import { SettingRow } from '@/components/ui/SettingRow';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { LANGUAGES } from '@/config/i18n';
import { MAX_ORGANIZATION_NAME_LENGTH } from '@/constants/limits';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useOrganizationActions } from '@/hooks/team/use-organization';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useLengthValidator } from '@/hooks/use-length-error';

interface OrganizationDetailsProps {
  readonly organization: Schemas['Organization'];
}

/** The organization's name and language, which only an admin can change. */
export function OrganizationDetails({ organization }: OrganizationDetailsProps) {
  const { name, language, canEdit } = organization;
  const { t } = useTranslation(['team', 'settings']);
  const { updateOrganization } = useOrganizationActions();
  const update = useAsyncAction(updateOrganization);
  const offlineReason = useOfflineReason();
  const validateName = useLengthValidator(MAX_ORGANIZATION_NAME_LENGTH);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const languageRowProps = { icon: 'translate', label: t('organization.language') } as const;

  return (
    <>
      <SettingsGroup label={t('organization.title')}>
        <SettingRow
          icon="badge"
          label={t('organization.name')}
          value={name ?? t('organization.noName')}
          description={canEdit ? offlineReason : undefined}
          isDisabled={canEdit && Boolean(offlineReason)}
          onPress={canEdit ? () => setIsDialogVisible(true) : undefined}
        />
        {canEdit ? (
          <OptionSettingRow
            {...languageRowProps}
            value={language}
            options={LANGUAGES.map((value) => ({ value, label: t(`settings:language.${value}`) }))}
            disabledReason={offlineReason}
            onSelect={(value) => update.run({ language: value })}
            header={
              <AppText variant="label" color="textMuted">
                {t('organization.languageMessage')}
              </AppText>
            }
          />
        ) : (
          <SettingRow {...languageRowProps} value={t(`settings:language.${language}`)} />
        )}
      </SettingsGroup>
      <PromptDialog
        isOptional
        isVisible={isDialogVisible}
        title={t('organization.nameTitle')}
        message={t('organization.nameMessage')}
        label={t('organization.name')}
        initialValue={name ?? ''}
        inputProps={{ autoCapitalize: 'words' }}
        validate={validateName}
        onSubmit={(text) => updateOrganization({ name: text })}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
