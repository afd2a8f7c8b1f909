import { MAX_FONT_MULTIPLIER } from '@/constants/theme';
import { useScaledWindow } from '@/hooks/use-scaled-window';
import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// In a narrower scaled window the label would cover a whole row of the list.
const MIN_WIDTH_FOR_LABEL = 290;

interface FloatingButtonProps {
  readonly label: string;
  readonly onPress: () => void;
}

/** A tab's create action. The list under it needs sizes.floatingButtonClearance of padding. */
export function FloatingButton({ label, onPress }: FloatingButtonProps) {
  const styles = useStyles();
  const { width } = useScaledWindow();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name="add" size={24} color="onAccent" />
      {width >= MIN_WIDTH_FOR_LABEL && (
        <AppText
          weight="semibold"
          color="onAccent"
          maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  button: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '90%',
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
  label: { flexShrink: 1, marginRight: 6 },
}));
