import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useFormatters } from '@/hooks/use-formatters';
import type { StackNavigation } from '@/navigation/types';

import { useMeetingCommands } from './use-meeting-commands';

/** The video call and the previous and next meetings, as header chips or menu actions. */
export function useMeetingShortcuts(meeting: Schemas['Meeting'], openPreviousMeeting: () => void) {
  const { t } = useTranslation('meetings');
  const navigation = useNavigation<StackNavigation>();
  const { formatDayAndMonth } = useFormatters();
  const { joinCall } = useMeetingCommands(meeting);

  const nextShortcuts = meeting.nextMeetings.map(({ id, title, startsAt }) => ({
    icon: 'update' as const,
    label: t('chain.next', { date: startsAt ? formatDayAndMonth(startsAt) : title }),
    onPress: () => navigation.push('Meeting', { meetingId: id }),
  }));
  return [
    meeting.videoLink !== null &&
      meeting.status !== 'cancelled' && {
        icon: 'videocam' as const,
        label: t('details.join'),
        onPress: joinCall,
      },
    meeting.previousMeeting !== null && {
      icon: 'history' as const,
      label: t('chain.previous'),
      onPress: openPreviousMeeting,
    },
    ...nextShortcuts,
  ].filter((shortcut) => shortcut !== false);
}
