import { useDeferredValue } from 'react';
import { ScrollView } from 'react-native';

import type { Schemas } from '@/api/types';
import { AgendaSegment } from '@/components/agenda/AgendaSegment';
import { FilesSegment } from '@/components/documents/FilesSegment';
import { NotesSegment } from '@/components/notes/NotesSegment';
import { MeetingTasksSegment } from '@/components/tasks/MeetingTasksSegment';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAreRowsDeferred } from '@/hooks/use-are-rows-deferred';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import type { MeetingSegment } from '@/navigation/types';

const MIN_DEFERRED_ROW_COUNT = 100;

interface MeetingSegmentContentProps {
  readonly meeting: Schemas['Meeting'];
  readonly segment: MeetingSegment;
  readonly highlightedItemId?: string;
  readonly highlightedNoteId?: string;
  readonly focusesComposer?: boolean;
  readonly onTakeNotes: () => void;
}

export function MeetingSegmentContent(props: MeetingSegmentContentProps) {
  const { agendaItems, notes, tasks, documents } = props.meeting;
  const rowCounts = {
    agenda: agendaItems.length,
    notes: agendaItems.length + notes.length,
    tasks: tasks.length,
    files: documents.length,
  };
  const isLongList = rowCounts[props.segment] >= MIN_DEFERRED_ROW_COUNT;
  // The first render omits the rows, so that mounting them does not delay the screen's transition.
  const isOpening = useDeferredValue(false, true);
  const areRowsDeferred = useAreRowsDeferred(props.segment, isLongList || isOpening);
  const contentStyle = useScrollContentStyle('window');

  if (areRowsDeferred) {
    return (
      <ScrollView contentContainerStyle={contentStyle}>
        <Skeleton rowCounts={[4]} hasHeaders={false} />
      </ScrollView>
    );
  }

  switch (props.segment) {
    case 'agenda':
      return (
        <AgendaSegment
          meeting={props.meeting}
          highlightedItemId={props.highlightedItemId}
          onTakeNotes={props.onTakeNotes}
        />
      );

    case 'notes':
      return (
        <NotesSegment
          meeting={props.meeting}
          highlightedNoteId={props.highlightedNoteId}
          focusesComposer={props.focusesComposer}
        />
      );

    case 'tasks':
      return <MeetingTasksSegment meeting={props.meeting} />;

    case 'files':
      return <FilesSegment meeting={props.meeting} />;
  }
}
