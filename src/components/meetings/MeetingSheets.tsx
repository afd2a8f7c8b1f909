import type { Schemas } from '@/api/types';
import { AgendaExportSheet } from '@/components/announcements/AgendaExportSheet';
import { AttendanceSheet } from '@/components/minutes/AttendanceSheet';
import { HandOverSheet } from '@/components/team/HandOverSheet';
import { SaveAsTemplateDialog } from '@/components/templates/SaveAsTemplateDialog';
import { DeferredMount } from '@/components/ui/DeferredMount';

import { MeetingDetailsSheet } from './MeetingDetailsSheet';
import { MeetingMenu } from './MeetingMenu';
import { PeopleSheet } from './PeopleSheet';
import { PreviousMeetingSheet } from './PreviousMeetingSheet';

export type MeetingSheetName =
  'menu' | 'details' | 'people' | 'attendance' | 'previous' | 'export' | 'template' | 'handOver';

interface MeetingSheetsProps {
  readonly meeting: Schemas['Meeting'];
  readonly isHeaderCompact: boolean;
  readonly openName: MeetingSheetName | null;
  readonly onChange: (openName: MeetingSheetName | null) => void;
}

/** The sheets of the Meeting screen, of which at most one is open. */
export function MeetingSheets({
  meeting,
  isHeaderCompact,
  openName,
  onChange,
}: MeetingSheetsProps) {
  function getModalProps(name: MeetingSheetName) {
    return { isVisible: openName === name, onClose: () => onChange(null) };
  }

  return (
    <DeferredMount>
      <MeetingMenu
        meeting={meeting}
        isHeaderCompact={isHeaderCompact}
        onOpenSheet={onChange}
        {...getModalProps('menu')}
      />
      <MeetingDetailsSheet meeting={meeting} {...getModalProps('details')} />
      <PeopleSheet
        meeting={meeting}
        onTakeAttendance={() => onChange('attendance')}
        {...getModalProps('people')}
      />
      {meeting.canEdit && <AttendanceSheet meeting={meeting} {...getModalProps('attendance')} />}
      <AgendaExportSheet meetingId={meeting.id} {...getModalProps('export')} />
      <SaveAsTemplateDialog meeting={meeting} {...getModalProps('template')} />
      {meeting.canEdit && <HandOverSheet meeting={meeting} {...getModalProps('handOver')} />}
      {meeting.previousMeeting && (
        <PreviousMeetingSheet
          previousMeeting={meeting.previousMeeting}
          {...getModalProps('previous')}
        />
      )}
    </DeferredMount>
  );
}
