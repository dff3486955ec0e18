import Clock from 'lucide-react-native/icons/clock';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { formatDuration } from '@/lib/dates/duration';
import type { Pace } from '@/lib/ministry/pace';
import { formatPaceStanding } from '@/lib/ministry/progress-text';
import { layout } from '@/theme/layout';
import { sizes } from '@/theme/tokens';

interface PaceTextProps {
  pace: Pace;
  unit: 'perDay' | 'perMonth';
  isCentered?: boolean;
}

/** Being behind is stated calmly, in the text colour. */
export function PaceText({ pace, unit, isCentered }: PaceTextProps) {
  const { t } = useTranslation();
  const isBehind = pace.aheadMinutes < 0;
  const color = isBehind ? 'textPrimary' : 'success';
  return (
    <View style={isCentered && layout.centered}>
      <View style={[layout.row, { gap: 6 }]}>
        <Icon icon={isBehind ? Clock : TrendingUp} color={color} size={sizes.smallIcon} />
        <AppText variant="smallStrong" color={color} style={layout.shrink}>
          {formatPaceStanding(pace, t)}
        </AppText>
      </View>
      <AppText variant="small" color="textSecondary" align={isCentered ? 'center' : undefined}>
        {t(`ministry.pace.${unit}`, { duration: formatDuration(pace.neededMinutes) })}
      </AppText>
    </View>
  );
}
