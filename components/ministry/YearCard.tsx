import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { useYearPace } from '@/hooks/ministry/use-summaries';
import { formatDuration } from '@/lib/dates/duration';
import { formatGoal, formatPaceStanding, formatRemaining } from '@/lib/ministry/progress-text';
import { formatServiceYear } from '@/lib/ministry/service-year';
import type { YearSummary } from '@/lib/ministry/year-summary';
import { inheritLineHeight, layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';

export function YearCard({ year }: { year: YearSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serviceYear, progress } = year;
  const pace = useYearPace(year);
  return (
    <Card
      onPress={() => navigation.navigate('ServiceYear', { serviceYear })}
      style={[layout.row, { gap: spacing.md, paddingVertical: spacing.md }]}
    >
      <ProgressRing fraction={progress.fraction} size={58} thickness={6}>
        {progress.hasGoal ? (
          <AppText variant="captionStrong" maxFontSizeMultiplier={1}>
            {t('common.percent', { percent: Math.floor(progress.fraction * 100) })}
          </AppText>
        ) : (
          <Icon icon={ChartColumn} color="accentText" />
        )}
      </ProgressRing>
      <View style={layout.fill}>
        <AppText variant="small" color="textSecondary">
          {t('ministry.year.named', { year: formatServiceYear(serviceYear) })}
        </AppText>
        <AppText variant="figureSmall">
          {formatDuration(progress.countedMinutes)}{' '}
          {progress.hasGoal && (
            <AppText variant="small" color="textSecondary" style={inheritLineHeight}>
              {formatGoal(progress, t)}
            </AppText>
          )}
        </AppText>
        {progress.hasGoal && (
          <AppText variant="caption" color={progress.isReached ? 'success' : 'textSecondary'}>
            {formatRemaining(progress, t)}
            {pace && ` · ${formatPaceStanding(pace, t)}`}
          </AppText>
        )}
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Card>
  );
}
