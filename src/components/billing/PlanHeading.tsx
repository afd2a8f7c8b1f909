import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { BrandHeading } from '@/components/accounts/BrandHeading';
import { useFormatters } from '@/hooks/use-formatters';

export function PlanHeading({
  plan,
  trialEndsAt,
}: Pick<Schemas['Subscription'], 'plan' | 'trialEndsAt'>) {
  const { t } = useTranslation('billing');
  const { formatDate } = useFormatters();
  const state = plan === 'free' && trialEndsAt ? 'trialEnded' : plan;
  const date = trialEndsAt ? formatDate(trialEndsAt) : '';
  return (
    <BrandHeading
      hasLogo
      title={t(`heading.${state}.title`)}
      message={t(`heading.${state}.message`, { date })}
    />
  );
}
