import { useTranslation } from 'react-i18next';

import type { InputProps } from '@/components/ui/Input';
import { TextField } from '@/components/ui/TextField';
import type { AccountField } from '@/hooks/accounts/use-account-field';

interface EmailFieldProps extends Omit<InputProps, 'label'> {
  readonly field: AccountField;
}

export function EmailField({ field, ...inputProps }: EmailFieldProps) {
  const { t } = useTranslation('accounts');
  return (
    <TextField
      label={t('email')}
      keyboardType="email-address"
      autoComplete="email"
      // iOS pairs a saved password with the field whose content type is username.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...field.inputProps}
      {...inputProps}
    />
  );
}
