import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '@/theme/theme-context';
import { type ColorName, durations, radii } from '@/theme/tokens';

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  height?: number;
  trackColor?: ColorName;
}

/** Decorative: the text beside a bar states the progress. */
export function ProgressBar({ fraction, height = 6, trackColor = 'control' }: ProgressBarProps) {
  const { colors } = useTheme();
  const shape = { height, borderRadius: radii.pill };
  const fillWidth = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%`, { duration: durations.progress }),
  }));
  return (
    <View
      aria-hidden
      style={[shape, { alignSelf: 'stretch', backgroundColor: colors[trackColor] }]}
    >
      <Animated.View
        style={[
          shape,
          { minWidth: fraction > 0 ? height : 0, backgroundColor: colors.progress },
          fillWidth,
        ]}
      />
    </View>
  );
}
