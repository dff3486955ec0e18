import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { layout } from '@/theme/layout';
import { useTheme } from '@/theme/theme-context';
import { durations } from '@/theme/tokens';

interface ProgressRingProps {
  /** 0 to 1. */
  fraction: number;
  size: number;
  thickness: number;
  /** The figure in the centre. It states the progress for screen readers too. */
  children?: ReactNode;
}

export function ProgressRing({ fraction, size, thickness, children }: ProgressRingProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={{ width: size, height: size }}>
      <View aria-hidden>
        <AnimatedCircularProgress
          size={size}
          width={thickness}
          fill={fraction * 100}
          prefill={fraction * 100}
          rotation={0}
          lineCap="round"
          duration={isMotionReduced ? 0 : durations.progress}
          tintColor={colors.progress}
          backgroundColor={colors.control}
        />
      </View>
      <View style={[StyleSheet.absoluteFill, layout.centered, { padding: thickness }]}>
        {children}
      </View>
    </View>
  );
}
