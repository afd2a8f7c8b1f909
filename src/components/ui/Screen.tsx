import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/hooks/use-theme';

interface ScreenProps {
  readonly children: ReactNode;
  /** A BottomBar; it spans the window's full width. */
  readonly footer?: ReactNode;
  /** Shrinks the screen to the area above the keyboard, for a list with an input. */
  readonly avoidsKeyboard?: boolean;
}

/** The bottom inset is left to the tab bar, BottomBar or useScrollContentStyle. */
export function Screen({ children, footer, avoidsKeyboard = false }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        enabled={avoidsKeyboard}
        // The keyboard covers the bottom inset, which the content has already padded.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.screen}
      >
        <View style={styles.content}>{children}</View>
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
}));
