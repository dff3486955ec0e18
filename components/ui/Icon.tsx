import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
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
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
