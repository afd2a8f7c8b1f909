import { memo, useMemo } from 'react';
import { FlatList } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { CardSegment } from '@/components/ui/Card';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { createStyles } from '@/hooks/use-theme';
import { listMinutesRows, type MinutesRow } from '@/utils/minutes/minutes-rows';

import { MinutesParagraph } from './MinutesParagraph';
import { MinutesTaskRow } from './MinutesTaskRow';
import { MinutesTitleBlock } from './MinutesTitleBlock';

interface MinutesListProps {
  readonly document: Schemas['MinutesDocument'];
  readonly onRefresh: () => Promise<void>;
  readonly onEditSummary?: () => void;
}

const MinutesListRow = memo(function MinutesListRow({ row }: { readonly row: MinutesRow }) {
  const styles = useStyles();
  return (
    <CardSegment>
      {row.type === 'heading' && (
        <AppText role="heading" variant="serifHeading" style={styles.heading}>
          {row.text}
        </AppText>
      )}
      {row.type === 'paragraph' && <MinutesParagraph {...row.paragraph} />}
      {'cells' in row && (
        <MinutesTaskRow
          cells={row.cells}
          isHeader={row.type === 'tableHeader'}
          hasYear={row.hasYear}
        />
      )}
    </CardSegment>
  );
});

/** The document as one diary page. */
export function MinutesList({ document, onRefresh, onEditSummary }: MinutesListProps) {
  const styles = useStyles();
  const contentStyle = useScrollContentStyle('window');
  const rows = useMemo(() => listMinutesRows(document.sections), [document.sections]);
  return (
    <FlatList
      data={rows}
      // Read-only minutes contain no control, so a hardware keyboard needs the list itself to focus.
      tabIndex={0}
      initialNumToRender={20}
      contentContainerStyle={contentStyle}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      windowSize={LIST_WINDOW_SIZE}
      renderItem={({ item }) => <MinutesListRow row={item} />}
      ListHeaderComponent={
        <CardSegment isFirst>
          <MinutesTitleBlock document={document} onEditSummary={onEditSummary} />
        </CardSegment>
      }
      ListFooterComponent={
        <CardSegment isLast style={styles.pageEnd}>
          {null}
        </CardSegment>
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { paddingTop: spacing.lg },
  pageEnd: { height: spacing.lg },
}));
