import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  /** Also borders and tracks. */
  control: '#ECE8DF',
  accentTint: '#F4EBD5',
  accent: '#D4B068',
  onAccent: '#17130A',
  accentText: '#7A5A16',
  progress: '#A47C28',
  textPrimary: '#1C1A17',
  textSecondary: '#615C52',
  success: '#276B3A',
  warning: '#8A5300',
  error: '#B3261E',
  scrim: '#17130A73',
} as const;

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, `#${string}`>;

const DARK_COLORS: Colors = {
  background: '#121211',
  surface: '#1D1C1A',
  control: '#2E2C29',
  accentTint: '#332C1D',
  accent: '#D4B068',
  onAccent: '#17130A',
  accentText: '#DDBB78',
  progress: '#D4B068',
  textPrimary: '#F1EEE8',
  textSecondary: '#ABA69B',
  success: '#7CC98F',
  warning: '#F2B45A',
  error: '#F28B82',
  scrim: '#000000A6',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};

/** Coins are gold in both themes. */
export const COIN_COLORS = { highlight: '#F0DBA6', shade: '#C9A250', rim: '#A47C28' };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 };
export const radii = { control: 14, card: 18, sheet: 32, pill: 999 };
export const sizes = {
  touchTarget: 44,
  button: 50,
  row: 52,
  icon: 20,
  smallIcon: 16,
  headerIcon: 24,
  /** Content keeps this width, centred, on a tablet. */
  maxContentWidth: 600,
};
export const opacities = { pressed: 0.7, disabled: 0.4 };
export const durations = { fast: 150, normal: 250, progress: 300 };

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  serif: 'Literata_400Regular',
  serifSemibold: 'Literata_600SemiBold',
} as const;

function defineText(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

function defineFigure(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight, fontVariant: ['tabular-nums'] };
}

export const typography = {
  pageTitle: defineText(fontFamilies.serifSemibold, 28, 36),
  question: defineText(fontFamilies.serifSemibold, 24, 33),
  sectionTitle: defineText(fontFamilies.serifSemibold, 22, 30),
  heading: defineText(fontFamilies.semibold, 17, 24),
  body: defineText(fontFamilies.regular, 16, 24),
  bodyMedium: defineText(fontFamilies.medium, 16, 24),
  bodyStrong: defineText(fontFamilies.semibold, 16, 24),
  small: defineText(fontFamilies.regular, 14, 20),
  smallStrong: defineText(fontFamilies.semibold, 14, 20),
  caption: defineText(fontFamilies.regular, 12, 16),
  captionStrong: defineText(fontFamilies.semibold, 12, 16),
  figureHuge: defineFigure(fontFamilies.semibold, 56, 64),
  figureLarge: defineFigure(fontFamilies.bold, 32, 40),
  figure: defineFigure(fontFamilies.bold, 24, 30),
  figureSmall: defineFigure(fontFamilies.semibold, 17, 24),
};

export type TextVariant = keyof typeof typography;
