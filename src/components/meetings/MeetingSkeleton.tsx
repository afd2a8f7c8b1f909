import { View } from 'react-native';

import { Skeleton, SkeletonLine } from '@/components/ui/Skeleton';
import { createStyles } from '@/hooks/use-theme';

const TAB_COUNT = 4;

/** The first-load placeholder, in the shape of the date header, the tabs and the agenda. */
export function MeetingSkeleton() {
  const styles = useStyles();
  return (
    <>
      <SkeletonLine width="65%" height={24} color="border" />
      <SkeletonLine width="50%" color="border" />
      <View style={styles.people}>
        <SkeletonLine width="40%" height={24} color="border" />
      </View>
      <View style={styles.tabs}>
        {Array.from({ length: TAB_COUNT }, (_, index) => (
          <SkeletonLine key={index} width="16%" color="border" />
        ))}
      </View>
      <Skeleton rowCounts={[4]} hasHeaders={false} />
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  people: { justifyContent: 'center', minHeight: sizes.touchTarget },
  tabs: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    minHeight: sizes.touchTarget,
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
