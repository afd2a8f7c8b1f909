import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AgendaExportButton } from '@/components/announcements/AgendaExportButton';
import { MeetingFallback } from '@/components/meetings/MeetingFallback';
import { MeetingHeader } from '@/components/meetings/MeetingHeader';
import { MeetingNotices } from '@/components/meetings/MeetingNotices';
import { MeetingSegmentContent } from '@/components/meetings/MeetingSegmentContent';
import { MeetingSheets, type MeetingSheetName } from '@/components/meetings/MeetingSheets';
import { FinishMeetingButton } from '@/components/minutes/FinishMeetingButton';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { NOTES_POLL_INTERVAL_MS, POLL_INTERVAL_MS } from '@/constants/polling';
import { useMeeting } from '@/hooks/meetings/use-meeting';
import { useScaledWindow } from '@/hooks/use-scaled-window';
import type { MeetingSegment, StackScreenProps } from '@/navigation/types';

// In a shorter window, or with larger text, the large header leaves the segment no room.
const MIN_LARGE_HEADER_HEIGHT = 560;

export function MeetingScreen({ route, navigation }: StackScreenProps<'Meeting'>) {
  const { t } = useTranslation(['meetings', 'common']);
  const { meetingId, noteId, agendaItemId, segment = noteId ? 'notes' : 'agenda' } = route.params;
  const pollIntervalMs = segment === 'notes' ? NOTES_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
  const { data: meeting, error, refresh } = useMeeting(meetingId, pollIntervalMs);
  const [openSheetName, setOpenSheetName] = useState<MeetingSheetName | null>(null);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { height } = useScaledWindow();

  if (!meeting) return <MeetingFallback error={error} onRetry={refresh} />;

  function selectSegment(newSegment: MeetingSegment, focusesComposer = false) {
    navigation.setParams({
      segment: newSegment,
      focusesComposer,
      noteId: undefined,
      agendaItemId: undefined,
    });
  }

  const isCompact = segment === 'notes' || isKeyboardVisible || height < MIN_LARGE_HEADER_HEIGHT;
  return (
    <Screen avoidsKeyboard>
      <HeaderBar
        title={isCompact ? meeting.title : undefined}
        titleAlign="start"
        actions={
          <>
            <FinishMeetingButton
              meeting={meeting}
              variant={segment === 'notes' ? 'soft' : 'text'}
            />
            {segment === 'agenda' && !isCompact && <AgendaExportButton meeting={meeting} />}
            <IconButton
              icon="more-horiz"
              label={t('common:moreActions')}
              onPress={() => setOpenSheetName('menu')}
            />
          </>
        }
      />
      {!isCompact && <MeetingHeader meeting={meeting} onOpenSheet={setOpenSheetName} />}
      <SegmentedTabs
        tabs={[
          { value: 'agenda', label: t('segments.agenda'), count: meeting.agendaItems.length },
          { value: 'notes', label: t('segments.notes'), count: meeting.notes.length },
          { value: 'tasks', label: t('segments.tasks'), count: meeting.tasks.length },
          { value: 'files', label: t('segments.files'), count: meeting.documents.length },
        ]}
        value={segment}
        onChange={selectSegment}
      />
      <MeetingNotices meeting={meeting} segment={segment} />
      <MeetingSegmentContent
        meeting={meeting}
        segment={segment}
        highlightedItemId={agendaItemId}
        highlightedNoteId={noteId}
        focusesComposer={route.params.focusesComposer}
        onTakeNotes={() => selectSegment('notes', true)}
      />
      <MeetingSheets
        meeting={meeting}
        isHeaderCompact={isCompact}
        openName={openSheetName}
        onChange={setOpenSheetName}
      />
    </Screen>
  );
}
