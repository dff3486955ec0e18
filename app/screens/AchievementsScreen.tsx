import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BadgeGrid } from '@/components/quiz/BadgeGrid';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Statistic } from '@/components/ui/Statistic';
import { useAchievements } from '@/hooks/quiz/use-achievements';
import { useScaledSize } from '@/hooks/use-scaled-size';
import { layout } from '@/theme/layout';

export function AchievementsScreen() {
  const { t } = useTranslation();
  const statisticWidth = useScaledSize(72);
  const query = useAchievements();
  return (
    <Screen header={<ScreenHeader title={t('quiz.achievements.title')} />}>
      <QueryContent query={query} skeletonHeights={[190, 150, 150]}>
        {({ totalPoints, cycle, quizzedChapterCount, streakDayCount, badges }) => {
          const points = {
            label: t('quiz.achievements.points'),
            value: t('common.number', { value: totalPoints }),
          };
          const earnedCount = badges.filter((badge) => badge.isEarned).length;
          return (
            <>
              <Card style={layout.stack}>
                <View
                  accessible
                  role="group"
                  aria-label={t('common.labelledValue', points)}
                  style={layout.centered}
                >
                  <AppText variant="figureHuge" color="accentText">
                    {points.value}
                  </AppText>
                  <AppText variant="small" color="textSecondary">
                    {points.label}
                  </AppText>
                </View>
                <Divider />
                <View style={layout.spreadRow}>
                  <Statistic
                    flexBasis={statisticWidth}
                    value={cycle}
                    label={t('quiz.achievements.cycle')}
                  />
                  <Statistic
                    flexBasis={statisticWidth}
                    value={quizzedChapterCount}
                    label={t('quiz.achievements.quizzed')}
                  />
                  <Statistic
                    flexBasis={statisticWidth}
                    value={streakDayCount}
                    label={t('quiz.achievements.streakDays')}
                  />
                </View>
              </Card>
              {earnedCount === 0 && (
                <AppText variant="small" color="textSecondary" align="center">
                  {t('quiz.achievements.howTo')}
                </AppText>
              )}
              <SectionLabel
                title={t('quiz.achievements.badges')}
                detail={t('quiz.achievements.earnedCount', { earnedCount, total: badges.length })}
              />
              <BadgeGrid badges={badges} />
            </>
          );
        }}
      </QueryContent>
    </Screen>
  );
}
