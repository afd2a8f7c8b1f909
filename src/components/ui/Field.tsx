import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useScreenReaderMessage } from '@/hooks/use-screen-reader-message';
import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';

interface FieldProps {
  readonly label?: string;
  readonly hint?: string;
  /** Replaces hint and is announced to screen readers. */
  readonly error?: string | null;
  readonly children: ReactNode;
}

/** The label, hint and error around any form control. */
export function Field({ label, hint, error, children }: FieldProps) {
  const styles = useStyles();
  useScreenReaderMessage(error);
  const message = error || hint;
  return (
    <View style={styles.field}>
      {label ? (
        <AppText variant="label" weight="semibold">
          {label}
        </AppText>
      ) : null}
      {children}
      {message ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(() => ({
  field: { gap: 6 },
}));
