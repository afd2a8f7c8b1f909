import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { createStyles, useTheme } from '@/hooks/use-theme';

import { Card } from './Card';
import { Row } from './Row';

interface SkeletonLineProps {
  readonly width: DimensionValue;
  readonly height?: number;
  /** Use 'border' on the screen's background. */
  readonly color?: 'divider' | 'border';
}

export function SkeletonLine({ width, height = 12, color = 'divider' }: SkeletonLineProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return <View style={[styles.line, { width, height, backgroundColor: colors[color] }]} />;
}

interface SkeletonProps {
  /** The number of rows in each card. */
  readonly rowCounts?: readonly number[];
  readonly hasHeaders?: boolean;
}

/** The first-load placeholder, in the shape of cards with ruled rows. */
export function Skeleton({ rowCounts = [2, 1, 1], hasHeaders = true }: SkeletonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.cards}>
      {rowCounts.map((rowCount, cardIndex) => (
        <Card key={cardIndex} edgeColor="border">
          {hasHeaders && (
            <Row>
              <SkeletonLine width="40%" height={18} />
            </Row>
          )}
          {Array.from({ length: rowCount }, (_, rowIndex) => (
            <Row
              key={rowIndex}
              hasDivider={hasHeaders || rowIndex > 0}
              gutter={<SkeletonLine width={36} height={32} />}
            >
              <SkeletonLine width={rowIndex % 2 === 0 ? '75%' : '60%'} />
              <SkeletonLine width="45%" height={10} />
            </Row>
          ))}
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  cards: { gap: spacing.cardGap },
  line: { marginVertical: spacing.xs, borderRadius: radii.badge },
}));
