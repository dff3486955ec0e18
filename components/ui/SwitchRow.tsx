import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useServices } from '@/contexts/app-contexts';
import { createStylesHook } from '@/theme/theme-context';
import { durations, radii } from '@/theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  isOn: boolean;
  onToggle(isOn: boolean): void;
}

const THUMB_TRAVEL = 20;

/** The whole row is the switch. */
export function SwitchRow({ isOn, onToggle, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.fast }) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        haptics.playSelection();
        onToggle(!isOn);
      }}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 50,
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  trackOn: { backgroundColor: colors.progress },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.surface },
}));
