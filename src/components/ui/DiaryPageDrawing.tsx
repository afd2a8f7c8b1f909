import { View } from 'react-native';

import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-now';
import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

const RULED_LINE_COUNT = 4;

/** A blank diary page with today's day number, or icon, in its corner. */
export function DiaryPageDrawing({ icon }: { readonly icon?: IconName }) {
  const styles = useStyles();
  const { formatDayOfMonth } = useFormatters();
  const today = useToday();
  return (
    <View aria-hidden>
      <Card style={styles.page}>
        <View style={styles.header}>
          <View style={styles.titleLine} />
          {icon ? (
            <Icon name={icon} size={28} color="accent" />
          ) : (
            <AppText variant="cardTitle" color="accent" allowFontScaling={false}>
              {formatDayOfMonth(today)}
            </AppText>
          )}
        </View>
        {Array.from({ length: RULED_LINE_COUNT }, (_, index) => (
          <View key={index} style={styles.ruledLine} />
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  page: { width: 150, paddingBottom: spacing.md, transform: [{ rotate: '-3deg' }] },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: 48,
    borderBottomWidth: 1,
    borderBottomColor: colors.accent,
  },
  titleLine: { width: 56, height: 8, borderRadius: 4, backgroundColor: colors.border },
  ruledLine: { height: 26, borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
