import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createAccount } from '@/api/accounts';
import { BrandHeading } from '@/components/accounts/BrandHeading';
import { CodeStep } from '@/components/accounts/CodeStep';
import { EmailField } from '@/components/accounts/EmailField';
import { LegalLinks } from '@/components/accounts/LegalLinks';
import { NewPasswordField } from '@/components/accounts/NewPasswordField';
import { SubmitScreen } from '@/components/accounts/SubmitScreen';
import { AppText } from '@/components/ui/AppText';
import { TextField } from '@/components/ui/TextField';
import { useAccountField, validateFields } from '@/hooks/accounts/use-account-field';
import { useEmailCode } from '@/hooks/accounts/use-email-code';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useLanguage } from '@/hooks/use-language';
import { useSessionActions } from '@/hooks/use-session';
import type { StackScreenProps } from '@/navigation/types';
import { validateName, validateNewPassword } from '@/utils/account-fields';

export function SignUpScreen({ route }: StackScreenProps<'SignUp'>) {
  const { t } = useTranslation(['accounts', 'common']);
  const client = useApiClient();
  const language = useLanguage();
  const { signIn } = useSessionActions();
  const flow = useEmailCode('/auth/sign-up-code', route.params?.email);
  const nameField = useAccountField(validateName);
  const passwordField = useAccountField(validateNewPassword);
  useDiscardGuard(!flow.isCodeStep && Boolean(nameField.value || passwordField.value));

  const signUp = useAsyncAction(async (code: string) => {
    const body = {
      email: flow.recipient,
      code,
      name: nameField.value,
      password: passwordField.value,
      timeZone: getCalendars()[0].timeZone ?? undefined,
      language,
    };
    await signIn(await createAccount(client, body));
  }, flow.codeField.showRequestError);

  function submitDetails() {
    void flow.openCodeStep.run([nameField, flow.emailField, passwordField]);
  }

  function submitCode() {
    if (validateFields(flow.codeField)) void signUp.run(flow.codeField.value);
  }

  if (flow.isCodeStep) {
    return (
      <SubmitScreen
        submitLabel={t('signUp.submit')}
        isSubmitting={signUp.isPending}
        onSubmit={submitCode}
      >
        <CodeStep flow={flow} onComplete={signUp.run} />
      </SubmitScreen>
    );
  }

  return (
    <SubmitScreen
      submitLabel={t('common:continue')}
      isSubmitting={flow.openCodeStep.isPending}
      onSubmit={submitDetails}
    >
      <BrandHeading title={t('signUp.title')} message={t('signUp.message')} />
      <TextField
        label={t('signUp.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={flow.emailField.focusInput}
        {...nameField.inputProps}
      />
      <EmailField field={flow.emailField} onSubmitEditing={passwordField.focusInput} />
      <NewPasswordField label={t('password')} field={passwordField} onSubmit={submitDetails} />
      <View style={styles.consent}>
        <AppText variant="caption" color="textMuted" align="center">
          {t('signUp.consent')}
        </AppText>
        <LegalLinks />
      </View>
    </SubmitScreen>
  );
}

const styles = StyleSheet.create({
  consent: { marginTop: 'auto' },
});
