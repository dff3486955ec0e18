import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { GoalProgress } from '@/lib/ministry/goal-progress';
import { formatCounts, formatProgress } from '@/lib/ministry/progress-text';
import type { YearSummary } from '@/lib/ministry/year-summary';
import { layout } from '@/theme/layout';

function TotalLine({ label, progress }: { label: string; progress: GoalProgress }) {
  const { t } = useTranslation();
  return (
    <View accessible style={layout.spreadRow}>
      <AppText variant="bodyMedium" style={layout.shrink}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" style={layout.shrink}>
        {formatProgress(progress, t)}
      </AppText>
    </View>
  );
}

export function YearTotals({ year }: { year: YearSummary }) {
  const { t } = useTranslation();
  return (
    <Card isTinted style={layout.stack}>
      <View>
        <TotalLine label={t('ministry.year.total')} progress={year.progress} />
        <AppText variant="caption" color="textSecondary">
          {formatCounts(year, t)}
        </AppText>
      </View>
      {year.regularPioneerProgress && (
        <TotalLine
          label={t('ministry.year.asRegularPioneer')}
          progress={year.regularPioneerProgress}
        />
      )}
    </Card>
  );
}
