import { Platform, type TextStyle } from 'react-native';

const lightColors = {
  background: '#F5F4F0',
  surface: '#FFFFFF',
  text: '#11181C',
  textMuted: '#5C656B',
  divider: '#E9ECEF',
  border: '#D9D7D0',
  accent: '#0A7EA4',
  onAccent: '#FFFFFF',
  accentText: '#076583',
  accentSoft: '#E1F0F4',
  decision: '#6244B5',
  decisionSoft: '#EFEBFA',
  task: '#9A4A06',
  taskSoft: '#FDF1DF',
  success: '#27702B',
  successSoft: '#E6F3E7',
  danger: '#B92222',
  dangerSoft: '#FCEAEA',
  onAvatar: '#1B1B1B',
  onTemplate: '#2E2A12',
  templateEdge: '#00000014',
  searchMatch: '#FFE66D',
  onSearchMatch: '#1B1B1B',
  switchThumb: '#FFFFFF',
  backdrop: '#000000',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  background: '#1A1A1A',
  surface: '#2C2C2C',
  text: '#ECEDEE',
  textMuted: '#A6ADB3',
  divider: '#404040',
  border: '#4A4A4A',
  accent: '#4DB8D9',
  onAccent: '#04202A',
  accentText: '#6CC8E4',
  accentSoft: '#1F3A43',
  decision: '#C3B2F8',
  decisionSoft: '#38314F',
  task: '#F5B560',
  taskSoft: '#45351D',
  success: '#8AD18E',
  successSoft: '#24392A',
  danger: '#FF9A91',
  dangerSoft: '#4A2626',
};

/** Text and fill colour pairs that reach a contrast of 4.5:1 in both schemes. */
export const TONES = {
  neutral: { text: 'textMuted', fill: 'divider' },
  accent: { text: 'accentText', fill: 'accentSoft' },
  decision: { text: 'decision', fill: 'decisionSoft' },
  task: { text: 'task', fill: 'taskSoft' },
  success: { text: 'success', fill: 'successSoft' },
  danger: { text: 'danger', fill: 'dangerSoft' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;

export const AVATAR_COLORS = [
  '#9FD8F0',
  '#FFCF8F',
  '#D5B8EE',
  '#B5E3A8',
  '#F7B6C8',
  '#A6DDD4',
] as const;
export const PROJECT_COLORS = [
  '#7986CB',
  '#4DB6AC',
  '#FFB74D',
  '#F06292',
  '#BA68C8',
  '#81C784',
  '#4FC3F7',
  '#A1887F',
] as const;
export const TEMPLATE_COLORS = ['#FFEE99', '#BFE3FB', '#D2EFB1', '#FFD5A6', '#FFCADB'] as const;
export const LOGO_COLORS = {
  background: lightColors.accent,
  page: lightColors.surface,
  spine: lightColors.searchMatch,
  line: '#9CCBDB',
};

export const FONT_WEIGHTS = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

/** Limits the system font scale for titles and for text in a box that cannot grow. */
export const MAX_FONT_MULTIPLIER = 1.3;

const SERIF_FONT = Platform.select({ ios: 'ui-serif', default: 'serif' });

const baseTypography = {
  screenTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  cardTitle: { fontSize: 24, lineHeight: 29, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  dayNumber: { fontSize: 30, lineHeight: 33, fontWeight: '700', letterSpacing: -0.5 },
  serifTitle: { fontSize: 26, lineHeight: 32, fontWeight: '700', fontFamily: SERIF_FONT },
  serifHeading: { fontSize: 18, lineHeight: 24, fontWeight: '700', fontFamily: SERIF_FONT },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof baseTypography;

const TEXT_SIZE_SCALES = { small: 0.9, default: 1, large: 1.15, largest: 1.3 };

const metrics = {
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, screen: 16, cardGap: 12, cardPadding: 14 },
  radii: {
    checkbox: 5,
    badge: 6,
    card: 8,
    control: 10,
    group: 12,
    sheet: 16,
    chip: 18,
    round: 999,
  },
  sizes: {
    touchTarget: 44,
    headerBar: 52,
    button: 50,
    input: 48,
    row: 48,
    chip: 36,
    accentEdge: 3,
    maxContentWidth: 640,
    /** Bottom padding that lets a list scroll clear of FloatingButton. */
    floatingButtonClearance: 96,
  },
  shadows: { card: '0 1px 2px rgba(0, 0, 0, 0.1)', floating: '0 4px 12px rgba(0, 0, 0, 0.22)' },
  motionDurationMs: 200,
};

export interface Theme extends Readonly<typeof metrics> {
  readonly scheme: 'light' | 'dark';
  readonly colors: Record<ColorName, string>;
  readonly typography: Record<TextVariant, TextStyle & { fontSize: number; lineHeight: number }>;
  /** The text size preference times the system font scale. Multiply a box that holds text by it. */
  readonly fontScale: number;
}

export function createTheme(
  scheme: Theme['scheme'],
  textSize: keyof typeof TEXT_SIZE_SCALES,
  systemFontScale: number,
): Theme {
  const textScale = TEXT_SIZE_SCALES[textSize];
  // React Native applies systemFontScale to text itself, so typography carries only textScale.
  const scaledEntries = Object.entries(baseTypography).map(([variant, style]) => [
    variant,
    {
      ...style,
      fontSize: Math.round(style.fontSize * textScale),
      lineHeight: Math.round(style.lineHeight * textScale),
    },
  ]);
  return {
    ...metrics,
    scheme,
    colors: scheme === 'dark' ? darkColors : lightColors,
    typography: Object.fromEntries(scaledEntries),
    fontScale: textScale * systemFontScale,
  };
}
