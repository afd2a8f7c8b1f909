import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

export const DELIVERY_APPEARANCE: Record<
  Schemas['DeliveryStatus'],
  { icon: IconName; tone: Tone }
> = {
  pending: { icon: 'send', tone: 'accent' },
  delayed: { icon: 'schedule', tone: 'task' },
  sent: { icon: 'check-circle', tone: 'success' },
  failed: { icon: 'error-outline', tone: 'danger' },
  skipped: { icon: 'remove-circle-outline', tone: 'neutral' },
};
