import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/TextButton';
import { useLocalization } from '@/contexts/app-contexts';
import { createVersePassage, formatVerse, type VerseReference } from '@/lib/reading/passage';
import { localizeVerse } from '@/lib/reading/verse-numbering';
import { layout } from '@/theme/layout';

interface AnswerFeedbackProps {
  isCorrect: boolean;
  /** The verse that holds the answer, in English numbering. */
  englishVerse: VerseReference;
}

export function AnswerFeedback({ isCorrect, englishVerse }: AnswerFeedbackProps) {
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const navigation = useNavigation();
  const verse = localizeVerse(englishVerse, locale);
  const openVerse = () =>
    navigation.navigate('Reader', {
      reference: { bookCode: verse.bookCode, chapter: verse.chapter },
      passage: createVersePassage(verse),
    });
  return (
    <View style={layout.spreadRow}>
      <AppText
        variant="bodyStrong"
        color={isCorrect ? 'success' : 'textPrimary'}
        maxFontSizeMultiplier={1.5}
      >
        {t(isCorrect ? 'quiz.feedback.correct' : 'quiz.feedback.wrong')}
      </AppText>
      <TextButton icon={BookOpen} label={formatVerse(verse, locale)} onPress={openVerse} />
    </View>
  );
}
