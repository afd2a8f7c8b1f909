import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { ApiError } from '@/api/api-error';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useErrorToast } from '@/hooks/use-toast';
import type { FieldValidator } from '@/utils/account-fields';

export type AccountField = ReturnType<typeof useAccountField>;

/** The state of one input of an account form. Spread `inputProps` on its TextField. */
export function useAccountField(validate: FieldValidator, initialValue = '') {
  const { t } = useTranslation('accounts');
  const getErrorMessage = useErrorMessage();
  const showErrorToast = useErrorToast();
  const ref = useRef<TextInput>(null);
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState<string | null>(null);

  function changeValue(nextValue: string): void {
    setValue(nextValue);
    setError(null);
  }

  function checkValidity(): boolean {
    const fieldError = validate(value);
    setError(fieldError && t(`fieldErrors.${fieldError.reason}`, { limit: fieldError.limit }));
    return fieldError === null;
  }

  function focusInput(): void {
    ref.current?.focus();
  }

  /** Shows the server's refusal (4xx) beside this field, and any other failure as a toast. */
  function showRequestError(requestError: unknown): void {
    const status = requestError instanceof ApiError ? requestError.status : null;
    if (status !== null && status < 500) setError(getErrorMessage(requestError));
    else showErrorToast(requestError);
  }

  return {
    value,
    changeValue,
    checkValidity,
    focusInput,
    showRequestError,
    inputProps: { ref, value, error, onChangeText: changeValue },
  };
}

/** Shows the error of every invalid field, focuses the first, and returns whether all are valid. */
export function validateFields(...fields: AccountField[]): boolean {
  const invalidFields = fields.filter((field) => !field.checkValidity());
  invalidFields[0]?.focusInput();
  return invalidFields.length === 0;
}
