import { useEffect } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { TONES } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';
import type { ToastMessage } from '@/stores/overlay-store';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const KIND_APPEARANCES = {
  success: { icon: 'check-circle', tone: TONES.success },
  error: { icon: 'error', tone: TONES.danger },
  info: { icon: 'info', tone: TONES.accent },
} as const;
const SHORT_VISIBILITY_MS = 3000;
const LONG_VISIBILITY_MS = 6000;
// Clears the tab bar and FloatingButton.
const BOTTOM_OFFSET = 136;

interface ToastPresenterProps {
  readonly toast: ToastMessage;
  readonly onHide: () => void;
}

/** A brief toast overlays the header bar and passes taps on to it; any other stays clear of it. */
function isBriefToast({ kind, action }: ToastMessage): boolean {
  return !action && kind !== 'error';
}

function ToastCard({ toast, onHide }: ToastPresenterProps) {
  const { message, kind = 'success', action } = toast;
  const styles = useStyles();
  const { colors, spacing, sizes } = useTheme();
  const { icon, tone } = KIND_APPEARANCES[kind];
  const colorStyle = { backgroundColor: colors[tone.fill], borderColor: colors[tone.text] };
  const maxWidth =
    Math.min(useWindowDimensions().width, sizes.maxContentWidth) - 2 * spacing.screen;

  function handleActionPress() {
    onHide();
    action?.onPress();
  }

  return (
    <View
      pointerEvents={isBriefToast(toast) ? 'none' : 'auto'}
      style={[styles.card, colorStyle, { maxWidth }]}
    >
      <Icon name={icon} color={tone.text} />
      <AppText
        role={kind === 'error' ? 'alert' : 'status'}
        variant="label"
        weight="medium"
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Button variant="text" size="compact" label={action.label} onPress={handleActionPress} />
      )}
    </View>
  );
}

export function ToastPresenter({ toast, onHide }: ToastPresenterProps) {
  const insets = useSafeAreaInsets();
  const { spacing, sizes, motionDurationMs } = useTheme();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    Toast.show({
      type: 'message',
      // An action belongs within thumb reach, unless the keyboard would cover it there.
      position: toast.action && !KeyboardController.isVisible() ? 'bottom' : 'top',
      visibilityTime: isBriefToast(toast) ? SHORT_VISIBILITY_MS : LONG_VISIBILITY_MS,
      onHide,
    });
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast, onHide]);

  return (
    <Toast
      config={{ message: () => <ToastCard toast={toast} onHide={onHide} /> }}
      type="message"
      topOffset={insets.top + spacing.xs + (isBriefToast(toast) ? 0 : sizes.headerBar)}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : motionDurationMs }}
    />
  );
}

const useStyles = createStyles(({ spacing, radii, sizes, shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.row,
    paddingHorizontal: spacing.cardPadding,
    borderWidth: 1,
    borderRadius: radii.group,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1, minWidth: 0, paddingVertical: spacing.md },
}));
