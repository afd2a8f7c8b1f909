import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { getMeetingResource } from '@/api/meetings';
import type { Schemas } from '@/api/types';
import { ApprovalRow } from '@/components/minutes/ApprovalRow';
import { CarriedTaskList } from '@/components/tasks/CarriedTaskList';
import { CardSegment } from '@/components/ui/Card';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import type { useRowScroller } from '@/hooks/notes/use-row-scroller';
import { useSnapshots } from '@/hooks/sync/use-resource';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { useTheme } from '@/hooks/use-theme';
import type { ItemTimer } from '@/utils/notes/item-timer';
import type { NoteListRow } from '@/utils/notes/note-rows';

import { EmptyNotesHint } from './EmptyNotesHint';
import { ItemMenuButton } from './ItemMenuButton';
import { NoteEditInput } from './NoteEditInput';
import { NoteRow } from './NoteRow';
import { SectionFooter } from './SectionFooter';
import { SectionHeading } from './SectionHeading';

interface NoteListProps {
  readonly meeting: Schemas['Meeting'];
  readonly scroller: ReturnType<typeof useRowScroller<NoteListRow>>;
  /** The row that stays in view when the keyboard opens. */
  readonly activeRowKey: string;
  readonly currentSectionId: string | null;
  readonly timer: ItemTimer;
  readonly editedNote: Schemas['Note'] | null;
  readonly highlightedNoteId: string | undefined;
  readonly onSelectSection: (sectionId: string | null) => void;
  readonly onStartWriting: (sectionId: string | null) => void;
  readonly onGoToSection: (sectionId: string | null) => void;
  readonly onOpenNote: (note: Schemas['Note']) => void;
}

// By default FlashList fills its first viewport two rows at a time, with a layout pass for each pair.
const OVERRIDE_PROPS = { initialDrawBatchSize: 8 };

const DRAW_DISTANCE = 250;

const getRowKey = (row: NoteListRow) => row.key;
const getRowType = (row: NoteListRow) => row.type;

/**
 * A FlashList, because FlatList can neither jump to a distant row of unknown height nor keep the
 * visible rows still when a note arrives above the rendered ones.
 */
export function NoteList({ meeting, scroller, editedNote, ...props }: NoteListProps) {
  const { spacing } = useTheme();
  const { refetch } = useSnapshots();
  const { canContribute, agendaItems, startsAt, finishedAt } = meeting;
  const { listRef, cancelScroll, handleListCommit, handleViewportLayout } = scroller;
  const contentStyle = useScrollContentStyle(canContribute ? 'bar' : 'window');

  function renderContent(row: NoteListRow) {
    const { section } = row;
    const isCurrent = canContribute && section.id === props.currentSectionId;
    switch (row.type) {
      case 'heading':
        return (
          <SectionHeading
            section={section}
            isCollapsed={row.isLast}
            timer={isCurrent ? props.timer : null}
            startsAt={startsAt}
            finishedAt={finishedAt}
            onSelect={canContribute ? props.onSelectSection : undefined}
          />
        );
      case 'attachment':
        if (section.item?.kind === 'openTasks') {
          return <CarriedTaskList key={row.key} meeting={meeting} item={section.item} />;
        }
        return (
          <View style={{ paddingTop: spacing.sm }}>
            {section.item && <ApprovalRow meeting={meeting} item={section.item} />}
          </View>
        );
      case 'note':
        if (row.key === editedNote?.id) {
          return <NoteEditInput meetingId={meeting.id} original={editedNote} />;
        }
        return (
          <NoteRow
            note={row.note}
            task={row.task}
            hasDivider={row.hasDivider}
            isHighlighted={row.key === props.highlightedNoteId}
            onPress={props.onOpenNote}
          />
        );
      case 'footer':
        return (
          <SectionFooter
            section={section}
            hasDivider={row.hasDivider}
            menu={
              isCurrent && section.item && <ItemMenuButton meeting={meeting} item={section.item} />
            }
            nextItemId={isCurrent && !finishedAt ? agendaItems[section.number]?.id : undefined}
            onStartWriting={props.onStartWriting}
            onGoToSection={props.onGoToSection}
          />
        );
    }
  }

  function renderRow({ item: row }: { item: NoteListRow }) {
    const isFirst = row.type === 'heading';
    const edgeColor = isFirst && row.isLast ? 'border' : 'accent';
    return (
      <CardSegment isFirst={isFirst} isLast={row.isLast} edgeColor={edgeColor}>
        {renderContent(row)}
      </CardSegment>
    );
  }

  return (
    <View
      testID="note-list"
      style={styles.viewport}
      onLayout={(event) => handleViewportLayout(event, props.activeRowKey)}
    >
      <FlashList
        ref={listRef}
        data={scroller.listedRows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        onLoad={scroller.handleListLoad}
        // The rows outside the viewport are mounted after the first frame.
        drawDistance={scroller.isListLoaded ? DRAW_DISTANCE : 0}
        overrideProps={OVERRIDE_PROPS}
        onScrollBeginDrag={cancelScroll}
        onCommitLayoutEffect={handleListCommit}
        contentContainerStyle={{ ...contentStyle, paddingTop: spacing.md }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={<PullToRefresh onRefresh={() => refetch(getMeetingResource(meeting.id))} />}
        ListFooterComponent={
          meeting.notes.length === 0 ? <EmptyNotesHint meeting={meeting} /> : null
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
