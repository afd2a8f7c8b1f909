import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { finishMeeting } from '@/api/minutes';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { useStoreMeeting } from '@/hooks/meetings/use-store-meeting';
import { useConfirmWritesSaved } from '@/hooks/sync/use-confirm-writes-saved';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import { useConfirmDraftsOmitted } from '@/hooks/notes/use-confirm-drafts-omitted';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-now';
import { toCalendarDate } from '@/utils/calendar-date';

import { AttendanceSheet } from './AttendanceSheet';

interface FinishMeetingButtonProps {
  readonly meeting: Schemas['Meeting'];
  readonly variant: 'soft' | 'text';
}

/** A header action: Finish for the organizer, then Minutes for everyone who can read them. */
export function FinishMeetingButton({ meeting, variant }: FinishMeetingButtonProps) {
  const { t } = useTranslation('minutes');
  const navigation = useNavigation();
  const client = useApiClient();
  const storeMeeting = useStoreMeeting();
  const isOnline = useIsOnline();
  const confirmWritesSaved = useConfirmWritesSaved(meeting.id);
  const confirmDraftsOmitted = useConfirmDraftsOmitted(meeting.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openMinutes() {
    navigation.navigate('Minutes', { meetingId: meeting.id });
  }

  const finish = useAsyncAction(async () => {
    if (!(await confirmWritesSaved())) return;
    storeMeeting(await finishMeeting(client, meeting.id));
    setIsSheetVisible(false);
    openMinutes();
  });

  return (
    <>
      {meeting.canReadMinutes && (
        <Button variant={variant} size="compact" label={t('title')} onPress={openMinutes} />
      )}
      {meeting.canEdit && !meeting.finishedAt && (
        <Button
          variant={variant}
          size="compact"
          label={t('finish.short')}
          onPress={async () => setIsSheetVisible(await confirmDraftsOmitted())}
        />
      )}
      <DeferredMount>
        <AttendanceSheet
          meeting={meeting}
          title={t('finish.title')}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
          footer={
            <>
              {meeting.startsAt && <EarlyFinishWarning startsAt={meeting.startsAt} />}
              <Button
                icon="check"
                label={t('finish.confirm')}
                isLoading={finish.isPending}
                disabledReason={isOnline ? undefined : t('finish.offline')}
                onPress={finish.run}
              />
            </>
          }
        />
      </DeferredMount>
    </>
  );
}

/** The meetings of a chain often share a title, and finishing cannot be undone. */
function EarlyFinishWarning({ startsAt }: { readonly startsAt: string }) {
  const { t } = useTranslation('minutes');
  const { formatDateTime } = useFormatters();
  const today = useToday();
  if (toCalendarDate(new Date(startsAt)) <= today) return null;
  return (
    <Banner
      tone="task"
      icon="event"
      message={t('finish.early', { date: formatDateTime(startsAt) })}
    />
  );
}
