import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SkeletonLine } from '@/components/ui/Skeleton';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { createStyles } from '@/hooks/use-theme';

const HEADING_WIDTHS = ['55%', '40%', '48%'] as const;

/** The first-load placeholder, in the shape of the title, attendance, summary and agenda items. */
export function MinutesSkeleton() {
  const styles = useStyles();
  const { t } = useTranslation();
  const contentStyle = useScrollContentStyle('window');
  return (
    <ScrollView tabIndex={0} contentContainerStyle={contentStyle}>
      <View accessible role="progressbar" aria-label={t('loading')}>
        <Card edgeColor="border" style={styles.page}>
          <View>
            <SkeletonLine width="45%" height={10} />
            <SkeletonLine width="80%" height={26} />
            <SkeletonLine width="65%" height={10} />
          </View>
          <Divider />
          <SkeletonLine width="85%" />
          <View style={styles.summary} />
          {HEADING_WIDTHS.map((width) => (
            <View key={width}>
              <SkeletonLine width={width} height={18} />
              <SkeletonLine width="100%" />
              <SkeletonLine width="70%" />
            </View>
          ))}
        </Card>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  page: { gap: spacing.md, paddingVertical: spacing.lg },
  summary: { height: 96, borderRadius: radii.control, backgroundColor: colors.background },
}));
