import type { LucideIcon } from 'lucide-react-native';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { layout } from '@/theme/layout';
import { useTheme } from '@/theme/theme-context';
import { COIN_COLORS } from '@/theme/tokens';
import { Icon } from './Icon';

interface CoinProps {
  icon: LucideIcon;
  size?: number;
  isLocked?: boolean;
}

/** A gold medal around an icon. A locked coin is grey, with a dashed rim. */
export function Coin({ icon, size = 72, isLocked }: CoinProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[layout.centered, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 72 72" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId} cx="32%" cy="26%" r="85%" fx="32%" fy="26%">
            <Stop offset="0" stopColor={COIN_COLORS.highlight} />
            <Stop offset="1" stopColor={COIN_COLORS.shade} />
          </RadialGradient>
        </Defs>
        <Circle cx={36} cy={36} r={36} fill={isLocked ? colors.control : `url(#${gradientId})`} />
        <Circle
          cx={36}
          cy={36}
          r={30.5}
          fill="none"
          stroke={isLocked ? colors.textSecondary : COIN_COLORS.rim}
          strokeOpacity={0.7}
          strokeDasharray={isLocked ? '3 3' : undefined}
        />
      </Svg>
      <Icon icon={icon} size={size * 0.42} color={isLocked ? 'textSecondary' : 'onAccent'} />
    </View>
  );
}
