import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { useScaledWindow } from '@/hooks/use-scaled-window';
import { createStyles } from '@/hooks/use-theme';
import { joinDetails } from '@/utils/formatters';

/** The scaled window width below which the columns are stacked. */
const MIN_TABLE_WIDTH = 320;

interface MinutesTaskRowProps {
  readonly cells: Schemas['MinutesTaskRow'];
  readonly isHeader: boolean;
}

export function MinutesTaskRow({ cells, isHeader }: MinutesTaskRowProps) {
  const styles = useStyles();
  const isStacked = useScaledWindow().width < MIN_TABLE_WIDTH;
  if (isHeader && isStacked) return null;

  const textProps = isHeader
    ? ({ variant: 'overline', color: 'textMuted' } as const)
    : ({ variant: 'label' } as const);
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
          <AppText {...textProps} style={styles.due}>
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
  title: { flex: 1 },
  owner: { width: '30%' },
  due: { width: '21%' },
}));
