import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '@/contexts/app-contexts';
import { layout } from '@/theme/layout';
import { COIN_COLORS, radii } from '@/theme/tokens';

const PARTICLE_COUNT = 14;
const BURST_DURATION_MS = 900;
const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => ({
  angle: (index / PARTICLE_COUNT) * 2 * Math.PI,
  reach: index % 2 === 0 ? 1 : 0.75,
}));

interface ParticleProps {
  angle: number;
  distance: number;
  progress: SharedValue<number>;
}

function Particle({ angle, distance, progress }: ParticleProps) {
  const motion = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 3,
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
    ],
  }));
  return <Animated.View style={[styles.particle, motion]} />;
}

/**
 * One burst of gold on mount, from behind `children` or else from the centre of the parent.
 * With reduced motion, only the haptic plays.
 */
export function Celebration({ radius, children }: { radius: number; children?: ReactNode }) {
  const { haptics } = useServices();
  const progress = useSharedValue(0);
  useEffect(() => {
    haptics.playSuccess();
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [haptics, progress]);
  return (
    <View style={[layout.centered, !children && StyleSheet.absoluteFill]}>
      {PARTICLES.map(({ angle, reach }) => (
        <Particle key={angle} angle={angle} distance={radius * reach} progress={progress} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  particle: {
    position: 'absolute',
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: COIN_COLORS.shade,
  },
});
