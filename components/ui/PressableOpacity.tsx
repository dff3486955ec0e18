import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacities } from '@/theme/tokens';

export interface PressableOpacityProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The press and disabled feedback of every control. */
export function PressableOpacity({ style, disabled, ...pressableProps }: PressableOpacityProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        disabled && { opacity: opacities.disabled },
      ]}
      {...pressableProps}
    />
  );
}
