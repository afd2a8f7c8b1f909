import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/hooks/use-theme';

const MIN_BUTTON_WIDTH = 130;

/** Lays buttons out at equal widths, and stacks them when large text makes them too wide. */
export function ButtonRow({ children }: { readonly children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const useStyles = createStyles(({ spacing, fontScale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale },
}));
