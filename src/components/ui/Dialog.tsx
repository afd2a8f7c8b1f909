import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { BaseModal, type ModalProps } from './BaseModal';
import { ModalScrollView } from './ModalScrollView';

interface DialogProps extends ModalProps {
  readonly title: string;
  readonly message?: string;
  /** Fields, then buttons. */
  readonly children: ReactNode;
}

export function Dialog({ title, message, children, ...modalProps }: DialogProps) {
  const styles = useStyles();
  return (
    <BaseModal label={title} placement="center" {...modalProps}>
      <View style={styles.dialog}>
        <ModalScrollView contentContainerStyle={styles.content}>
          <View style={styles.texts}>
            <AppText role="heading" variant="heading" weight="bold">
              {title}
            </AppText>
            {message ? <AppText color="textMuted">{message}</AppText> : null}
          </View>
          {children}
        </ModalScrollView>
      </View>
    </BaseModal>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    marginVertical: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: 20 },
  texts: { gap: 6 },
}));
