import { View, type StyleProp, type ViewStyle } from 'react-native';

import { TONES, type Tone } from '@/constants/theme';
import { useScreenReaderMessage } from '@/hooks/use-screen-reader-message';
import { createStyles, useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  readonly message: string;
  readonly icon?: IconName;
  readonly tone?: Tone;
  readonly action?: { readonly label: string; readonly onPress: () => void };
  readonly style?: StyleProp<ViewStyle>;
}

/** A lasting status message, announced to screen readers when it changes. */
export function Banner({ message, icon, tone = 'neutral', action, style }: BannerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = tone === 'neutral' ? 'text' : TONES[tone].text;
  useScreenReaderMessage(message);
  return (
    <View style={[styles.banner, { backgroundColor: colors[TONES[tone].fill] }, style]}>
      <View style={styles.status}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText
          role={tone === 'danger' ? 'alert' : 'status'}
          variant="label"
          color={color}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {action && <Button variant="text" size="compact" {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii, fontScale }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
  status: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170 * fontScale,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  message: { flex: 1, minWidth: 0 },
}));
