import { View } from 'react-native';

import { useScaledWindow } from '@/hooks/use-scaled-window';
import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { DiaryPageDrawing } from './DiaryPageDrawing';
import type { IconName } from './Icon';

// In a shorter scaled window the drawing would push the text out of view.
const MIN_HEIGHT_FOR_DRAWING = 560;

interface EmptyStateProps {
  readonly title: string;
  readonly message: string;
  /** Replaces the day number on the drawing. */
  readonly icon?: IconName;
  readonly action?: {
    readonly label: string;
    readonly onPress: () => void;
    readonly icon?: IconName;
    readonly variant?: ButtonVariant;
  };
}

/** Fills its parent. As a ListEmptyComponent or inside a ScrollView it scrolls with large text. */
export function EmptyState({ title, message, icon, action }: EmptyStateProps) {
  const styles = useStyles();
  const { height } = useScaledWindow();
  return (
    <View style={styles.container}>
      {height >= MIN_HEIGHT_FOR_DRAWING && <DiaryPageDrawing icon={icon} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" weight="bold" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  texts: { gap: 6, maxWidth: 320, marginTop: spacing.sm },
  action: { minWidth: 160, maxWidth: '100%' },
}));
