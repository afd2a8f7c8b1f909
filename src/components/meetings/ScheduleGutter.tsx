import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { TimeGutter } from '@/components/ui/TimeGutter';
import { useFormatters } from '@/hooks/use-formatters';

type ScheduleGutterProps = Pick<Schemas['Meeting'], 'startsAt' | 'durationMin'>;

export function ScheduleGutter({ startsAt, durationMin }: ScheduleGutterProps) {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormatters();
  // "90 min" fits the gutter on one line, and "1 h 30 min" does not.
  const duration =
    durationMin % 60 === 0
      ? formatDuration(durationMin)
      : t('duration.minutes', { minutes: durationMin });
  return <TimeGutter time={startsAt ? formatTime(startsAt) : undefined} duration={duration} />;
}
