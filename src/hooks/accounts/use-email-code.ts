import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { requestCode, type CodeRoute } from '@/api/accounts';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useLanguage } from '@/hooks/use-language';
import { validateCode, validateEmail } from '@/utils/account-fields';
import { normalizeEmailAddress } from '@/utils/email-address';

import { useAccountField, validateFields, type AccountField } from './use-account-field';

export type EmailCodeFlow = ReturnType<typeof useEmailCode>;

/** The two steps that sign-up and password reset share: enter an address, then its emailed code. */
export function useEmailCode(route: CodeRoute, initialEmail?: string) {
  const client = useApiClient();
  const language = useLanguage();
  const emailField = useAccountField(validateEmail, initialEmail);
  const codeField = useAccountField(validateCode);
  const [recipient, setRecipient] = useState('');
  const [isCodeStep, setIsCodeStep] = useState(false);

  function leaveCodeStep(): void {
    setIsCodeStep(false);
  }

  // Every way of going back returns to the first step, which has kept its input.
  usePreventRemove(isCodeStep, leaveCodeStep);

  async function sendCode(email: string): Promise<void> {
    await requestCode(client, route, { email, language });
    setRecipient(email);
    codeField.changeValue('');
  }

  const openCodeStep = useAsyncAction(async (firstStepFields: AccountField[]) => {
    if (!validateFields(...firstStepFields)) return;
    const email = normalizeEmailAddress(emailField.value);
    // A second request would invalidate the code that this address has already received.
    if (email !== recipient) await sendCode(email);
    setIsCodeStep(true);
  }, emailField.showRequestError);

  return {
    emailField,
    codeField,
    recipient,
    isCodeStep,
    openCodeStep,
    leaveCodeStep,
    resendCode: () => sendCode(recipient),
  };
}
