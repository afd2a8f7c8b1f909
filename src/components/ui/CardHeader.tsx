import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';

interface CardHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  /** A DayNumber makes this the diary's date header. */
  readonly trailing?: ReactNode;
  readonly ruleColor?: ColorName;
}

export function CardHeader({ title, subtitle, trailing, ruleColor = 'accent' }: CardHeaderProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.header, { borderBottomColor: colors[ruleColor] }]}>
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

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
  },
  titles: { flex: 1 },
}));
