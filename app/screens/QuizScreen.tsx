import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { QuizRound } from '@/components/quiz/QuizRound';
import { Button } from '@/components/ui/Button';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StatusView } from '@/components/ui/StatusView';
import { useLocalization, useServices } from '@/contexts/app-contexts';
import { useRound } from '@/hooks/quiz/use-quiz';
import { type ChapterReference, formatChapter } from '@/lib/reading/books';

function ChapterQuiz({ reference, footer }: { reference: ChapterReference; footer: ReactNode }) {
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const { createId } = useServices();
  const [roundId] = useState(() => createId());
  const query = useRound(roundId, reference);
  const header = <ScreenHeader title={formatChapter(reference, locale)} closeIcon={X} />;
  return (
    <QueryScreen header={header} query={query} skeletonHeights={[110, 60, 60, 60, 60]}>
      {(round) =>
        round.questions.length > 0 ? (
          <QuizRound {...round} roundId={roundId} reference={reference} resultFooter={footer} />
        ) : (
          <Screen header={header} footer={footer}>
            <StatusView
              icon={MessageCircleQuestion}
              title={t('quiz.noQuestions.title')}
              message={t('quiz.noQuestions.message')}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

export function QuizScreen({ route, navigation }: ScreenProps<'Quiz'>) {
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const [roundIndex, setRoundIndex] = useState(0);
  const [reference, nextReference] = route.params.chapters.slice(roundIndex);

  const footer = nextReference ? (
    <>
      <Button
        label={t('reading.continueWith', { chapter: formatChapter(nextReference, locale) })}
        onPress={() => setRoundIndex(roundIndex + 1)}
      />
      <Button variant="secondary" label={t('quiz.daily.stop')} onPress={navigation.goBack} />
    </>
  ) : (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  );
  return reference && <ChapterQuiz key={roundIndex} reference={reference} footer={footer} />;
}
