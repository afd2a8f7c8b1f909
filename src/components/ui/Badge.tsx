import { View } from 'react-native';

import { MAX_FONT_MULTIPLIER, TONES, type Tone } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';

interface BadgeProps {
  readonly label: string;
  readonly tone?: Tone;
}

export function Badge({ label, tone = 'accent' }: BadgeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[TONES[tone].fill] }]}>
      <AppText variant="badge" color={TONES[tone].text} maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
}));
