import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Schemas } from '@/api/types';
import { SendAgendaButton } from '@/components/announcements/SendAgendaButton';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';

interface AgendaBarProps {
  readonly meeting: Schemas['Meeting'];
  readonly onTakeNotes: () => void;
}

/** Collapses for the keyboard but stays mounted, because SendAgendaButton's sheets have inputs. */
export function AgendaBar({ meeting, onTakeNotes }: AgendaBarProps) {
  const { t } = useTranslation('agenda');
  const navigation = useNavigation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // Screen leaves the bottom inset under the keyboard, so the list must still end above it.
  const insets = useSafeAreaInsets();
  return (
    <View style={isKeyboardVisible && [styles.collapsed, { marginBottom: insets.bottom }]}>
      <BottomBar>
        {meeting.canReadMinutes ? (
          <Button
            icon="description"
            label={t('openMinutes')}
            onPress={() => navigation.navigate('Minutes', { meetingId: meeting.id })}
          />
        ) : (
          <ButtonRow>
            {meeting.canEdit && <SendAgendaButton meeting={meeting} />}
            <Button
              icon="edit-note"
              label={t(meeting.canContribute ? 'takeNotes' : 'readNotes')}
              onPress={onTakeNotes}
            />
          </ButtonRow>
        )}
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  collapsed: { height: 0, overflow: 'hidden' },
});
