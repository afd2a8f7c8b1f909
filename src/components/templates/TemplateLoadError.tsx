import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

/** A banner instead of an ErrorState, because the ready-made templates remain usable. */
export function TemplateLoadError({ onRetry }: { readonly onRetry: () => void }) {
  const { t } = useTranslation(['templates', 'common']);
  return (
    <Banner
      icon="error-outline"
      message={t('loadFailed')}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
