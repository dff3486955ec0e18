import { StyleSheet, Text, type TextProps } from 'react-native';
import { createStylesHook } from '@/theme/theme-context';
import { type ColorName, type TextVariant, typography } from '@/theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Large text needs less enlarging than body text to be read, and has less room to grow. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figureHuge: 1.15,
  figureLarge: 1.3,
  figure: 1.4,
  pageTitle: 1.4,
  question: 1.5,
  sectionTitle: 1.5,
  heading: 1.7,
};
const DEFAULT_MAX_FONT_SCALE = 2;
const variantStyles = StyleSheet.create(typography);
const alignmentStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const useColorStyles = createStylesHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }]))
);

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[variantStyles[variant], colorStyles[color], align && alignmentStyles[align], style]}
      {...textProps}
    />
  );
}
