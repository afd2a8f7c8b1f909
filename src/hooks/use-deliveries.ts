import { useTranslation } from 'react-i18next';

import { getDeliveriesResource } from '@/api/deliveries';
import type { Schemas } from '@/api/types';
import { DELIVERY_POLL_INTERVAL_MS } from '@/constants/polling';
import { getDisplayedData } from '@/sync/displayed-data';
import { summarizeDeliveries } from '@/utils/deliveries';

import { useResource, useSyncSelector } from './sync/use-resource';

/** The latest sending of one kind, polled while the server is working on it. */
export function useDeliveries(meetingId: string, kind: Schemas['DeliveryKind'], isEnabled = true) {
  const { t } = useTranslation('minutes');
  const resource = getDeliveriesResource(meetingId, kind);
  const deliveries = useSyncSelector((sync) => getDisplayedData(sync, resource))?.items ?? [];
  const summary = summarizeDeliveries(deliveries);
  const { error, refresh } = useResource(
    isEnabled ? resource : null,
    summary?.isInProgress ? DELIVERY_POLL_INTERVAL_MS : undefined,
  );

  function describeProgress(): string {
    if (!summary) return '';
    const { status, counts, totalCount } = summary;
    if (status === 'pending') {
      return t('deliveries.summary.pending', { sent: counts.sent, total: totalCount });
    }
    return t(`deliveries.summary.${status}`, { count: counts[status] });
  }

  return { deliveries, summary, message: describeProgress(), error, refresh };
}
