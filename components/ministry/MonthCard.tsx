import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Statistic } from '@/components/ui/Statistic';
import { Tag } from '@/components/ui/Tag';
import { TextButton } from '@/components/ui/TextButton';
import { useLocalization } from '@/contexts/app-contexts';
import { useCurrentMonth } from '@/hooks/ministry/use-summaries';
import { useDueReportMonth } from '@/hooks/reports/use-reports';
import { isSameYear } from '@/lib/dates/calendar';
import type { MonthSummary } from '@/lib/ministry/month-summary';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { MonthGoalFigures } from './MonthGoalFigures';
import { MonthHoursFigures } from './MonthHoursFigures';

export function MonthCard({ summary }: { summary: MonthSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTitle } = useLocalization();
  const currentMonth = useCurrentMonth();
  const dueReportMonth = useDueReportMonth();
  const { month } = summary;
  const reportMonth = month < currentMonth ? month : (dueReportMonth ?? currentMonth);

  return (
    <Card style={[layout.stack, { paddingBottom: spacing.md }]}>
      <View style={[layout.spreadRow, { rowGap: spacing.xs }]}>
        <AppText role="heading" variant="heading">
          {formatDateTitle(month, isSameYear(month, currentMonth) ? 'month' : 'monthYear')}
        </AppText>
        <Tag label={t(`roles.name.${summary.role}`)} />
      </View>
      {summary.progress.hasGoal ? (
        <MonthGoalFigures summary={summary} />
      ) : (
        <MonthHoursFigures summary={summary} />
      )}
      <Divider />
      <View style={layout.spreadRow}>
        <Statistic align="left" value={summary.placements} label={t('ministry.placements')} />
        <Statistic align="left" value={summary.studies} label={t('ministry.studies')} />
        <TextButton
          icon={Send}
          label={t('reports.open')}
          onPress={() => navigation.navigate('MonthlyReport', { month: reportMonth })}
        />
      </View>
    </Card>
  );
}
