import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';

export function SectionLabel({ children }: { readonly children: string }) {
  const styles = useStyles();
  return (
    <AppText role="heading" variant="overline" color="textMuted" style={styles.label}>
      {children}
    </AppText>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  label: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
