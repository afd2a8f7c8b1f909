import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ActionSheet } from '@/components/ui/ActionSheet';
import type { ModalProps } from '@/components/ui/BaseModal';
import { useIsOnline } from '@/hooks/use-connectivity';
import { useCreateMeeting } from '@/hooks/use-create-meeting';
import { useMeetingCommands } from '@/hooks/use-meeting-commands';

interface MeetingMenuProps extends ModalProps {
  readonly meeting: Schemas['Meeting'];
  readonly onOpenSheet: (name: 'people' | 'previous') => void;
}

export function MeetingMenu({ meeting, onOpenSheet, isVisible, onClose }: MeetingMenuProps) {
  const { t } = useTranslation(['meetings', 'common']);
  const navigation = useNavigation();
  const createMeeting = useCreateMeeting();
  const commands = useMeetingCommands(meeting);
  const disabledReason = useIsOnline() ? undefined : t('common:needsConnection');
  const { id, canEdit, canDelete, isOrganizer, status } = meeting;

  return (
    <ActionSheet
      isVisible={isVisible}
      onClose={onClose}
      title={meeting.title}
      actions={[
        canEdit && {
          label: t('menu.edit'),
          icon: 'edit',
          disabledReason,
          onPress: () => navigation.navigate('MeetingForm', { meetingId: id }),
        },
        { label: t('fields.participants'), icon: 'group', onPress: () => onOpenSheet('people') },
        meeting.previousMeeting !== null && {
          label: t('chain.previous'),
          icon: 'history',
          onPress: () => onOpenSheet('previous'),
        },
        isOrganizer &&
          status !== 'draft' && {
            label: t('menu.followUp'),
            icon: 'event-repeat',
            disabledReason,
            onPress: () => createMeeting({ previousMeetingId: id }),
          },
        { label: t('details.copy'), icon: 'content-copy', onPress: commands.copyDetails },
        isOrganizer &&
          status === 'cancelled' && {
            label: t('menu.restore'),
            icon: 'restore',
            disabledReason,
            onPress: commands.restore,
          },
        canEdit &&
          !canDelete && {
            label: t('menu.cancel'),
            icon: 'event-busy',
            isDestructive: true,
            disabledReason,
            onPress: commands.cancel,
          },
        canDelete && {
          label: t('menu.delete'),
          icon: 'delete-outline',
          isDestructive: true,
          disabledReason,
          onPress: commands.remove,
        },
      ]}
    />
  );
}
