import type { Schemas } from '@/api/types';
import { AgendaSegment } from '@/components/agenda/AgendaSegment';
import { FilesSegment } from '@/components/documents/FilesSegment';
import { NotesSegment } from '@/components/notes/NotesSegment';
import { MeetingTasksSegment } from '@/components/tasks/MeetingTasksSegment';
import type { MeetingSegment } from '@/navigation/types';

interface MeetingSegmentContentProps {
  readonly meeting: Schemas['Meeting'];
  readonly segment: MeetingSegment;
  readonly highlightedItemId?: string;
  readonly highlightedNoteId?: string;
  readonly onTakeNotes: () => void;
}

export function MeetingSegmentContent(props: MeetingSegmentContentProps) {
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
      return <NotesSegment meeting={props.meeting} highlightedNoteId={props.highlightedNoteId} />;

    case 'tasks':
      return <MeetingTasksSegment meeting={props.meeting} />;

    case 'files':
      return <FilesSegment meeting={props.meeting} />;
  }
}
