import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import type { ModalProps } from '@/components/ui/BaseModal';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { ErrorState } from '@/components/ui/ErrorState';
import { LinkedText } from '@/components/ui/LinkedText';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { useMeeting } from '@/hooks/meetings/use-meeting';
import { useFormatters } from '@/hooks/use-formatters';
import { useTheme } from '@/hooks/use-theme';
import type { StackNavigation } from '@/navigation/types';
import { joinDetails } from '@/utils/formatters';
import { listDecisions } from '@/utils/notes/decisions';

interface PreviousMeetingSheetProps extends ModalProps {
  readonly previousMeeting: Schemas['MeetingLink'];
}

/** The previous meeting's decisions. They load while the sheet is closed, for use offline. */
export function PreviousMeetingSheet({
  previousMeeting,
  ...modalProps
}: PreviousMeetingSheetProps) {
  const { t } = useTranslation('meetings');
  const navigation = useNavigation<StackNavigation>();
  const { formatShortDate } = useFormatters();
  const { id, title, startsAt } = previousMeeting;
  const { data, error, isLoading, refresh } = useMeeting(id);

  function openMeeting() {
    modalProps.onClose();
    navigation.push('Meeting', { meetingId: id });
  }

  return (
    <Sheet
      title={joinDetails([title, startsAt && formatShortDate(startsAt)])}
      isScrollable={!data}
      footer={<Button variant="soft" label={t('chain.open')} onPress={openMeeting} />}
      {...modalProps}
    >
      {isLoading && <Skeleton rowCounts={[2]} hasHeaders={false} />}
      {error && !data && <ErrorState error={error} onRetry={refresh} />}
      {data && <DecisionList meeting={data} />}
    </Sheet>
  );
}

function DecisionList({ meeting }: { readonly meeting: Schemas['Meeting'] }) {
  const { t } = useTranslation(['meetings', 'notes']);
  const { colors } = useTheme();
  const itemTitles = new Map(meeting.agendaItems.map(({ id, title }) => [id, title]));
  return (
    <FlatList
      data={listDecisions(meeting.notes)}
      style={styles.list}
      renderItem={({ item }) => (
        <Row
          stripeColor={colors.decision}
          subtitle={joinDetails([
            item.agendaItemId && itemTitles.get(item.agendaItemId),
            item.motion?.outcome === 'defeated' && t('notes:motion.heading.defeated'),
          ])}
        >
          <LinkedText>{item.text}</LinkedText>
        </Row>
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<SectionLabel>{t('chain.decisions')}</SectionLabel>}
      ListEmptyComponent={<AppText color="textMuted">{t('chain.noDecisions')}</AppText>}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
});
