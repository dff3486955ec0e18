import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useLocalization, useServices, useSettings } from '@/contexts/app-contexts';
import { showToast } from '@/hooks/show-toast';
import { useDatabaseQuery, useServiceMutation } from '@/hooks/use-database';
import { buildRound } from '@/lib/quiz/round';
import { type ChapterReference, formatChapter } from '@/lib/reading/books';
import { hasScoringAttempt, listQuizzedChapters } from '@/services/quiz/attempt-repository';
import { filterChaptersWithQuestions, recordRound } from '@/services/quiz/quiz-service';

/** The chapters that have awarded their points in the current cycle. */
export function useQuizzedChapters() {
  const { currentCycle } = useSettings();
  return useDatabaseQuery({
    queryKey: ['quizzedChapters', currentCycle],
    topics: ['quiz'],
    read: (sql) => listQuizzedChapters(sql, currentCycle),
  });
}

export function useChaptersWithQuestions(chapters: readonly ChapterReference[]) {
  const { questionBank } = useServices();
  const { locale } = useLocalization();
  return useQuery({
    queryKey: ['chaptersWithQuestions', locale, chapters],
    queryFn: () => filterChaptersWithQuestions(questionBank, locale, chapters),
  });
}

/** Draws the questions once for each `roundId`. The query has no topic, so no write redraws them. */
export function useRound(roundId: string, reference: ChapterReference) {
  const { questionBank, database } = useServices();
  const { locale } = useLocalization();
  const { currentCycle } = useSettings();
  return useQuery({
    queryKey: ['round', roundId],
    async queryFn() {
      const bookQuestions = await questionBank.loadQuestions(locale, reference.bookCode);
      return {
        questions: buildRound(bookQuestions, reference.chapter, Math.random),
        isReplay: await database.read((sql) => hasScoringAttempt(sql, currentCycle, reference)),
      };
    },
  });
}

export function useRecordRound() {
  return useServiceMutation(recordRound);
}

/** Opens the quiz on a read chapter, and shows a hint for an unread one. */
export function useStartChapterQuiz(): (reference: ChapterReference, isRead: boolean) => void {
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const { haptics } = useServices();
  const navigation = useNavigation();
  return (reference, isRead) => {
    haptics.playSelection();
    if (isRead) {
      navigation.navigate('Quiz', { chapters: [reference] });
    } else {
      const chapter = formatChapter(reference, locale);
      showToast({ kind: 'info', message: t('quiz.unreadHint', { chapter }) });
    }
  };
}
