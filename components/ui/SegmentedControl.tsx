import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { layout } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme-context';
import { durations, sizes, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { PressableOpacity } from './PressableOpacity';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const widthPercent = 100 / options.length;
  const selectedIndex = options.findIndex((option) => option.value === selectedValue);
  const pillPosition = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * widthPercent}%`, { duration: durations.fast }),
  }));
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <Animated.View style={[styles.pillFrame, { width: `${widthPercent}%` }, pillPosition]}>
        <View style={styles.pill} />
      </Animated.View>
      {options.map((option, index) => (
        <PressableOpacity
          key={option.value}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(option.value)}
          style={[layout.centered, styles.segment, { width: `${widthPercent}%` }]}
        >
          <AppText
            variant="smallStrong"
            align="center"
            color={index === selectedIndex ? 'onAccent' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
          >
            {option.label}
          </AppText>
        </PressableOpacity>
      ))}
    </View>
  );
}

const TRACK_RADIUS = sizes.touchTarget / 2;

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: TRACK_RADIUS, backgroundColor: colors.control },
  pillFrame: { position: 'absolute', top: 0, bottom: 0, padding: spacing.xs },
  pill: { flex: 1, borderRadius: TRACK_RADIUS - spacing.xs, backgroundColor: colors.accent },
  segment: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm, paddingVertical: 6 },
}));
