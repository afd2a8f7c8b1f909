import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DayNumber } from '@/components/ui/DayNumber';
import { Touchable } from '@/components/ui/Touchable';
import { useCreateMeeting } from '@/hooks/meetings/use-create-meeting';
import { useMeetingShortcuts } from '@/hooks/meetings/use-meeting-shortcuts';
import { useFormatters } from '@/hooks/use-formatters';
import { createStyles } from '@/hooks/use-theme';
import { joinDetails } from '@/utils/formatters';

import type { MeetingSheetName } from './MeetingSheets';
import { MeetingStatusBadge } from './MeetingStatusBadge';

interface MeetingHeaderProps {
  readonly meeting: Schemas['Meeting'];
  readonly onOpenSheet: (name: MeetingSheetName) => void;
}

/** The diary's date header: title, time, location, people and status. */
export function MeetingHeader({ meeting, onOpenSheet }: MeetingHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation('meetings');
  const { formatWeekday, formatTimeRange, formatDuration } = useFormatters();
  const { startsAt, durationMin, participants } = meeting;
  const schedule = startsAt
    ? [formatWeekday(startsAt), formatTimeRange(startsAt, durationMin)]
    : [t('noDate'), formatDuration(durationMin)];

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Touchable
          accessibilityHint={t('details.title')}
          onPress={() => onOpenSheet('details')}
          style={styles.titles}
        >
          <AppText role="heading" variant="cardTitle" numberOfLines={2}>
            {meeting.title}
          </AppText>
          <AppText variant="label" color="textMuted" numberOfLines={2}>
            {joinDetails([...schedule, meeting.location])}
          </AppText>
        </Touchable>
        {startsAt && <DayNumber date={startsAt} />}
      </View>
      <View style={styles.peopleRow}>
        <Touchable onPress={() => onOpenSheet('people')} style={styles.people}>
          <AvatarStack
            people={participants.map(({ id, email, name }) => ({ email: email ?? id, name }))}
          />
          <AppText variant="label" weight="semibold" color="accentText">
            {t('people.count', { count: participants.length })}
          </AppText>
        </Touchable>
        <MeetingStatusBadge status={meeting.status} />
      </View>
      <MeetingShortcuts meeting={meeting} onOpenSheet={onOpenSheet} />
    </View>
  );
}

function MeetingShortcuts({ meeting, onOpenSheet }: MeetingHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation('meetings');
  const createMeeting = useCreateMeeting();
  const shortcuts = useMeetingShortcuts(meeting, () => onOpenSheet('previous'));
  const { id, description, isOrganizer, finishedAt, nextMeetings } = meeting;
  const offersFollowUp = isOrganizer && finishedAt !== null && nextMeetings.length === 0;
  if (shortcuts.length === 0 && !description && !offersFollowUp) return null;

  return (
    <View style={styles.shortcuts}>
      <ChipRow>
        {offersFollowUp && (
          <Chip
            icon="event-repeat"
            label={t('menu.followUp')}
            onPress={() => createMeeting({ previousMeetingId: id })}
          />
        )}
        {shortcuts.map((shortcut, index) => (
          <Chip key={index} {...shortcut} />
        ))}
        {description && (
          <Chip icon="notes" label={t('details.title')} onPress={() => onOpenSheet('details')} />
        )}
      </ChipRow>
    </View>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  header: { paddingHorizontal: spacing.screen },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
  peopleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  people: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  shortcuts: { paddingBottom: spacing.sm },
}));
