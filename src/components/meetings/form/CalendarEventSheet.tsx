import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Schemas } from '@/api/types';
import { DayCardRow } from '@/components/meetings/DayCardRow';
import { ScheduleGutter } from '@/components/meetings/ScheduleGutter';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { TimeGutter } from '@/components/ui/TimeGutter';
import { createStyles, useTheme } from '@/hooks/use-theme';
import type { CalendarOccurrence } from '@/services/types';
import { findImportedMeeting } from '@/utils/meetings/calendar-imports';
import { buildDayRows } from '@/utils/meetings/day-rows';
import { getEventSchedule } from '@/utils/parsers/calendar-event/event-schedule';
import { getPhysicalLocation } from '@/utils/parsers/calendar-event/location';

interface CalendarEventSheetProps {
  /** Null closes the sheet. */
  readonly occurrences: readonly CalendarOccurrence[] | null;
  readonly importedMeetings: readonly Schemas['ImportedMeeting'][];
  readonly onSelect: (occurrence: CalendarOccurrence) => void;
  readonly onClose: () => void;
}

export function CalendarEventSheet({
  occurrences,
  importedMeetings,
  onSelect,
  onClose,
}: CalendarEventSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation('calendar');
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const rows = useMemo(
    () =>
      buildDayRows(
        (occurrences ?? []).map((occurrence) => ({
          ...occurrence,
          ...getEventSchedule(occurrence.event, occurrence.platform),
        })),
      ),
    [occurrences],
  );

  return (
    <Sheet
      isVisible={occurrences !== null}
      title={t('import')}
      isScrollable={false}
      onClose={onClose}
    >
      <FlatList
        data={rows}
        style={[styles.list, { marginBottom: -(insets.bottom + spacing.md) }]}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: { item, ...dayProps } }) => (
          <DayCardRow {...dayProps}>
            <Row
              hasDivider={!dayProps.isFirst}
              gutter={
                item.event.allDay ? (
                  <TimeGutter duration={t('allDay')} />
                ) : (
                  <ScheduleGutter startsAt={item.startsAt} durationMin={item.durationMin} />
                )
              }
              title={item.event.title.trim() || t('untitled')}
              subtitle={getPhysicalLocation(item.event.location ?? '') ?? undefined}
              accessory={
                findImportedMeeting(importedMeetings, item.id) && (
                  <Badge label={t('imported')} tone="success" />
                )
              }
              onPress={() => onSelect(item)}
            />
          </DayCardRow>
        )}
        ListEmptyComponent={<EmptyState title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  // The cards need the screen's background to stand out, so the list covers the sheet's padding.
  list: { flexGrow: 0, marginHorizontal: -spacing.screen, backgroundColor: colors.background },
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
}));
