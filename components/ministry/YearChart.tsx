import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText } from '@/components/ui/AppText';
import { useLocalization } from '@/contexts/app-contexts';
import { useCurrentMonth } from '@/hooks/ministry/use-summaries';
import { getMonthOfYear } from '@/lib/dates/calendar';
import { MINUTES_PER_HOUR } from '@/lib/dates/duration';
import type { MonthSummary } from '@/lib/ministry/month-summary';
import { createStylesHook } from '@/theme/theme-context';
import { durations, spacing } from '@/theme/tokens';

const CHART_HEIGHT = 84;
const MIN_BAR_HEIGHT = 4;

function MonthBar({ summary, maxMinutes }: { summary: MonthSummary; maxMinutes: number }) {
  const styles = useStyles();
  const { formatDateTitle } = useLocalization();
  const isCurrent = summary.month === useCurrentMonth();
  const { countedMinutes, goalHours } = summary.progress;
  const toHeight = (minutes: number) =>
    Math.max(MIN_BAR_HEIGHT, (minutes / maxMinutes) * CHART_HEIGHT);
  const barHeight = countedMinutes > 0 ? toHeight(countedMinutes) : 0;
  const animatedHeight = useAnimatedStyle(() => ({
    height: withTiming(barHeight, { duration: durations.progress }),
  }));
  return (
    <View style={styles.column}>
      <View style={styles.plot}>
        <View
          style={[styles.bar, styles.goal, { height: toHeight(goalHours * MINUTES_PER_HOUR) }]}
        />
        <Animated.View style={[styles.bar, animatedHeight]} />
      </View>
      <AppText
        variant={isCurrent ? 'captionStrong' : 'caption'}
        color={isCurrent ? 'textPrimary' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {formatDateTitle(summary.month, 'month').charAt(0)}
      </AppText>
    </View>
  );
}

/** Hours in front of goals. Hidden from screen readers: the month rows hold the same figures. */
export function YearChart({ months }: { months: readonly MonthSummary[] }) {
  const styles = useStyles();
  const maxMinutes = Math.max(
    MINUTES_PER_HOUR,
    ...months.flatMap(({ progress }) => [
      progress.countedMinutes,
      progress.goalHours * MINUTES_PER_HOUR,
    ])
  );
  return (
    <View aria-hidden style={styles.chart}>
      {months.map((summary) => (
        <MonthBar key={getMonthOfYear(summary.month)} summary={summary} maxMinutes={maxMinutes} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { flexDirection: 'row', gap: 7 },
  column: { flex: 1, gap: spacing.xs },
  plot: { height: CHART_HEIGHT },
  bar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    borderRadius: 6,
    backgroundColor: colors.progress,
  },
  goal: { backgroundColor: colors.control },
}));
