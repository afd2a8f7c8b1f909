import { addMinutes } from 'date-fns/addMinutes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormatters } from '@/hooks/use-formatters';
import { createStyles } from '@/hooks/use-theme';
import { getDurationWarning, listStartOffsets, sumMinutes } from '@/utils/agenda/agenda-schedule';

// With more segments than this, the gaps between them would hide the bar.
const MAX_SEGMENT_COUNT = 30;

interface PlannedTimeProps {
  readonly meeting: Schemas['Meeting'];
  readonly items: readonly Schemas['AgendaItem'][];
}

export function PlannedTime({ meeting, items }: PlannedTimeProps) {
  const styles = useStyles();
  const { t } = useTranslation('agenda');
  const { formatTime, formatDuration } = useFormatters();
  const { startsAt, durationMin, canEdit, finishedAt } = meeting;
  const planned = sumMinutes(items);
  const barMinutes = Math.max(planned, durationMin);
  const offsets = items.length > MAX_SEGMENT_COUNT ? [] : listStartOffsets(items);
  const warning = canEdit && !finishedAt ? getDurationWarning(planned, durationMin) : null;
  const label = t('plan.total', { planned, available: durationMin });

  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="caption" weight="semibold" isTabular>
          {label}
        </AppText>
        {startsAt && planned > 0 && (
          <AppText variant="caption" color="textMuted" isTabular>
            {t('plan.ends', { time: formatTime(addMinutes(startsAt, planned)) })}
          </AppText>
        )}
      </View>
      <ProgressBar
        label={label}
        fraction={planned / barMinutes}
        boundaries={offsets.filter((offset) => offset > 0).map((offset) => offset / barMinutes)}
        color={planned > durationMin ? 'task' : 'accent'}
      />
      {warning && (
        <Banner
          tone="task"
          icon="schedule"
          message={t(`plan.${warning}`, {
            duration: formatDuration(Math.abs(planned - durationMin)),
          })}
          style={styles.warning}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: 6, paddingTop: spacing.sm, paddingBottom: spacing.md },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  warning: { marginTop: spacing.xs },
}));
