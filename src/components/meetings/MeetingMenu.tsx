import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { SHARE_ICON } from '@/components/minutes/ExportButton';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { ModalProps } from '@/components/ui/BaseModal';
import { useCreateMeeting } from '@/hooks/meetings/use-create-meeting';
import { useMeetingCommands } from '@/hooks/meetings/use-meeting-commands';
import { useMeetingShortcuts } from '@/hooks/meetings/use-meeting-shortcuts';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { listRegularItems } from '@/utils/agenda/agenda-items';

interface MeetingMenuProps extends ModalProps {
  readonly meeting: Schemas['Meeting'];
  /** The menu then also offers what the large header does. */
  readonly isHeaderCompact: boolean;
  readonly onOpenSheet: (
    name: 'details' | 'people' | 'previous' | 'export' | 'template' | 'handOver',
  ) => void;
}

export function MeetingMenu({
  meeting,
  isHeaderCompact,
  onOpenSheet,
  isVisible,
  onClose,
}: MeetingMenuProps) {
  const { t } = useTranslation(['meetings', 'templates', 'team']);
  const navigation = useNavigation();
  const createMeeting = useCreateMeeting();
  const commands = useMeetingCommands(meeting);
  const disabledReason = useOfflineReason();
  const { id, canEdit, canDelete, isOrganizer, status } = meeting;
  const headerActions: SheetAction[] = [
    ...useMeetingShortcuts(meeting, () => onOpenSheet('previous')),
    { label: t('fields.participants'), icon: 'group', onPress: () => onOpenSheet('people') },
    { label: t('details.title'), icon: 'notes', onPress: () => onOpenSheet('details') },
    { label: t('menu.exportAgenda'), icon: SHARE_ICON, onPress: () => onOpenSheet('export') },
  ];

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
        ...(isHeaderCompact ? headerActions : []),
        isOrganizer &&
          status !== 'draft' && {
            label: t('menu.followUp'),
            icon: 'event-repeat',
            disabledReason,
            onPress: () => createMeeting({ previousMeetingId: id }),
          },
        { label: t('details.copy'), icon: 'content-copy', onPress: commands.copyDetails },
        listRegularItems(meeting).length > 0 && {
          label: t('templates:saveAs'),
          icon: 'sticky-note-2',
          disabledReason,
          onPress: () => onOpenSheet('template'),
        },
        canEdit &&
          meeting.participants.length > 1 && {
            label: t('team:handOver.title'),
            icon: 'swap-horiz',
            disabledReason,
            onPress: () => onOpenSheet('handOver'),
          },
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
