import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'soft' | 'text' | 'danger' | 'dangerSoft' | 'task';

const VARIANT_COLORS: Record<ButtonVariant, { text: ColorName; fill?: ColorName }> = {
  primary: { text: 'onAccent', fill: 'accent' },
  soft: { text: 'accentText', fill: 'accentSoft' },
  text: { text: 'accentText' },
  danger: { text: 'onAccent', fill: 'danger' },
  dangerSoft: { text: 'danger', fill: 'dangerSoft' },
  task: { text: 'onAccent', fill: 'task' },
};

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly size?: 'regular' | 'compact';
  readonly icon?: IconName;
  /** Shows a progress indicator and ignores presses. */
  readonly isLoading?: boolean;
  readonly isDisabled?: boolean;
  /** Disables the button and shows this text below it. */
  readonly disabledReason?: string;
  readonly 'aria-label'?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  'aria-label': ariaLabel,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isUnavailable = isDisabled || Boolean(disabledReason);
  const isCompact = size === 'compact';
  const { text, fill } = VARIANT_COLORS[variant];
  const textColor = isUnavailable ? 'textMuted' : text;

  return (
    <View style={style}>
      <Touchable
        aria-label={ariaLabel ?? label}
        aria-busy={isLoading}
        accessibilityHint={disabledReason}
        disabled={isUnavailable || isLoading}
        onPress={() => onPress()}
        style={[
          styles.button,
          isCompact && styles.compact,
          fill ? { backgroundColor: colors[isUnavailable ? 'divider' : fill] } : styles.unfilled,
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[textColor]} />}
        {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 20} color={textColor} />}
        <AppText
          variant={isCompact ? 'label' : 'body'}
          weight="semibold"
          color={textColor}
          align={icon && !fill ? 'auto' : 'center'}
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
      {disabledReason ? (
        <AppText variant="caption" color="textMuted" align="center" style={styles.reason}>
          {disabledReason}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii, sizes }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: spacing.cardPadding },
  unfilled: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  reason: { marginTop: spacing.xs },
}));
