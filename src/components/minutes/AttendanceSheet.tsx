import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import type { ModalProps } from '@/components/ui/BaseModal';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { useAttendanceActions } from '@/hooks/sync/use-write-actions';
import { createStyles } from '@/hooks/use-theme';
import { useErrorToast } from '@/hooks/use-toast';
import {
  countPresent,
  listAttendance,
  markAttendance,
  type AttendanceEntry,
} from '@/utils/minutes/attendance';

import { AddGuestButton } from './AddGuestButton';
import { AttendanceRow } from './AttendanceRow';
import { GuestList } from './GuestList';
import { QuorumButton } from './QuorumButton';

interface AttendanceSheetProps extends ModalProps {
  readonly meeting: Schemas['Meeting'];
  readonly title?: string;
  /** Replaces the Done button. */
  readonly footer?: ReactNode;
}

/** For the organizer. Each change is queued at once, so attendance can be taken offline. */
export function AttendanceSheet({ meeting, title, footer, ...modalProps }: AttendanceSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation(['minutes', 'common']);
  const { setAttendance } = useAttendanceActions(meeting.id);
  const showError = useErrorToast();
  const entries = listAttendance(meeting.participants);
  const presentCount = countPresent(entries);
  const { quorum } = meeting;
  const markEntry = useLatestCallback((entry: AttendanceEntry) =>
    setAttendance(markAttendance(entries, entry)).catch(showError),
  );

  return (
    <Sheet
      {...modalProps}
      title={title ?? t('attendance.title')}
      isScrollable={false}
      footer={footer ?? <Button label={t('common:done')} onPress={modalProps.onClose} />}
    >
      <View role="status" style={styles.line}>
        <AppText variant="label" color="textMuted">
          {t('attendance.presentCount', { present: presentCount, total: entries.length })}
        </AppText>
        {quorum !== null && (
          <Badge
            label={t(presentCount >= quorum ? 'quorum.met' : 'quorum.notMet', { quorum })}
            tone={presentCount >= quorum ? 'success' : 'task'}
          />
        )}
      </View>
      <FlatList
        data={entries}
        style={styles.list}
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ participant }) => participant.id}
        initialNumToRender={7}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item }) => <AttendanceRow {...item} onChange={markEntry} />}
        ListFooterComponent={
          <>
            <GuestList meeting={meeting} />
            <View style={styles.line}>
              <AddGuestButton meeting={meeting} />
              <QuorumButton meeting={meeting} />
            </View>
          </>
        }
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flexGrow: 0 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
