import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useFormatters } from '@/hooks/use-formatters';

/** Returns the function that names a version of the minutes by what happened to it. */
export function useVersionLabel(): (version: Schemas['MinutesVersionSummary']) => string {
  const { t } = useTranslation('minutes');
  const { formatDate, formatDateTime } = useFormatters();
  return ({ approvedAt, sentAt }) => {
    if (approvedAt) return t('versions.approved', { date: formatDate(approvedAt) });
    return sentAt ? t('versions.sent', { date: formatDateTime(sentAt) }) : t('versions.shared');
  };
}
