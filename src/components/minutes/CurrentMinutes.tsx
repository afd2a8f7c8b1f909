import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMeetingResource } from '@/api/meetings';
import { fetchMinutesPrintout, getMinutesResource } from '@/api/minutes';
import { DeliveryBanner } from '@/components/deliveries/DeliveryBanner';
import { DeliverySheet } from '@/components/deliveries/DeliverySheet';
import { Banner } from '@/components/ui/Banner';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { POLL_INTERVAL_MS } from '@/constants/polling';
import { useCreateMeeting } from '@/hooks/meetings/use-create-meeting';
import { useVersionLabel } from '@/hooks/minutes/use-version-label';
import { useResource } from '@/hooks/sync/use-resource';
import { useApiClient } from '@/hooks/use-api-client';

import { ApproveMinutesButtons } from './ApproveMinutesButtons';
import { AttendanceSheet } from './AttendanceSheet';
import { ExportButton } from './ExportButton';
import { MinutesLayout } from './MinutesLayout';
import { MinutesMenuButton } from './MinutesMenuButton';
import { SendMinutesButton } from './SendMinutesButton';
import { SummarySheet } from './SummarySheet';

interface CurrentMinutesProps {
  readonly meetingId: string;
  /** The follow-up from which the organizer opened the minutes to approve them. */
  readonly approvingMeetingId?: string;
}

/** The organizer's preview, or the last sent version for a participant. */
export function CurrentMinutes({ meetingId, approvingMeetingId }: CurrentMinutesProps) {
  const { t } = useTranslation(['minutes', 'meetings']);
  const client = useApiClient();
  const createMeeting = useCreateMeeting();
  const getVersionLabel = useVersionLabel();
  const {
    data: minutes,
    error,
    refresh,
  } = useResource(getMinutesResource(meetingId), POLL_INTERVAL_MS);
  const { data: meeting } = useResource(minutes?.canSend ? getMeetingResource(meetingId) : null);
  const [openSheet, setOpenSheet] = useState<'summary' | 'attendance' | 'deliveries' | null>(null);

  function getSheetProps(sheet: typeof openSheet) {
    return { isVisible: openSheet === sheet, onClose: () => setOpenSheet(null) };
  }

  function showDeliveries() {
    setOpenSheet('deliveries');
  }

  const followUpAction = {
    label: t('meetings:menu.followUp'),
    icon: 'event-repeat',
    onPress: () => createMeeting({ previousMeetingId: meetingId }),
  } as const;

  function renderNotice() {
    const latestVersion = minutes?.versions[0];
    if (!latestVersion?.sentAt || !minutes) return null;
    if (!minutes.canSend) {
      return (
        !latestVersion.approvedAt && (
          <Banner icon="mail-outline" message={getVersionLabel(latestVersion)} />
        )
      );
    }
    if (minutes.hasChangedSinceSent) {
      return <Banner icon="edit-note" tone="task" message={t('changedSinceSent')} />;
    }
    return <DeliveryBanner meetingId={meetingId} kind="minutes" onShowDetails={showDeliveries} />;
  }

  function renderMainAction() {
    if (minutes?.canEdit && approvingMeetingId) {
      return (
        <ApproveMinutesButtons
          meetingId={meetingId}
          approvingMeetingId={approvingMeetingId}
          minutes={minutes}
        />
      );
    }
    if (minutes?.unsentRecipientCount) {
      return (
        <SendMinutesButton meetingId={meetingId} minutes={minutes} onQueued={showDeliveries} />
      );
    }
    return meeting?.nextMeetings.length === 0 ? <Button {...followUpAction} /> : null;
  }

  const mainAction = renderMainAction();
  return (
    <MinutesLayout
      document={minutes?.document}
      error={error}
      onRefresh={refresh}
      onEditSummary={minutes?.canEdit ? () => setOpenSheet('summary') : undefined}
      notice={renderNotice()}
      footer={mainAction && <BottomBar>{mainAction}</BottomBar>}
      actions={
        <>
          <ExportButton fetchPrintout={() => fetchMinutesPrintout(client, meetingId)} />
          {minutes && (minutes.canSend || minutes.versions.length > 1) && (
            <MinutesMenuButton
              meetingId={meetingId}
              versions={minutes.versions}
              actions={[
                minutes.canEdit &&
                  meeting !== undefined && {
                    label: t('attendance.title'),
                    icon: 'how-to-reg',
                    onPress: () => setOpenSheet('attendance'),
                  },
                minutes.canSend && followUpAction,
              ]}
            />
          )}
        </>
      }
    >
      {minutes && (
        <SummarySheet meetingId={meetingId} minutes={minutes} {...getSheetProps('summary')} />
      )}
      {meeting && <AttendanceSheet meeting={meeting} {...getSheetProps('attendance')} />}
      <DeliverySheet meetingId={meetingId} kind="minutes" {...getSheetProps('deliveries')} />
    </MinutesLayout>
  );
}
