import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from './Field';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface TextFieldProps extends Omit<InputProps, 'isInvalid' | 'isInline' | 'secureTextEntry'> {
  readonly hint?: string;
  readonly error?: string | null;
  /** Masks the text and adds a button that reveals it. */
  readonly isPassword?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  isPassword,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  const passwordProps: Partial<InputProps> = {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={isRevealed ? 'visibility-off' : 'visibility'}
        label={t(isRevealed ? 'hidePassword' : 'showPassword')}
        color="textMuted"
        size={22}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };

  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        label={label}
        accessibilityHint={error || hint}
        isInvalid={Boolean(error)}
        style={[inputProps.multiline && styles.multiline, style]}
        {...(isPassword && passwordProps)}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, maxHeight: 220 },
});
