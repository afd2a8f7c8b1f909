import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SubmitScreen } from '@/components/accounts/SubmitScreen';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { useAccountField, validateFields } from '@/hooks/accounts/use-account-field';
import { useUpdateUser } from '@/hooks/accounts/use-update-user';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useCurrentUser } from '@/hooks/use-session';
import type { StackScreenProps } from '@/navigation/types';
import { validateName } from '@/utils/account-fields';

export function ProfileScreen({ navigation }: StackScreenProps<'Profile'>) {
  const { t } = useTranslation(['settings', 'accounts', 'common']);
  const user = useCurrentUser();
  const updateUser = useUpdateUser();
  const offlineReason = useOfflineReason();
  const savedName = user.name ?? '';
  const nameField = useAccountField(validateName, savedName);
  const { allowLeaving } = useDiscardGuard(nameField.value.trim() !== savedName);

  const save = useAsyncAction(async () => {
    if (!validateFields(nameField)) return;
    await updateUser({ name: nameField.value });
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }, nameField.showRequestError);

  return (
    <SubmitScreen
      title={t('profile.title')}
      submitLabel={t('common:save')}
      isSubmitting={save.isPending}
      disabledReason={offlineReason}
      onSubmit={save.run}
    >
      <View style={styles.avatar}>
        <Avatar person={{ email: user.email, name: nameField.value }} size={80} />
      </View>
      <TextField
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => save.run()}
        {...nameField.inputProps}
      />
      <Field label={t('accounts:email')} hint={t('profile.emailHint')}>
        <AppText selectable>{user.email}</AppText>
      </Field>
    </SubmitScreen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center' },
});
