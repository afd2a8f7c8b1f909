import { useTranslation } from 'react-i18next';

import { carryNewerTasks } from '@/api/meetings';
import type { Schemas } from '@/api/types';
import { ChangeNotice } from '@/components/announcements/ChangeNotice';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Banner } from '@/components/ui/Banner';
import { useMeetingCommands } from '@/hooks/meetings/use-meeting-commands';
import { useStoreMeeting } from '@/hooks/meetings/use-store-meeting';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { createStyles } from '@/hooks/use-theme';
import type { MeetingSegment } from '@/navigation/types';

interface MeetingNoticesProps {
  readonly meeting: Schemas['Meeting'];
  readonly segment: MeetingSegment;
}

/** The banners between the tabs and the segment. */
export function MeetingNotices({ meeting, segment }: MeetingNoticesProps) {
  const styles = useStyles();
  const { t } = useTranslation('meetings');
  const client = useApiClient();
  const storeMeeting = useStoreMeeting();
  const isOnline = useIsOnline();
  const { restore } = useMeetingCommands(meeting);
  const carryTasks = useAsyncAction(async () =>
    storeMeeting(await carryNewerTasks(client, meeting.id)),
  );
  const canRestore = meeting.isOrganizer && isOnline;
  const count = meeting.newerTaskCount;

  return (
    <>
      <SyncBanner style={styles.notice} />
      {meeting.status === 'cancelled' && (
        <Banner
          icon="event-busy"
          message={t('cancellation.notice')}
          action={canRestore ? { label: t('cancellation.restore'), onPress: restore } : undefined}
          style={styles.notice}
        />
      )}
      {(segment === 'agenda' || meeting.status === 'cancelled') && (
        <ChangeNotice meeting={meeting} style={styles.notice} />
      )}
      {segment === 'notes' && meeting.hasApprovedMinutes && (
        <Banner icon="verified" message={t('approvedNotice')} style={styles.notice} />
      )}
      {segment === 'agenda' && count > 0 && isOnline && (
        <Banner
          tone="accent"
          icon="playlist-add"
          message={t('chain.newerTasks', { count })}
          action={{ label: t('chain.addNewerTasks'), onPress: carryTasks.run }}
          style={styles.notice}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  notice: { marginHorizontal: spacing.screen, marginTop: spacing.sm, marginBottom: spacing.xs },
}));
