import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useNow } from '@/hooks/use-now';
import { createStyles, useTheme } from '@/hooks/use-theme';
import { joinDetails } from '@/utils/formatters';
import type { DayRow } from '@/utils/meetings/day-rows';
import { getMinutesUntilNotes } from '@/utils/meetings/meeting-times';
import { getProjectColor } from '@/utils/palette';

import { DayCardRow } from './DayCardRow';
import { MeetingStatusBadge } from './MeetingStatusBadge';
import { ScheduleGutter } from './ScheduleGutter';

const MIN_TITLE_WIDTH = 125;

type MeetingSummary = Schemas['MeetingSummary'];

export const MeetingRow = memo(function MeetingRow({
  item: meeting,
  ...dayProps
}: DayRow<MeetingSummary>) {
  const styles = useStyles();
  const { t } = useTranslation(['meetings', 'common']);
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { id, startsAt, project, agendaItemCount, openTaskCount } = meeting;
  const details = joinDetails([
    agendaItemCount > 0 && t('common:itemCount', { count: agendaItemCount }),
    openTaskCount > 0 && t('list.openTaskCount', { count: openTaskCount }),
    meeting.location ?? (meeting.videoLink && t('videoCall')),
  ]);
  return (
    <DayCardRow {...dayProps}>
      <Row
        hasDivider={!dayProps.isFirst}
        gutter={<ScheduleGutter startsAt={startsAt} durationMin={meeting.durationMin} />}
        stripeColor={project ? getProjectColor(project.id) : colors.border}
        onPress={() => navigation.navigate('Meeting', { meetingId: id })}
      >
        <View style={styles.titleLine}>
          <AppText weight="semibold" style={styles.title}>
            {meeting.title}
          </AppText>
          <MeetingStatusBadge status={meeting.status} />
        </View>
        {details ? (
          <AppText variant="caption" color="textMuted">
            {details}
          </AppText>
        ) : null}
      </Row>
      {meeting.status === 'scheduled' && <TakeNotesButton meeting={meeting} />}
    </DayCardRow>
  );
});

function TakeNotesButton({ meeting }: { readonly meeting: MeetingSummary }) {
  const styles = useStyles();
  const { t } = useTranslation('meetings');
  const navigation = useNavigation();
  const minutes = getMinutesUntilNotes(meeting, useNow());
  if (minutes === null) return null;
  return (
    <Button
      variant="soft"
      size="compact"
      icon="edit-note"
      label={minutes > 0 ? t('list.takeNotesSoon', { minutes }) : t('list.takeNotesNow')}
      onPress={() =>
        navigation.navigate('Meeting', {
          meetingId: meeting.id,
          segment: 'notes',
          focusesComposer: true,
        })
      }
      style={styles.button}
    />
  );
}

const useStyles = createStyles(({ spacing, fontScale }) => ({
  // The badge wraps below the title when it would leave less than MIN_TITLE_WIDTH.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.xs,
    rowGap: 2,
    marginBottom: 2,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TITLE_WIDTH * fontScale },
  button: { marginBottom: spacing.md },
}));
