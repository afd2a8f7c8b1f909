import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createSession } from '@/api/accounts';
import { BrandHeading } from '@/components/accounts/BrandHeading';
import { EmailField } from '@/components/accounts/EmailField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useAccountField, validateFields } from '@/hooks/accounts/use-account-field';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useSession, useSessionActions } from '@/hooks/use-session';
import { createStyles, useTheme } from '@/hooks/use-theme';
import type { StackScreenProps } from '@/navigation/types';
import { validateCurrentPassword, validateEmail } from '@/utils/account-fields';
import { normalizeEmailAddress } from '@/utils/email-address';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>) {
  const styles = useStyles();
  const { t } = useTranslation('accounts');
  const { sizes, spacing } = useTheme();
  const client = useApiClient();
  const sessionActions = useSessionActions();
  const expiredEmail = useSession((session) => session.expiredEmail);
  const emailField = useAccountField(validateEmail, expiredEmail ?? '');
  const passwordField = useAccountField(validateCurrentPassword);
  const email = normalizeEmailAddress(emailField.value);

  const signIn = useAsyncAction(async () => {
    if (!validateFields(emailField, passwordField)) return;
    const body = { email, password: passwordField.value };
    await sessionActions.signIn(await createSession(client, body));
  }, passwordField.showRequestError);

  return (
    <FormScreen inlineSubmitHeight={sizes.button + spacing.xl}>
      <View style={styles.heading}>
        <BrandHeading hasLogo title="Minutebook" message={t('signIn.tagline')} />
      </View>
      {expiredEmail ? <Banner tone="task" icon="lock-clock" message={t('signIn.expired')} /> : null}
      <EmailField field={emailField} onSubmitEditing={passwordField.focusInput} />
      <TextField
        isPassword
        label={t('password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => signIn.run()}
        {...passwordField.inputProps}
      />
      <View style={styles.actions}>
        <Button label={t('signIn.submit')} isLoading={signIn.isPending} onPress={signIn.run} />
        <Button
          variant="text"
          label={t('signIn.forgotPassword')}
          onPress={() => navigation.navigate('ResetPassword', { email })}
        />
      </View>
      <Button
        variant="soft"
        label={t('signUp.title')}
        onPress={() => navigation.navigate('SignUp', { email })}
      />
    </FormScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { marginTop: 2 * spacing.xl, marginBottom: spacing.xl },
  actions: { flexGrow: 1, gap: spacing.md, marginTop: spacing.sm },
}));
