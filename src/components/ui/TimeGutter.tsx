import { View } from 'react-native';

import { MAX_FONT_MULTIPLIER } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { createStyles, useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';

const WIDTH_BY_CLOCK = { hours24: 46, hours12: 62 };
// MAX_FONT_MULTIPLIER times the largest text size preference.
const MAX_WIDTH_SCALE = 1.7;

interface TimeGutterProps {
  readonly time?: string;
  readonly duration?: string;
}

/** The fixed-width time column of a Row. */
export function TimeGutter({ time, duration }: TimeGutterProps) {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const { uses24HourClock } = useFormatters();
  const baseWidth = WIDTH_BY_CLOCK[uses24HourClock ? 'hours24' : 'hours12'];
  return (
    <View style={[styles.gutter, { width: baseWidth * Math.min(fontScale, MAX_WIDTH_SCALE) }]}>
      {time ? (
        <AppText
          variant="caption"
          weight="semibold"
          isTabular
          maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
        >
          {time}
        </AppText>
      ) : null}
      {duration ? (
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}>
          {duration}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  // Level with the first line of a title that wraps.
  gutter: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.row,
    paddingVertical: 10,
  },
}));
