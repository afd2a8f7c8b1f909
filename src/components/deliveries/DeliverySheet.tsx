import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { getDeliveriesResource, retryDelivery, skipDelivery } from '@/api/deliveries';
import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import type { ModalProps } from '@/components/ui/BaseModal';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { ErrorState } from '@/components/ui/ErrorState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { PromptDialog } from '@/components/ui/PromptDialog';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import { useSnapshots } from '@/hooks/sync/use-resource';
import { useApiClient } from '@/hooks/use-api-client';
import { useDeliveries } from '@/hooks/use-deliveries';
import { createStyles } from '@/hooks/use-theme';
import { sortDeliveries } from '@/utils/deliveries';
import { isValidEmailAddress, normalizeEmailAddress } from '@/utils/email-address';

import { DELIVERY_APPEARANCE } from './delivery-appearance';
import { DeliveryRow } from './DeliveryRow';

interface DeliverySheetProps extends ModalProps {
  readonly meetingId: string;
  readonly kind: Schemas['DeliveryKind'];
}

/** The progress and the result for each recipient of the meeting's latest emails of one kind. */
export function DeliverySheet({ meetingId, kind, ...modalProps }: DeliverySheetProps) {
  const styles = useStyles();
  const { t } = useTranslation(['minutes', 'common', 'accounts']);
  const client = useApiClient();
  const snapshots = useSnapshots();
  const isOnline = useIsOnline();
  const { deliveries, summary, message, error, refresh } = useDeliveries(
    meetingId,
    kind,
    modalProps.isVisible,
  );
  const [correctedDelivery, setCorrectedDelivery] = useState<Schemas['Delivery'] | null>(null);
  const resource = getDeliveriesResource(meetingId, kind);

  async function retryEmail(deliveryId: string, email?: string) {
    snapshots.replace(resource, await retryDelivery(client, { meetingId, deliveryId }, email));
  }

  async function skipEmail(deliveryId: string) {
    snapshots.replace(resource, await skipDelivery(client, { meetingId, deliveryId }));
  }

  async function correctAddress(address: string) {
    if (!correctedDelivery) return;
    await retryEmail(correctedDelivery.id, normalizeEmailAddress(address));
    void snapshots.refetchObserved();
  }

  return (
    <Sheet
      {...modalProps}
      title={t(`deliveries.title.${kind}`)}
      isScrollable={false}
      footer={<Button label={t('common:done')} onPress={modalProps.onClose} />}
    >
      {summary && <Banner message={message} {...DELIVERY_APPEARANCE[summary.status]} />}
      {summary?.isInProgress && (
        <ProgressBar label={message} fraction={summary.counts.sent / summary.totalCount} />
      )}
      <FlatList
        data={sortDeliveries(deliveries)}
        style={styles.list}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DeliveryRow
            delivery={item}
            onRetry={() => retryEmail(item.id)}
            onSkip={() => skipEmail(item.id)}
            onCorrectAddress={() => setCorrectedDelivery(item)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          summary && summary.status !== 'sent' && summary.status !== 'skipped' ? (
            <AppText variant="label" color="textMuted" style={styles.hint}>
              {t(`deliveries.hint.${isOnline ? summary.status : 'offline'}`)}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          error ? (
            <ErrorState error={error} onRetry={refresh} />
          ) : (
            <Skeleton rowCounts={[3]} hasHeaders={false} />
          )
        }
      />
      <PromptDialog
        isVisible={correctedDelivery !== null}
        title={t('deliveries.correctAddress')}
        message={t('deliveries.correctAddressMessage')}
        label={t('accounts:email')}
        initialValue={correctedDelivery?.email}
        submitLabel={t('deliveries.send')}
        inputProps={{ keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false }}
        validate={(text) =>
          isValidEmailAddress(text) ? null : t('accounts:fieldErrors.invalidEmail')
        }
        onSubmit={correctAddress}
        onClose={() => setCorrectedDelivery(null)}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flexGrow: 0 },
  hint: { paddingBottom: spacing.sm },
}));
