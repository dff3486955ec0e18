import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { PeriodPicker } from '@/components/ui/PeriodPicker';
import { useYearPace } from '@/hooks/ministry/use-summaries';
import { formatDuration } from '@/lib/dates/duration';
import { formatGoal, formatRemaining } from '@/lib/ministry/progress-text';
import { formatServiceYear } from '@/lib/ministry/service-year';
import type { YearSummary } from '@/lib/ministry/year-summary';
import { inheritLineHeight, layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { PaceText } from './PaceText';
import { YearChart } from './YearChart';

interface YearOverviewCardProps {
  year: YearSummary;
  onStep(step: -1 | 1): void;
}

export function YearOverviewCard({ year, onStep }: YearOverviewCardProps) {
  const { t } = useTranslation();
  const { progress } = year;
  const pace = useYearPace(year);
  return (
    <Card style={[layout.stack, { paddingTop: spacing.xs }]}>
      <View style={{ marginHorizontal: -spacing.md }}>
        <PeriodPicker
          unit="year"
          title={formatServiceYear(year.serviceYear)}
          titleVariant="heading"
          onStep={onStep}
        />
        <AppText variant="figureLarge" align="center">
          {formatDuration(progress.countedMinutes)}{' '}
          <AppText color="textSecondary" style={inheritLineHeight}>
            {formatGoal(progress, t)}
          </AppText>
        </AppText>
        {progress.hasGoal && (
          <AppText
            variant={progress.isReached ? 'smallStrong' : 'small'}
            color={progress.isReached ? 'success' : 'textSecondary'}
            align="center"
          >
            {formatRemaining(progress, t)}
          </AppText>
        )}
      </View>
      {(progress.hasGoal || progress.countedMinutes > 0) && <YearChart months={year.months} />}
      {pace && (
        <>
          <Divider />
          <PaceText isCentered pace={pace} unit="perMonth" />
        </>
      )}
    </Card>
  );
}
