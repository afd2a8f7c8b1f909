import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
  /** Without a label the icon is decorative and hidden from screen readers. */
  readonly label?: string;
}

export function Icon({ name, size = 22, color = 'textMuted', label }: IconProps) {
  const { colors } = useTheme();
  const glyph = <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
  if (!label) return glyph;
  return (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  );
}
