import Briefcase from 'lucide-react-native/icons/briefcase';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Coin } from '@/components/ui/Coin';
import { formatDuration } from '@/lib/dates/duration';
import type { MonthSummary } from '@/lib/ministry/month-summary';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';

/** The centre of a publisher's month card, which has no goal to fill a ring with. */
export function MonthHoursFigures({ summary }: { summary: MonthSummary }) {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, styles.figures]}>
      <Coin icon={Briefcase} size={88} />
      <View style={layout.fill}>
        <View style={styles.hours}>
          <AppText variant="figureLarge">{formatDuration(summary.fieldMinutes)}</AppText>
          <AppText variant="small" color="textSecondary">
            {t('ministry.goal.none')}
          </AppText>
        </View>
        <AppText variant="small" color="textSecondary">
          {t('ministry.activeDays', { count: summary.activeDayCount })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.xl, paddingVertical: spacing.sm },
  hours: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
