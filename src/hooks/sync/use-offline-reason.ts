import { useTranslation } from 'react-i18next';

import { useIsOnline } from './use-connectivity';

/** The `disabledReason` of an action that needs a connection; undefined while online. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation();
  return useIsOnline() ? undefined : t('needsConnection');
}
