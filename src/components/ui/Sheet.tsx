import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { BaseModal, type ModalProps } from './BaseModal';
import { IconButton } from './IconButton';
import { ModalScrollView } from './ModalScrollView';

export interface SheetProps extends ModalProps {
  readonly title: string;
  readonly children: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  readonly footer?: ReactNode;
  /** Pass false when children contain their own list, which needs flexGrow: 0 to fit its rows. */
  readonly isScrollable?: boolean;
}

export function Sheet({ title, children, footer, isScrollable = true, ...modalProps }: SheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const contentStyle = [styles.content, Boolean(footer) && styles.aboveFooter];
  return (
    <BaseModal label={title} placement="bottom" {...modalProps}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="heading"
            weight="bold"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton
            icon="close"
            color="textMuted"
            label={t('close')}
            onPress={modalProps.onClose}
          />
        </View>
        {isScrollable ? (
          <ModalScrollView contentContainerStyle={contentStyle}>{children}</ModalScrollView>
        ) : (
          <View style={[contentStyle, styles.shrinking]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </BaseModal>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    marginTop: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.screen,
  },
  title: { flex: 1, marginVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  aboveFooter: { paddingBottom: spacing.xs },
  shrinking: { flexShrink: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
}));
