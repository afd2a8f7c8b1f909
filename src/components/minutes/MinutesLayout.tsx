import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApiError } from '@/api/api-error';
import type { Schemas } from '@/api/types';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';
import { createStyles } from '@/hooks/use-theme';

import { MinutesList } from './MinutesList';
import { MinutesSkeleton } from './MinutesSkeleton';

interface MinutesLayoutProps {
  readonly document: Schemas['MinutesDocument'] | undefined;
  readonly error: ApiError | undefined;
  readonly onRefresh: () => Promise<void>;
  readonly onEditSummary?: () => void;
  readonly actions: ReactNode;
  readonly notice?: ReactNode;
  readonly footer?: ReactNode;
  /** Sheets and dialogs. */
  readonly children?: ReactNode;
}

/** The Minutes screen in each of its states, for the current minutes and for a stored version. */
export function MinutesLayout({
  document,
  error,
  onRefresh,
  onEditSummary,
  actions,
  notice,
  footer,
  children,
}: MinutesLayoutProps) {
  const styles = useStyles();
  const { t } = useTranslation(['minutes', 'common']);
  const navigation = useNavigation();

  function renderContent() {
    if (document) {
      return (
        <MinutesList document={document} onRefresh={onRefresh} onEditSummary={onEditSummary} />
      );
    }
    if (error?.status === 404) {
      return (
        <EmptyState
          icon="menu-book"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ label: t('common:goBack'), variant: 'soft', onPress: navigation.goBack }}
        />
      );
    }
    if (error) return <ErrorState error={error} onRetry={onRefresh} />;
    return <MinutesSkeleton />;
  }

  return (
    <Screen footer={footer}>
      <HeaderBar title={t('title')} actions={document && actions} />
      <SyncBanner style={styles.margins} />
      {notice ? <View style={[styles.margins, styles.notice]}>{notice}</View> : null}
      {renderContent()}
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  margins: { marginHorizontal: spacing.screen },
  notice: { gap: spacing.sm, marginBottom: spacing.sm },
}));
