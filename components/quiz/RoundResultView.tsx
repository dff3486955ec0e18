import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Celebration } from '@/components/ui/Celebration';
import { Coin } from '@/components/ui/Coin';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { useIsCompact } from '@/hooks/use-is-compact';
import type { QuizAttempt } from '@/lib/quiz/attempt';
import type { BadgeCode } from '@/lib/quiz/badges';
import type { RoundResult } from '@/services/quiz/quiz-service';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { BADGE_ICONS } from './badge-icons';

function getRating({ score, total }: QuizAttempt) {
  if (score === total) return 'perfect';
  return score >= total / 2 ? 'good' : 'low';
}

function NewBadgeCard({ code }: { code: BadgeCode }) {
  const { t } = useTranslation();
  return (
    <Card isTinted style={[layout.row, styles.badgeCard]}>
      <Celebration radius={60}>
        <Coin icon={BADGE_ICONS[code]} size={56} />
      </Celebration>
      <View style={layout.fill}>
        <AppText variant="captionStrong" color="accentText">
          {t('quiz.result.newBadge')}
        </AppText>
        <AppText variant="heading">{t(`quiz.badges.${code}.name`)}</AppText>
        <AppText variant="small" color="textSecondary">
          {t(`quiz.badges.${code}.description`)}
        </AppText>
      </View>
    </Card>
  );
}

export function RoundResultView({ result }: { result: RoundResult }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { attempt, newBadges } = result;
  const { score, total, pointsAwarded, isReplay } = attempt;
  return (
    <View style={styles.frame}>
      <View style={[layout.centered, layout.tightStack, styles.summary]}>
        <View
          accessible
          role="img"
          aria-label={t('quiz.result.score', { score, total })}
          style={styles.ring}
        >
          <ProgressRing fraction={score / total} size={isCompact ? 116 : 156} thickness={10}>
            <AppText variant="figureLarge">
              {score}/{total}
            </AppText>
          </ProgressRing>
        </View>
        <AppText role="heading" variant="pageTitle" align="center">
          {t(`quiz.result.rating.${getRating(attempt)}`)}
        </AppText>
        <AppText
          variant={isReplay ? 'body' : 'figure'}
          color={pointsAwarded > 0 ? 'accentText' : 'textSecondary'}
          align="center"
        >
          {isReplay ? t('quiz.result.replay') : t('quiz.result.points', { count: pointsAwarded })}
        </AppText>
      </View>
      {newBadges.map((code) => (
        <NewBadgeCard key={code} code={code} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  summary: { marginBottom: spacing.md },
  ring: { marginBottom: spacing.sm },
  badgeCard: { gap: spacing.lg },
});
