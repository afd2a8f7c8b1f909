import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';

interface CardHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  /** A DayNumber makes this the diary's date header. */
  readonly trailing?: ReactNode;
}

export function CardHeader({ title, subtitle, trailing }: CardHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" weight="bold">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.accent,
  },
  titles: { flex: 1 },
}));
