import { useState, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { useTheme } from '@/hooks/use-theme';

import { Screen } from './Screen';

// Keeps a focused field's lower edge and its error message above the footer.
const FOCUSED_FIELD_MARGIN = 48;

interface FormScreenProps {
  readonly header?: ReactNode;
  readonly children: ReactNode;
  /** A BottomBar; it stays above the keyboard. */
  readonly footer?: ReactNode;
  /** Extra space to keep visible below the focused field, for a submit button among children. */
  readonly inlineSubmitHeight?: number;
}

/** A scrolling screen that spaces its children and keeps the focused field visible. */
export function FormScreen({ header, children, footer, inlineSubmitHeight = 0 }: FormScreenProps) {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const contentStyle = useScrollContentStyle(footer ? 'bar' : 'window');
  const [footerHeight, setFooterHeight] = useState(0);

  const stickyFooter = footer ? (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
    >
      {footer}
    </KeyboardStickyView>
  ) : null;

  return (
    <Screen footer={stickyFooter}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + inlineSubmitHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, { gap: spacing.lg }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
