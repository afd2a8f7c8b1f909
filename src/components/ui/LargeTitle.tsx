import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';

interface LargeTitleProps {
  readonly title: string;
  readonly actions?: ReactNode;
}

export function LargeTitle({ title, actions }: LargeTitleProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="screenTitle" style={styles.title}>
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
}));
