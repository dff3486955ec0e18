import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Statistic } from '@/components/ui/Statistic';
import { useLocalization } from '@/contexts/app-contexts';
import { useIsCompact } from '@/hooks/use-is-compact';
import { getFirstDate, getMonth, getWeekStart, type IsoDate } from '@/lib/dates/calendar';
import { formatDuration } from '@/lib/dates/duration';
import type { DayEntry } from '@/lib/ministry/day-entry';
import type { MonthSummary } from '@/lib/ministry/month-summary';
import { listWeekDates, listWeeksOfMonth } from '@/lib/ministry/week';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { COMPACT_WEEK_MARGIN, DAY_CELL_MAX_FONT_SCALE, DayCell } from './DayCell';

export interface MonthEntriesProps {
  summary: MonthSummary;
  entries: readonly DayEntry[];
}

export function MonthGrid({ summary, entries }: MonthEntriesProps) {
  const { t } = useTranslation();
  const { firstWeekday, formatDateTitle } = useLocalization();
  const isCompact = useIsCompact();
  const { month } = summary;

  const renderDay = (date: IsoDate) => {
    if (getMonth(date) !== month) return <View key={date} style={styles.emptyCell} />;
    const entry = entries.find((candidate) => candidate.date === date);
    return <DayCell key={date} date={date} minutes={entry?.minutes} variant="month" />;
  };

  return (
    <Card style={[styles.card, isCompact && styles.edgeToEdge]}>
      <View aria-hidden style={styles.week}>
        {listWeekDates(getWeekStart(getFirstDate(month), firstWeekday)).map((date) => (
          <AppText
            key={date}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={DAY_CELL_MAX_FONT_SCALE}
            style={layout.fill}
          >
            {formatDateTitle(date, 'shortWeekday')}
          </AppText>
        ))}
      </View>
      <View>
        {listWeeksOfMonth(month, firstWeekday).map((weekStart) => (
          <View key={weekStart} style={styles.week}>
            {listWeekDates(weekStart).map(renderDay)}
          </View>
        ))}
      </View>
      <Divider />
      <View style={[layout.spreadRow, isCompact && styles.inset]}>
        <Statistic value={formatDuration(summary.fieldMinutes)} label={t('common.hours')} />
        {summary.creditMinutes > 0 && (
          <Statistic
            value={formatDuration(summary.creditMinutes)}
            label={t('ministry.shortCredit')}
          />
        )}
        <Statistic value={summary.placements} label={t('ministry.placements')} />
        <Statistic value={summary.studies} label={t('ministry.studies')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: COMPACT_WEEK_MARGIN, paddingVertical: spacing.md },
  edgeToEdge: {
    marginHorizontal: -spacing.lg,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  inset: { paddingHorizontal: spacing.lg - COMPACT_WEEK_MARGIN },
  week: { flexDirection: 'row' },
  emptyCell: { flex: 1, padding: 2 },
});
