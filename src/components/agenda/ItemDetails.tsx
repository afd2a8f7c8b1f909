import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ApprovalRow } from '@/components/minutes/ApprovalRow';
import { CarriedTaskList } from '@/components/tasks/CarriedTaskList';
import { TimeGutter } from '@/components/ui/TimeGutter';
import { useScaledWindow } from '@/hooks/use-scaled-window';
import { createStyles } from '@/hooks/use-theme';

const MIN_INDENTED_WINDOW_WIDTH = 360;

interface ItemDetailsProps {
  readonly meeting: Schemas['Meeting'];
  readonly item: Schemas['AgendaItem'];
}

/** The content of a generated item, aligned with its title from MIN_INDENTED_WINDOW_WIDTH. */
export function ItemDetails({ meeting, item }: ItemDetailsProps) {
  const styles = useStyles();
  const isIndented = useScaledWindow().width >= MIN_INDENTED_WINDOW_WIDTH;
  return (
    <View style={[styles.details, isIndented && styles.indented]}>
      {isIndented && <TimeGutter />}
      <View style={styles.content}>
        {item.kind === 'openTasks' ? (
          <CarriedTaskList isCompact meeting={meeting} item={item} />
        ) : (
          <ApprovalRow meeting={meeting} item={item} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  details: { flexDirection: 'row', gap: 10 },
  indented: { marginTop: -spacing.xs },
  content: { flex: 1 },
}));
