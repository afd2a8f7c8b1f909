import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { useScaledWindow } from '@/hooks/use-scaled-window';
import { createStyles, useTheme } from '@/hooks/use-theme';
import { joinDetails } from '@/utils/formatters';

/** The scaled window width below which the columns are stacked. */
const MIN_TABLE_WIDTH = 320;
/** At a font scale of 1, these fit the longest dates: "28 mars" and "28 mars 2028". */
const DUE_WIDTH = 68;
const DUE_WIDTH_WITH_YEAR = 98;

interface MinutesTaskRowProps {
  readonly cells: Schemas['MinutesTaskRow'];
  readonly isHeader: boolean;
  readonly hasYear: boolean;
}

export function MinutesTaskRow({ cells, isHeader, hasYear }: MinutesTaskRowProps) {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const isStacked = useScaledWindow().width < MIN_TABLE_WIDTH;
  if (isHeader && isStacked) return null;

  const textProps = isHeader
    ? ({ variant: 'overline', color: 'textMuted' } as const)
    : ({ variant: 'label' } as const);
  const dueWidth = (hasYear ? DUE_WIDTH_WITH_YEAR : DUE_WIDTH) * fontScale;
  const caption = isStacked ? joinDetails([cells.owner, cells.due, cells.status]) : cells.status;
  return (
    <View accessible style={[styles.row, !isHeader && styles.ruled]}>
      <View style={styles.title}>
        <AppText {...textProps}>{cells.title}</AppText>
        {!isHeader && caption ? (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        ) : null}
      </View>
      {!isStacked && (
        <>
          <AppText {...textProps} style={styles.owner}>
            {cells.owner}
          </AppText>
          <AppText {...textProps} style={{ width: dueWidth }}>
            {cells.due}
          </AppText>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
  ruled: { borderTopWidth: 1, borderTopColor: colors.divider },
  title: { flex: 3 },
  owner: { flex: 2 },
}));
