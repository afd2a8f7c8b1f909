import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';

interface CardProps {
  readonly children: ReactNode;
  readonly edgeColor?: ColorName;
  readonly style?: StyleProp<ViewStyle>;
}

interface CardSegmentProps extends CardProps {
  readonly isFirst?: boolean;
  readonly isLast?: boolean;
}

/** One row of a card in a virtualized list. The last segment adds the gap to the next card. */
export function CardSegment({
  children,
  isFirst,
  isLast,
  edgeColor = 'accent',
  style,
}: CardSegmentProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        { borderLeftColor: colors[edgeColor] },
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    >
      {children}
    </View>
  );
}

/** A diary page. It pads its sides only, since rows and headers bring their vertical padding. */
export function Card({ style, ...cardProps }: CardProps) {
  const styles = useStyles();
  return <CardSegment isFirst isLast style={[styles.whole, style]} {...cardProps} />;
}

const useStyles = createStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  segment: {
    paddingHorizontal: spacing.cardPadding,
    borderLeftWidth: sizes.accentEdge,
    backgroundColor: colors.surface,
  },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: spacing.cardGap,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    boxShadow: shadows.card,
  },
  whole: { marginBottom: 0 },
}));
