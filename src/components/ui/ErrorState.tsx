import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/use-error-message';
import { useScreenReaderMessage } from '@/hooks/use-screen-reader-message';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  readonly error: unknown;
  readonly onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message = getErrorMessage(error);
  useScreenReaderMessage(message);
  return (
    <EmptyState
      icon="error-outline"
      title={t('loadFailed')}
      message={message}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
