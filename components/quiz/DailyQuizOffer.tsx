import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useChaptersWithQuestions, useQuizzedChapters } from '@/hooks/quiz/use-quiz';
import type { ChapterReference } from '@/lib/reading/books';
import { excludeChapters } from '@/lib/reading/progress';

interface DailyQuizOfferProps {
  /** Today's assignment, all of it read. */
  chapters: readonly ChapterReference[];
  /** For a card that has its own gold button. */
  isSecondary?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One round for each of `chapters` that has questions and has not been quizzed yet. */
export function DailyQuizOffer({ chapters, isSecondary, style }: DailyQuizOfferProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: quizChapters } = useChaptersWithQuestions(chapters);
  const { data: quizzedChapters } = useQuizzedChapters();
  if (!quizChapters?.length || !quizzedChapters) return null;

  const remainingChapters = excludeChapters(quizChapters, quizzedChapters);
  const isStarted = remainingChapters.length < quizChapters.length;
  return (
    <View style={style}>
      {remainingChapters.length === 0 ? (
        <Notice icon={CircleCheck} message={t('quiz.daily.done')} />
      ) : (
        <Button
          icon={Star}
          variant={isSecondary ? 'secondary' : 'primary'}
          label={t(isStarted ? 'quiz.daily.resume' : 'quiz.daily.start')}
          onPress={() => navigation.navigate('Quiz', { chapters: remainingChapters })}
        />
      )}
    </View>
  );
}
