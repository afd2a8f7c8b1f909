import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';

interface ProgressBarProps {
  readonly label: string;
  /** From 0 to 1; other values are clamped. */
  readonly fraction: number;
  /** Fractions at which a gap divides the bar into segments. */
  readonly boundaries?: readonly number[];
  readonly color?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  boundaries = [],
  color = 'accent',
}: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors[color] }} />
      {boundaries.map((boundary, index) => (
        <View key={index} style={[styles.gap, { left: `${boundary * 100}%` }]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  gap: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.background },
}));
