import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';
import {
  type CountFilter,
  type FilterSelection,
  isCountSelected,
  toggleCount,
} from '@/utils/tasks/task-filter-selection';

const COUNT_FILTERS: readonly { name: CountFilter; color: ColorName }[] = [
  { name: 'active', color: 'text' },
  { name: 'overdue', color: 'danger' },
  { name: 'inProgress', color: 'text' },
  { name: 'done', color: 'success' },
];

// Above this scale, four labels no longer fit side by side on a phone.
const MAX_SINGLE_ROW_FONT_SCALE = 1.1;

interface TaskCountFiltersProps {
  /** While it is undefined, the previous counts stay on screen. */
  readonly counts: Schemas['TaskCounts'] | undefined;
  readonly selection: FilterSelection;
  readonly onChange: (selection: FilterSelection) => void;
}

export function TaskCountFilters({ counts, selection, onChange }: TaskCountFiltersProps) {
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  const [lastCounts, setLastCounts] = useState(counts);
  if (counts && counts !== lastCounts) setLastCounts(counts);

  return (
    <View role="group" aria-label={t('fields.status')} style={styles.tiles}>
      {COUNT_FILTERS.map(({ name, color }) => {
        const label = t(`filters.status.${name}`);
        const total = lastCounts?.[name];
        const isSelected = isCountSelected(selection, name);
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={total === undefined ? label : t('filters.count', { label, total })}
            onPress={() => onChange(toggleCount(selection, name))}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <AppText variant="heading" weight="bold" color={total ? color : 'textMuted'} isTabular>
              {total ?? '–'}
            </AppText>
            <AppText variant="caption" color={isSelected ? 'text' : 'textMuted'} align="center">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, shadows, fontScale }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: fontScale > MAX_SINGLE_ROW_FONT_SCALE ? '40%' : '20%',
    alignItems: 'center',
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
