import { View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '@/theme/theme-context';
import { type ColorName, durations, radii } from '@/theme/tokens';

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  height?: number;
  trackColor?: ColorName;
  /** False for the many bars of a grid, as each animation takes time to set up. */
  isAnimated?: boolean;
}

function AnimatedFill({ width, style }: { width: `${number}%`; style: ViewStyle }) {
  const animatedWidth = useAnimatedStyle(() => ({
    width: withTiming(width, { duration: durations.progress }),
  }));
  return <Animated.View style={[style, animatedWidth]} />;
}

/** Decorative: the text beside a bar states the progress. */
export function ProgressBar(props: ProgressBarProps) {
  const { fraction, height = 6, trackColor = 'control', isAnimated = true } = props;
  const { colors } = useTheme();
  const shape = { height, borderRadius: radii.pill };
  const width = `${fraction * 100}%` as const;
  const fill = { ...shape, minWidth: fraction > 0 ? height : 0, backgroundColor: colors.progress };
  return (
    <View
      aria-hidden
      style={[shape, { alignSelf: 'stretch', backgroundColor: colors[trackColor] }]}
    >
      {isAnimated ? (
        <AnimatedFill width={width} style={fill} />
      ) : (
        <View style={[fill, { width }]} />
      )}
    </View>
  );
}
