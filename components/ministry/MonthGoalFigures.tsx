import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Celebration } from '@/components/ui/Celebration';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { useToday } from '@/contexts/app-contexts';
import { useScaledSize } from '@/hooks/use-scaled-size';
import { formatDuration } from '@/lib/dates/duration';
import type { MonthSummary } from '@/lib/ministry/month-summary';
import { getMonthPace } from '@/lib/ministry/pace';
import { formatGoal } from '@/lib/ministry/progress-text';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { PaceText } from './PaceText';

const RING_MAX_FONT_SCALE = 1.4;

/** Plays when the goal is reached in front of the user, not for one that was reached before. */
function GoalCelebration({ isReached, radius }: { isReached: boolean; radius: number }) {
  const [wasReachedOnMount] = useState(isReached);
  return isReached && !wasReachedOnMount && <Celebration radius={radius} />;
}

/** The centre of a pioneer's month card. */
export function MonthGoalFigures({ summary }: { summary: MonthSummary }) {
  const { t } = useTranslation();
  const { progress } = summary;
  const pace = getMonthPace(summary, useToday());
  const ringSize = useScaledSize(124, RING_MAX_FONT_SCALE);
  const textWidth = useScaledSize(110);
  const countedCreditMinutes = progress.countedMinutes - summary.fieldMinutes;

  return (
    <View style={styles.figures}>
      <View style={layout.centered}>
        <GoalCelebration
          key={summary.month}
          isReached={progress.isReached}
          radius={ringSize * 0.8}
        />
        <ProgressRing fraction={progress.fraction} size={ringSize} thickness={11}>
          <AppText variant="figure">{formatDuration(progress.countedMinutes)}</AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={RING_MAX_FONT_SCALE}
          >
            {formatGoal(progress, t)}
          </AppText>
        </ProgressRing>
      </View>
      <View style={[layout.tightStack, styles.text, { flexBasis: textWidth }]}>
        {progress.isReached ? (
          <View style={layout.row}>
            <Icon icon={CircleCheck} color="success" />
            <AppText variant="heading" color="success" style={layout.shrink}>
              {t('ministry.goal.reached')}
            </AppText>
          </View>
        ) : (
          <View accessible>
            <AppText variant="figure">{formatDuration(progress.remainingMinutes)}</AppText>
            <AppText variant="small" color="textSecondary">
              {t('ministry.goal.stillNeeded')}
            </AppText>
          </View>
        )}
        {pace && <PaceText pace={pace} unit="perDay" />}
        {countedCreditMinutes > 0 && (
          <AppText variant="caption" color="textSecondary">
            {t('ministry.goal.includesCredit', { duration: formatDuration(countedCreditMinutes) })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
