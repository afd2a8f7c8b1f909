import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { updateParticipant } from '@/api/meetings';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import type { ModalProps } from '@/components/ui/BaseModal';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { useStoreMeeting } from '@/hooks/meetings/use-store-meeting';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useApiClient } from '@/hooks/use-api-client';
import { joinDetails } from '@/utils/formatters';
import type { ParticipantEntry } from '@/utils/meetings/participant-entries';
import { getDisplayName } from '@/utils/person';

import { ParticipantDialog } from './ParticipantDialog';

const ATTENDANCE_TONES = { present: 'success', apologies: 'task', absent: 'neutral' } as const;

interface PeopleSheetProps extends ModalProps {
  readonly meeting: Schemas['Meeting'];
  readonly onTakeAttendance: () => void;
}

export function PeopleSheet({ meeting, onTakeAttendance, ...modalProps }: PeopleSheetProps) {
  const { t } = useTranslation(['meetings', 'common']);
  const navigation = useNavigation();
  const client = useApiClient();
  const storeMeeting = useStoreMeeting();
  const isOnline = useIsOnline();
  const offlineReason = useOfflineReason();
  const [editedEntry, setEditedEntry] = useState<ParticipantEntry | null>(null);

  async function saveParticipant({ id, email, name }: ParticipantEntry) {
    if (!id) return;
    const path = { meetingId: meeting.id, participantId: id };
    storeMeeting(await updateParticipant(client, path, { email, name }));
  }

  function addPeople() {
    modalProps.onClose();
    navigation.navigate('MeetingForm', { meetingId: meeting.id });
  }

  const footer = meeting.canEdit && (
    <ButtonRow>
      <Button
        variant="soft"
        label={t('people.add')}
        disabledReason={offlineReason}
        onPress={addPeople}
      />
      <Button label={t('people.takeAttendance')} onPress={onTakeAttendance} />
    </ButtonRow>
  );

  return (
    <Sheet title={t('fields.participants')} isScrollable={false} footer={footer} {...modalProps}>
      <FlatList
        data={meeting.participants}
        style={styles.list}
        initialNumToRender={10}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item }) => (
          <PersonRow
            participant={item}
            onEdit={meeting.canEdit && isOnline ? setEditedEntry : undefined}
          />
        )}
        ItemSeparatorComponent={Divider}
      />
      <ParticipantDialog
        participant={editedEntry}
        usedEmails={meeting.participants.map(({ email }) => email)}
        onSave={saveParticipant}
        onClose={() => setEditedEntry(null)}
      />
    </Sheet>
  );
}

interface PersonRowProps {
  readonly participant: Schemas['Participant'];
  readonly onEdit?: (entry: ParticipantEntry) => void;
}

function PersonRow({ participant, onEdit }: PersonRowProps) {
  const { t } = useTranslation(['meetings', 'common']);
  const { id, email, name, attendance, isOrganizer } = participant;
  const person = { email: email ?? id, name };
  const isEditable = onEdit && email && !isOrganizer;
  return (
    <Row
      gutter={<Avatar person={person} size={36} />}
      title={getDisplayName(person)}
      subtitle={joinDetails([
        isOrganizer && t('people.organizer'),
        participant.isGuest && t('people.guest'),
        name && email,
      ])}
      accessory={
        attendance && (
          <Badge label={t(`common:attendance.${attendance}`)} tone={ATTENDANCE_TONES[attendance]} />
        )
      }
      trailingControl={
        isEditable && (
          <IconButton
            icon="edit"
            size={20}
            color="textMuted"
            label={t('participant.edit', { name: getDisplayName(person) })}
            onPress={() => onEdit({ ...participant, email })}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
});
