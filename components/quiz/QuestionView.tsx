import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useIsCompact } from '@/hooks/use-is-compact';
import type { Question } from '@/lib/quiz/question';
import { layout } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme-context';
import { radii, spacing } from '@/theme/tokens';
import { AnswerOption } from './AnswerOption';

const OPTION_LETTERS = 'ABCD';

interface QuestionViewProps {
  question: Question;
  questionIndex: number;
  questionCount: number;
  /** Undefined until the question is answered. */
  selectedIndex: number | undefined;
  onSelect(optionIndex: number): void;
}

export function QuestionView(props: QuestionViewProps) {
  const { question, questionIndex, questionCount, selectedIndex, onSelect } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const stepIndexes = [...Array(questionCount).keys()];
  const scrollRef = useRef<ScrollViewInstance>(null);
  // The feedback takes room from this view, and on a small phone would hide the last option.
  const revealOptions = () => {
    if (selectedIndex !== undefined) scrollRef.current?.scrollToEnd();
  };
  return (
    <ScrollView ref={scrollRef} contentContainerStyle={styles.content} onLayout={revealOptions}>
      <View aria-hidden style={styles.steps}>
        {stepIndexes.map((index) => (
          <View key={index} style={[styles.step, index <= questionIndex && styles.reachedStep]} />
        ))}
      </View>
      <View style={[layout.tightStack, !isCompact && styles.prompt]}>
        <AppText variant="small" color="textSecondary">
          {t('quiz.questionNumber', { number: questionIndex + 1, total: questionCount })}
        </AppText>
        <AppText role="heading" variant={isCompact ? 'sectionTitle' : 'question'}>
          {question.text}
        </AppText>
      </View>
      <View
        role="radiogroup"
        aria-label={t('quiz.answers')}
        style={isCompact ? layout.tightStack : layout.stack}
      >
        {question.options.map((text, index) => (
          <AnswerOption
            key={text}
            letter={OPTION_LETTERS.charAt(index)}
            text={text}
            isSelected={index === selectedIndex}
            isRevealed={selectedIndex !== undefined}
            isCorrect={index === question.correctIndex}
            onSelect={() => onSelect(index)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.control },
  reachedStep: { backgroundColor: colors.progress },
  prompt: { marginTop: spacing.lg, marginBottom: spacing.sm },
}));
