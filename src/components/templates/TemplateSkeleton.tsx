import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/hooks/use-theme';

export function TemplateSkeleton() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.row}>
      <View style={styles.note} />
      <View style={styles.note} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, fontScale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
  note: {
    flexGrow: 1,
    flexBasis: 136 * fontScale,
    height: 160,
    borderRadius: spacing.xs,
    backgroundColor: colors.divider,
  },
}));
