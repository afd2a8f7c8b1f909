import { useTranslation } from 'react-i18next';

import { changePassword } from '@/api/accounts';
import { NewPasswordField } from '@/components/accounts/NewPasswordField';
import { SubmitScreen } from '@/components/accounts/SubmitScreen';
import { AppText } from '@/components/ui/AppText';
import { TextField } from '@/components/ui/TextField';
import { useAccountField, validateFields } from '@/hooks/accounts/use-account-field';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useToast } from '@/hooks/use-toast';
import type { StackScreenProps } from '@/navigation/types';
import { validateCurrentPassword, validateNewPassword } from '@/utils/account-fields';

export function ChangePasswordScreen({ navigation }: StackScreenProps<'ChangePassword'>) {
  const { t } = useTranslation(['settings', 'accounts', 'common']);
  const client = useApiClient();
  const offlineReason = useOfflineReason();
  const showToast = useToast();
  const currentField = useAccountField(validateCurrentPassword);
  const newField = useAccountField(validateNewPassword);
  const { allowLeaving } = useDiscardGuard(newField.value !== '');

  const save = useAsyncAction(async () => {
    if (!validateFields(currentField, newField)) return;
    const body = { currentPassword: currentField.value, newPassword: newField.value };
    await changePassword(client, body);
    showToast({ message: t('accounts:passwordChanged') });
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }, currentField.showRequestError);

  return (
    <SubmitScreen
      title={t('changePassword.title')}
      submitLabel={t('common:save')}
      isSubmitting={save.isPending}
      disabledReason={offlineReason}
      onSubmit={save.run}
    >
      <AppText color="textMuted">{t('changePassword.message')}</AppText>
      <TextField
        isPassword
        autoFocus
        label={t('changePassword.current')}
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={newField.focusInput}
        {...currentField.inputProps}
      />
      <NewPasswordField label={t('accounts:newPassword')} field={newField} onSubmit={save.run} />
    </SubmitScreen>
  );
}
