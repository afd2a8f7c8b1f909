import { useTranslation } from 'react-i18next';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { DRAG_DELAY_MS } from '@/hooks/agenda/use-drag-gesture';
import { createStyles } from '@/hooks/use-theme';

interface DragHandleProps {
  readonly title: string;
  readonly onPress: () => void;
  /** Receives -1 for "Move up" and 1 for "Move down". */
  readonly onMove: (indexOffset: number) => void;
}

export function DragHandle({ title, onPress, onMove }: DragHandleProps) {
  const styles = useStyles();
  const { t } = useTranslation(['agenda', 'common']);
  const startDrag = useReorderableDrag();
  return (
    <Touchable
      aria-label={t('item.reorder', { title })}
      accessibilityHint={t('item.reorderHint')}
      accessibilityActions={[
        { name: 'moveUp', label: t('common:moveUp') },
        { name: 'moveDown', label: t('common:moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
      onPress={() => onPress()}
      style={styles.handle}
    >
      <Icon name="drag-indicator" />
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    marginRight: -spacing.sm,
  },
}));
