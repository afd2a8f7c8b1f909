import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { MIN_PASSWORD_LENGTH } from '@/constants/limits';
import type { AccountField } from '@/hooks/accounts/use-account-field';

interface NewPasswordFieldProps {
  readonly label: string;
  readonly field: AccountField;
  readonly onSubmit: () => void;
}

export function NewPasswordField({ label, field, onSubmit }: NewPasswordFieldProps) {
  const { t } = useTranslation('accounts');
  return (
    <TextField
      isPassword
      label={label}
      hint={t('passwordHint', { limit: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      returnKeyType="go"
      onSubmitEditing={() => onSubmit()}
      {...field.inputProps}
    />
  );
}
