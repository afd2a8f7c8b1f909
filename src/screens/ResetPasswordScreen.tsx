import { useTranslation } from 'react-i18next';

import { resetPassword } from '@/api/accounts';
import { BrandHeading } from '@/components/accounts/BrandHeading';
import { CodeStep } from '@/components/accounts/CodeStep';
import { EmailField } from '@/components/accounts/EmailField';
import { NewPasswordField } from '@/components/accounts/NewPasswordField';
import { SubmitScreen } from '@/components/accounts/SubmitScreen';
import { useAccountField, validateFields } from '@/hooks/accounts/use-account-field';
import { useEmailCode } from '@/hooks/accounts/use-email-code';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useSessionActions } from '@/hooks/use-session';
import { useToast } from '@/hooks/use-toast';
import type { StackScreenProps } from '@/navigation/types';
import { validateNewPassword } from '@/utils/account-fields';

export function ResetPasswordScreen({ route }: StackScreenProps<'ResetPassword'>) {
  const { t } = useTranslation('accounts');
  const client = useApiClient();
  const { signIn } = useSessionActions();
  const showToast = useToast();
  const flow = useEmailCode('/auth/reset-code', route.params?.email);
  const passwordField = useAccountField(validateNewPassword);

  const reset = useAsyncAction(async () => {
    if (!validateFields(flow.codeField, passwordField)) return;
    const body = {
      email: flow.recipient,
      code: flow.codeField.value,
      password: passwordField.value,
    };
    await signIn(await resetPassword(client, body));
    showToast({ message: t('passwordChanged') });
  }, flow.codeField.showRequestError);

  function submitEmail() {
    void flow.openCodeStep.run([flow.emailField]);
  }

  if (flow.isCodeStep) {
    return (
      <SubmitScreen
        submitLabel={t('resetPassword.submit')}
        isSubmitting={reset.isPending}
        onSubmit={reset.run}
      >
        <CodeStep flow={flow} onComplete={passwordField.focusInput}>
          <NewPasswordField label={t('newPassword')} field={passwordField} onSubmit={reset.run} />
        </CodeStep>
      </SubmitScreen>
    );
  }

  return (
    <SubmitScreen
      submitLabel={t('resetPassword.sendCode')}
      isSubmitting={flow.openCodeStep.isPending}
      onSubmit={submitEmail}
    >
      <BrandHeading title={t('resetPassword.title')} message={t('resetPassword.message')} />
      <EmailField
        autoFocus
        field={flow.emailField}
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
    </SubmitScreen>
  );
}
