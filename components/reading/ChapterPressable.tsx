import { useTranslation } from 'react-i18next';
import { PressableOpacity, type PressableOpacityProps } from '@/components/ui/PressableOpacity';

interface ChapterPressableProps extends PressableOpacityProps {
  onOpen(): void;
  onQuiz(): void;
}

/** A chapter's control. A long press asks for its quiz, and screen readers get named actions. */
export function ChapterPressable({ onOpen, onQuiz, ...pressableProps }: ChapterPressableProps) {
  const { t } = useTranslation();
  return (
    <PressableOpacity
      accessibilityActions={[
        { name: 'open', label: t('reading.chapter.open') },
        { name: 'quiz', label: t('quiz.take') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => {
        if (nativeEvent.actionName === 'open') onOpen();
        if (nativeEvent.actionName === 'quiz') onQuiz();
      }}
      onLongPress={() => onQuiz()}
      {...pressableProps}
    />
  );
}
