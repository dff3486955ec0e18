import type { LucideIcon } from 'lucide-react-native';
import { layout } from '@/theme/layout';
import { useTheme } from '@/theme/theme-context';
import { radii, sizes } from '@/theme/tokens';
import { Icon } from './Icon';
import { PressableOpacity, type PressableOpacityProps } from './PressableOpacity';

interface IconButtonProps extends Omit<PressableOpacityProps, 'onPress'> {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: 'plain' | 'filled' | 'accent';
  /** `square` has the corners of a Button, to stand beside one. */
  shape?: 'circle' | 'square';
  size?: number;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  shape = 'circle',
  size = sizes.touchTarget,
  iconSize,
  style,
  ...pressableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  const backgroundColor = { plain: undefined, filled: colors.control, accent: colors.accent }[
    variant
  ];
  const borderRadius = shape === 'circle' ? radii.pill : radii.control;
  return (
    <PressableOpacity
      aria-label={label}
      onPress={() => onPress()}
      style={[layout.centered, { width: size, height: size, borderRadius, backgroundColor }, style]}
      {...pressableProps}
    >
      <Icon icon={icon} size={iconSize} color={variant === 'accent' ? 'onAccent' : 'textPrimary'} />
    </PressableOpacity>
  );
}
