import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_FONT_MULTIPLIER, type ColorName } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

interface ToolbarButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly 'aria-label'?: string;
  readonly color?: ColorName;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

/** An icon above a short label. */
export function ToolbarButton({
  icon,
  label,
  'aria-label': ariaLabel = label,
  color = 'accentText',
  isDisabled,
  onPress,
}: ToolbarButtonProps) {
  const styles = useStyles();
  const contentColor = isDisabled ? 'textMuted' : color;
  return (
    <Touchable
      aria-label={ariaLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} color={contentColor} />
      <AppText
        variant="badge"
        weight="medium"
        color={contentColor}
        maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.row,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
}));
