import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAsyncAction } from '@/hooks/use-async-action';
import { useTheme } from '@/hooks/use-theme';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  readonly onRefresh: () => Promise<unknown>;
}

/** A list's refreshControl. It spins until onRefresh settles, and not for background refetches. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps) {
  const { colors } = useTheme();
  const { run, isPending } = useAsyncAction(onRefresh);
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={run}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
}
