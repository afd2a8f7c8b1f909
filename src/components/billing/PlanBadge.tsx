import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useToday } from '@/hooks/use-now';
import { useCurrentUser } from '@/hooks/use-session';
import { countDaysBetween, toCalendarDate } from '@/utils/calendar-date';

export function PlanBadge() {
  const { t } = useTranslation('billing');
  const { plan, trialEndsAt } = useCurrentUser();
  const today = useToday();

  if (plan === 'pro') return <Badge tone="success" label={t('badge.pro')} />;
  if (!trialEndsAt) return <Badge tone="neutral" label={t('badge.free')} />;
  const dayCount = countDaysBetween(today, toCalendarDate(new Date(trialEndsAt)));
  if (plan === 'free' || dayCount < 0)
    return <Badge tone="neutral" label={t('badge.trialEnded')} />;
  const label = dayCount === 0 ? t('badge.trialEndsToday') : t('badge.trial', { count: dayCount });
  return <Badge tone="task" label={label} />;
}
