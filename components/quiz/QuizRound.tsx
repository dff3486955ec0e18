import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Tag } from '@/components/ui/Tag';
import { useLocalization, useServices } from '@/contexts/app-contexts';
import { useRecordRound } from '@/hooks/quiz/use-quiz';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { calculatePoints } from '@/lib/quiz/points';
import type { Question } from '@/lib/quiz/question';
import { countCorrectAnswers } from '@/lib/quiz/round';
import { type ChapterReference, formatChapter } from '@/lib/reading/books';
import { spacing } from '@/theme/tokens';
import { AnswerFeedback } from './AnswerFeedback';
import { QuestionView } from './QuestionView';
import { RoundResultView } from './RoundResultView';

interface QuizRoundProps {
  roundId: string;
  reference: ChapterReference;
  /** At least one. */
  questions: readonly Question[];
  isReplay: boolean;
  resultFooter: ReactNode;
}

/** The round is stored with its last answer, before the result is shown. */
export function QuizRound({
  roundId,
  reference,
  questions,
  isReplay,
  resultFooter,
}: QuizRoundProps) {
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const { haptics } = useServices();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [selectedIndexes, setSelectedIndexes] = useState<number[]>([]);
  const lastAnsweredIdRef = useRef<string>(null);
  const recordRound = useRecordRound();
  const guard = useLeaveGuard(selectedIndexes.length > 0 && !recordRound.isSuccess);

  const title = formatChapter(reference, locale);
  const isResultShown = questionIndex === questions.length && recordRound.isSuccess;
  // If the round could not be stored, the last question stays on screen.
  const visibleIndex = Math.min(questionIndex, questions.length - 1);
  const question = questions[visibleIndex];
  if (isResultShown || !question) {
    return (
      <Screen header={<ScreenHeader title={title} closeIcon={X} />} footer={resultFooter}>
        {recordRound.data && <RoundResultView result={recordRound.data} />}
      </Screen>
    );
  }

  const selectedIndex = selectedIndexes[visibleIndex];
  const isLastQuestion = visibleIndex === questions.length - 1;
  const points = calculatePoints(countCorrectAnswers(questions, selectedIndexes), isReplay);

  const storeRound = (answers: readonly number[]) => {
    const score = countCorrectAnswers(questions, answers);
    recordRound.mutate({ id: roundId, ...reference, score, total: questions.length });
  };
  const selectOption = (optionIndex: number) => {
    // Of two taps that arrive before the next render, the first one counts.
    if (lastAnsweredIdRef.current === question.id) return;
    lastAnsweredIdRef.current = question.id;
    const answers = [...selectedIndexes, optionIndex];
    setSelectedIndexes(answers);
    if (isLastQuestion) storeRound(answers);
    if (optionIndex === question.correctIndex) {
      haptics.playSuccess();
      AccessibilityInfo.announceForAccessibility(t('quiz.feedback.correct'));
    } else {
      const text = question.options[question.correctIndex];
      AccessibilityInfo.announceForAccessibility(t('quiz.feedback.correction', { text }));
    }
  };
  const showNextStep = () => {
    if (recordRound.isError) storeRound(selectedIndexes);
    setQuestionIndex(visibleIndex + 1);
  };

  const pointsTag = (isReplay || points > 0) && (
    <View style={{ marginRight: spacing.md }}>
      <Tag label={isReplay ? t('quiz.replay') : `+${points}`} />
    </View>
  );
  const footer = selectedIndex !== undefined && (
    <>
      <AnswerFeedback
        isCorrect={selectedIndex === question.correctIndex}
        englishVerse={{ ...reference, verse: question.verse }}
      />
      <Button
        label={t(isLastQuestion ? 'quiz.showResult' : 'quiz.nextQuestion')}
        onPress={showNextStep}
      />
    </>
  );

  return (
    <Screen
      behavior="fixed"
      header={<ScreenHeader title={title} closeIcon={X} action={pointsTag} />}
      footer={footer}
    >
      <QuestionView
        key={question.id}
        question={question}
        questionIndex={visibleIndex}
        questionCount={questions.length}
        selectedIndex={selectedIndex}
        onSelect={selectOption}
      />
      {guard.isAsking && (
        <Dialog
          title={t('quiz.leave.title')}
          message={t('quiz.leave.message')}
          confirmLabel={t('quiz.leave.confirm')}
          confirmVariant="destructive"
          cancelLabel={t('quiz.leave.cancel')}
          onConfirm={guard.confirmLeave}
          onCancel={guard.cancelLeave}
        />
      )}
    </Screen>
  );
}
