import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/use-formatters';
import type { DateInput } from '@/utils/formatters';

import { AppText } from './AppText';

export function DayNumber({ date }: { readonly date: DateInput }) {
  const { formatDayOfMonth, formatMonthAbbreviation, formatLongDate } = useFormatters();
  return (
    <View accessible role="img" aria-label={formatLongDate(date)} style={styles.date}>
      <AppText variant="dayNumber" color="accent">
        {formatDayOfMonth(date)}
      </AppText>
      <AppText variant="overline" color="textMuted">
        {formatMonthAbbreviation(date)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  date: { alignItems: 'flex-end' },
});
