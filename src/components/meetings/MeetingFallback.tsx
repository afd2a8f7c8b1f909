import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { ApiError } from '@/api/api-error';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import type { StackNavigation } from '@/navigation/types';

import { MeetingSkeleton } from './MeetingSkeleton';

interface MeetingFallbackProps {
  readonly error?: ApiError;
  readonly onRetry: () => void;
}

/** The screen of a meeting that is loading, failed to load, or was not found. */
export function MeetingFallback({ error, onRetry }: MeetingFallbackProps) {
  const { t } = useTranslation('meetings');
  const navigation = useNavigation<StackNavigation>();
  const contentStyle = useScrollContentStyle('window');
  const isNotFound = error?.code === 'not_found';
  return (
    <Screen>
      <HeaderBar />
      <ScrollView contentContainerStyle={contentStyle}>
        {!error && <MeetingSkeleton />}
        {error && !isNotFound && <ErrorState error={error} onRetry={onRetry} />}
        {isNotFound && (
          <EmptyState
            icon="event-busy"
            title={t('unavailable.title')}
            message={t('unavailable.message')}
            action={{
              label: t('unavailable.back'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Meetings' }),
            }}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
