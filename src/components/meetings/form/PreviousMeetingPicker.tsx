import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { fetchMeeting } from '@/api/meetings';
import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import type { ModalProps } from '@/components/ui/BaseModal';
import { Divider } from '@/components/ui/Divider';
import { ErrorState } from '@/components/ui/ErrorState';
import { OptionRow } from '@/components/ui/OptionSheet';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { useMeetingList } from '@/hooks/meetings/use-meeting';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useFormatters } from '@/hooks/use-formatters';
import { joinDetails } from '@/utils/formatters';

interface PreviousMeetingPickerProps extends ModalProps {
  readonly selectedId: string | undefined;
  readonly onSelect: (meeting: Schemas['Meeting']) => void;
}

export function PreviousMeetingPicker({
  selectedId,
  onSelect,
  ...modalProps
}: PreviousMeetingPickerProps) {
  const { t } = useTranslation('meetings');
  const { formatDateTime } = useFormatters();
  const client = useApiClient();
  const { data, error, refresh, loadMore } = useMeetingList('organized');
  const select = useAsyncAction(async (meetingId: string) => {
    onSelect(await fetchMeeting(client, meetingId));
    modalProps.onClose();
  });

  function renderEmptyList() {
    if (data) return <AppText color="textMuted">{t('followUp.none')}</AppText>;
    return error ? (
      <ErrorState error={error} onRetry={refresh} />
    ) : (
      <Skeleton rowCounts={[3]} hasHeaders={false} />
    );
  }

  return (
    <Sheet title={t('followUp.pick')} isScrollable={false} {...modalProps}>
      <FlatList
        data={data?.items}
        style={[styles.list, select.isPending && styles.pending]}
        onEndReached={loadMore}
        initialNumToRender={12}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item }) => (
          <OptionRow
            label={item.title}
            description={joinDetails([
              item.startsAt ? formatDateTime(item.startsAt) : t('noDate'),
              t(`status.${item.status}`),
            ])}
            isSelected={item.id === selectedId}
            onPress={() => select.run(item.id)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={renderEmptyList()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  pending: { opacity: 0.6 },
});
