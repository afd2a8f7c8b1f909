import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/theme';

const STATUS_TONES: Record<Schemas['MeetingStatus'], Tone> = {
  draft: 'neutral',
  scheduled: 'accent',
  held: 'task',
  minutesSent: 'success',
  cancelled: 'danger',
};

export function MeetingStatusBadge({ status }: { readonly status: Schemas['MeetingStatus'] }) {
  const { t } = useTranslation('meetings');
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
