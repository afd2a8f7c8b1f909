import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function RenderFailure({ onRetry }: { readonly onRetry: () => void }) {
  const { t } = useTranslation();
  const contentStyle = useScrollContentStyle('window');
  return (
    <Screen>
      <ScrollView contentContainerStyle={contentStyle}>
        <EmptyState
          icon="error-outline"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
        />
      </ScrollView>
    </Screen>
  );
}

/** Replaces children that throw while rendering with a message; Retry mounts them again. */
export class ErrorBoundary extends Component<
  { readonly children: ReactNode },
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  // After a failure in the first render, the navigator never hides the splash screen.
  componentDidCatch() {
    hideSplashScreen();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RenderFailure onRetry={() => this.setState({ hasError: false })} />;
  }
}
