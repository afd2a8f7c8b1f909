import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { useDeliveries } from '@/hooks/use-deliveries';

import { DELIVERY_APPEARANCE } from './delivery-appearance';

interface DeliveryBannerProps {
  readonly meetingId: string;
  readonly kind: Schemas['DeliveryKind'];
  /** Opens the DeliverySheet. */
  readonly onShowDetails: () => void;
}

/** The state of the latest sending in one line. Renders nothing before the first. */
export function DeliveryBanner({ meetingId, kind, onShowDetails }: DeliveryBannerProps) {
  const { t } = useTranslation('minutes');
  const { summary, message } = useDeliveries(meetingId, kind);
  if (!summary) return null;
  return (
    <Banner
      message={message}
      action={{ label: t('deliveries.details'), onPress: onShowDetails }}
      {...DELIVERY_APPEARANCE[summary.status]}
    />
  );
}
