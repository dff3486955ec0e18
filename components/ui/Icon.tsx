import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/theme/theme-context';
import { type ColorName, sizes } from '@/theme/tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = sizes.icon,
  strokeWidth = 1.75,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      size={size}
      strokeWidth={strokeWidth}
      style={styles.glyph}
    />
  );
}

// The defaults of a View, which an SVG lacks in a browser.
const styles = StyleSheet.create({ glyph: { position: 'relative', flexShrink: 0 } });
