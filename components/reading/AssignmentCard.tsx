import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DailyQuizOffer } from '@/components/quiz/DailyQuizOffer';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Tag } from '@/components/ui/Tag';
import { useLocalization } from '@/contexts/app-contexts';
import { useStreakDayCount } from '@/hooks/quiz/use-achievements';
import { useQuizzedChapters } from '@/hooks/quiz/use-quiz';
import { useIsCompact } from '@/hooks/use-is-compact';
import { type Assignment, toChapterIndexSet } from '@/lib/reading/assignment';
import { type ChapterReference, getGlobalIndex } from '@/lib/reading/books';
import { formatChapterRanges, groupChapterRanges } from '@/lib/reading/chapter-ranges';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { ChapterRangeList } from './ChapterRangeList';
import { ChapterRow } from './ChapterRow';

/** A longer assignment is shown as ranges. */
const MAX_CHAPTER_ROW_COUNT = 10;
const MAX_TITLE_RANGE_COUNT = 2;

function AssignmentSummary({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const isCompact = useIsCompact();
  const streakDayCount = useStreakDayCount();
  const { chapters, readCount, isComplete } = assignment;
  const fraction = readCount / chapters.length;
  const isLong = chapters.length > MAX_CHAPTER_ROW_COUNT;
  const title =
    isLong || groupChapterRanges(chapters).length > MAX_TITLE_RANGE_COUNT
      ? t('reading.chapterCount', { count: chapters.length })
      : formatChapterRanges(chapters, locale);
  const streak = t('reading.dayCount', { count: streakDayCount });
  return (
    <View style={[layout.row, styles.summary]}>
      <View
        accessible
        role="img"
        aria-label={t('reading.book.progress', { readCount, count: chapters.length })}
      >
        <ProgressRing fraction={fraction} size={54} thickness={5}>
          {isComplete ? (
            <Icon icon={Check} color="accentText" strokeWidth={2.5} />
          ) : (
            <AppText variant="captionStrong" maxFontSizeMultiplier={1.1}>
              {isLong
                ? t('common.percent', { percent: Math.floor(fraction * 100) })
                : `${readCount}/${chapters.length}`}
            </AppText>
          )}
        </ProgressRing>
      </View>
      <View style={layout.fill}>
        <View style={layout.spreadRow}>
          <AppText variant="small" color="textSecondary">
            {t(isComplete ? 'reading.today.done' : 'reading.today.title')}
          </AppText>
          {streakDayCount > 0 && (
            <View
              accessible
              role="img"
              aria-label={t('common.labelledValue', { label: t('quiz.streak'), value: streak })}
            >
              <Tag icon={Flame} label={isCompact ? String(streakDayCount) : streak} />
            </View>
          )}
        </View>
        <AppText role="heading" variant="sectionTitle">
          {title}
        </AppText>
      </View>
    </View>
  );
}

interface AssignmentCardProps {
  assignment: Assignment;
  reads: readonly ChapterReference[];
  onOpenChapter(reference: ChapterReference): void;
}

export function AssignmentCard({ assignment, reads, onOpenChapter }: AssignmentCardProps) {
  const { chapters, isComplete } = assignment;
  const readIndexes = toChapterIndexSet(reads);
  const quizzedIndexes = toChapterIndexSet(useQuizzedChapters().data ?? []);
  return (
    <Card style={{ paddingVertical: 0 }}>
      <AssignmentSummary assignment={assignment} />
      {chapters.length > MAX_CHAPTER_ROW_COUNT ? (
        <ChapterRangeList chapters={chapters} reads={reads} />
      ) : (
        chapters.map((reference) => {
          const index = getGlobalIndex(reference);
          return (
            <Fragment key={index}>
              <Divider />
              <ChapterRow
                reference={reference}
                isRead={readIndexes.has(index)}
                isQuizzed={quizzedIndexes.has(index)}
                onOpen={onOpenChapter}
              />
            </Fragment>
          );
        })
      )}
      {isComplete && <DailyQuizOffer chapters={chapters} style={styles.quizOffer} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingVertical: 14 },
  quizOffer: { marginTop: spacing.xs, marginBottom: spacing.lg },
});
