import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import type { EmailCodeFlow } from '@/hooks/accounts/use-email-code';
import { createStyles } from '@/hooks/use-theme';
import { CODE_LENGTH, extractCode } from '@/utils/account-fields';

import { BrandHeading } from './BrandHeading';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeStepProps {
  readonly flow: EmailCodeFlow;
  /** Called when the last digit is typed, pasted or autofilled. */
  readonly onComplete: (code: string) => void;
  /** Further fields, below the code. */
  readonly children?: ReactNode;
}

export function CodeStep({ flow, onComplete, children }: CodeStepProps) {
  const styles = useStyles();
  const { t } = useTranslation('accounts');
  const { codeField } = flow;

  function handleChangeText(text: string) {
    const code = extractCode(text);
    if (code === codeField.value) return;
    codeField.changeValue(code);
    if (code.length === CODE_LENGTH) onComplete(code);
  }

  return (
    <>
      <BrandHeading
        title={t('code.title')}
        message={t('code.message', { email: flow.recipient })}
      />
      <TextField
        autoFocus
        label={t('code.label')}
        hint={t('code.hint')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        style={styles.code}
        {...codeField.inputProps}
        onChangeText={handleChangeText}
      />
      {children}
      <View>
        <ResendCodeButton onResend={flow.resendCode} />
        <Button variant="text" label={t('code.changeEmail')} onPress={flow.leaveCodeStep} />
      </View>
    </>
  );
}

const useStyles = createStyles(({ typography, spacing }) => ({
  code: {
    fontSize: typography.cardTitle.fontSize,
    fontWeight: typography.cardTitle.fontWeight,
    fontVariant: ['tabular-nums'],
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
}));
