import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  FONT_WEIGHTS,
  MAX_FONT_MULTIPLIER,
  type ColorName,
  type TextVariant,
} from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

// Titles are large already; at the full system scale a single word is wider than a phone.
const TITLE_MIN_FONT_SIZE = 24;

export interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly weight?: keyof typeof FONT_WEIGHTS;
  readonly align?: TextStyle['textAlign'];
  /** Uses digits of equal width, for times and counts. */
  readonly isTabular?: boolean;
  readonly isStruckThrough?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  isStruckThrough,
  style,
  ...textProps
}: AppTextProps) {
  const typography = useTypography();
  const colorStyles = useColorStyles();
  const isTitle = typography[variant].fontSize >= TITLE_MIN_FONT_SIZE;
  return (
    <Text
      maxFontSizeMultiplier={isTitle ? MAX_FONT_MULTIPLIER : undefined}
      style={[
        typography[variant],
        colorStyles[color],
        align && { textAlign: align },
        weight && { fontWeight: FONT_WEIGHTS[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        isStruckThrough && { textDecorationLine: 'line-through' },
        style,
      ]}
      {...textProps}
    />
  );
}

const useTypography = createStyles(({ typography }) => typography);

const useColorStyles = createStyles(({ colors }): Record<string, TextStyle> =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
