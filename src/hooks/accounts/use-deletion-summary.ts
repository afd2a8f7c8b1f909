import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useFormatters } from '@/hooks/use-formatters';

const RECORD_KINDS = ['meeting', 'task', 'document', 'privateNote', 'template'] as const;

/** Returns describeDeletion, which names everything that deleting the account removes. */
export function useDeletionSummary(): (preview: Schemas['DeletionPreview']) => string {
  const { t } = useTranslation('team');
  const { formatList } = useFormatters();
  return (preview) => {
    const counts = RECORD_KINDS.filter((kind) => preview[`${kind}Count`] > 0).map((kind) =>
      t(`counts.${kind}`, { count: preview[`${kind}Count`] }),
    );
    return t('deletion.summary', { records: formatList([t('deletion.account'), ...counts]) });
  };
}
