import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { layout } from '@/theme/layout';
import { type ColorName, sizes } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableOpacity, type PressableOpacityProps } from './PressableOpacity';

interface TextButtonProps extends Pick<PressableOpacityProps, 'aria-label' | 'disabled' | 'style'> {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  color?: ColorName;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'accentText',
  style,
  ...pressableProps
}: TextButtonProps) {
  return (
    <PressableOpacity onPress={() => onPress()} style={[styles.button, style]} {...pressableProps}>
      {icon && <Icon icon={icon} color={color} size={18} />}
      <AppText
        variant="smallStrong"
        color={color}
        maxFontSizeMultiplier={1.5}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
