import BookOpen from 'lucide-react-native/icons/book-open';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useLocalization } from '@/contexts/app-contexts';
import { useStartChapterQuiz } from '@/hooks/quiz/use-quiz';
import { useMarkChapters } from '@/hooks/reading/use-reading-progress';
import { type ChapterReference, formatChapter } from '@/lib/reading/books';
import { layout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/tokens';
import { ChapterPressable } from './ChapterPressable';

interface ChapterRowProps {
  reference: ChapterReference;
  isRead: boolean;
  isQuizzed: boolean;
  onOpen(reference: ChapterReference): void;
}

export function ChapterRow({ reference, isRead, isQuizzed, onOpen }: ChapterRowProps) {
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const markChapters = useMarkChapters();
  const startQuiz = useStartChapterQuiz();
  const chapter = formatChapter(reference, locale);
  return (
    <View style={layout.row}>
      <ChapterPressable
        role="checkbox"
        aria-checked={isRead}
        aria-label={isQuizzed ? `${chapter}, ${t('reading.chapter.states.quizzed')}` : chapter}
        onPress={() => markChapters({ chapters: [reference], isRead: !isRead })}
        onOpen={() => onOpen(reference)}
        onQuiz={() => startQuiz(reference, isRead)}
        style={[layout.fill, layout.row, styles.checkbox]}
      >
        <CheckCircle isChecked={isRead} />
        <AppText color={isRead ? 'textSecondary' : 'textPrimary'} style={layout.shrink}>
          {chapter}
        </AppText>
        {isQuizzed && <Icon icon={Star} color="accentText" size={sizes.smallIcon} />}
      </ChapterPressable>
      <IconButton
        icon={BookOpen}
        label={t('reading.chapter.openNamed', { chapter })}
        onPress={() => onOpen(reference)}
        style={styles.openButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: { minHeight: sizes.row, gap: spacing.md },
  openButton: { marginRight: -spacing.md },
});
