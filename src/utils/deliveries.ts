import type { Schemas } from '@/api/types';

type Delivery = Schemas['Delivery'];
type DeliveryStatus = Schemas['DeliveryStatus'];

const STATUSES_BY_URGENCY = ['failed', 'delayed', 'pending', 'sent', 'skipped'] as const;

export interface DeliverySummary {
  /** The most urgent status of any recipient. */
  readonly status: DeliveryStatus;
  readonly counts: Readonly<Record<DeliveryStatus, number>>;
  readonly totalCount: number;
  /** Whether the server is still attempting any email. */
  readonly isInProgress: boolean;
}

/** Returns null when nothing has been sent. */
export function summarizeDeliveries(deliveries: readonly Delivery[]): DeliverySummary | null {
  const counts = { failed: 0, delayed: 0, pending: 0, sent: 0, skipped: 0 };
  for (const { status } of deliveries) counts[status] += 1;
  const status = STATUSES_BY_URGENCY.find((each) => counts[each] > 0);
  if (!status) return null;
  const isInProgress = counts.pending + counts.delayed > 0;
  return { status, counts, totalCount: deliveries.length, isInProgress };
}

export function needsAttention({ status }: Delivery): boolean {
  return status === 'failed' || status === 'delayed';
}

/** Recipients who need attention come first. The others keep their order as their status changes. */
export function sortDeliveries(deliveries: readonly Delivery[]): Delivery[] {
  return [...deliveries].sort((a, b) => Number(needsAttention(b)) - Number(needsAttention(a)));
}
