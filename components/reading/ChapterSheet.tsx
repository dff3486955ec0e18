import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalization } from '@/contexts/app-contexts';
import { useStartChapterQuiz } from '@/hooks/quiz/use-quiz';
import { useMarkChapters } from '@/hooks/reading/use-reading-progress';
import type { Overlay } from '@/hooks/use-overlay';
import { type ChapterReference, formatChapter, isSameChapter } from '@/lib/reading/books';
import { buildChapterUrl } from '@/lib/reading/external-links';
import { TRANSLATIONS } from '@/lib/reading/translations';
import { WebsiteRow } from './WebsiteRow';

interface ChapterSheetProps {
  overlay: Overlay<ChapterReference>;
  reads: readonly ChapterReference[];
}

export function ChapterSheet({ overlay, reads }: ChapterSheetProps) {
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const navigation = useNavigation();
  const markChapters = useMarkChapters();
  const startQuiz = useStartChapterQuiz();
  const { value: reference, isOpen, close } = overlay;
  if (!reference) return null;

  const isRead = reads.some((read) => isSameChapter(read, reference));
  const title = formatChapter(reference, locale);
  const closeAndRun = (action: () => void) => () => {
    close();
    action();
  };

  return (
    <Sheet isOpen={isOpen} title={title} onClose={close}>
      <ListSection>
        <ListRow
          icon={BookOpen}
          title={t('reading.chapter.readInApp')}
          subtitle={TRANSLATIONS[locale].name}
          onPress={closeAndRun(() => navigation.navigate('Reader', { reference }))}
        />
        <WebsiteRow url={buildChapterUrl(reference, locale)} onOpen={close} />
      </ListSection>
      <ListSection>
        <ListRow
          role="checkbox"
          aria-checked={isRead}
          icon={Check}
          title={t('reading.chapter.isRead')}
          trailing={<CheckCircle isChecked={isRead} />}
          onPress={closeAndRun(() =>
            markChapters({ chapters: [reference], isRead: !isRead, undoSubject: title })
          )}
        />
        <ListRow
          icon={Star}
          title={t('quiz.take')}
          subtitle={isRead ? undefined : t('quiz.availableOnceRead')}
          onPress={isRead ? closeAndRun(() => startQuiz(reference, isRead)) : undefined}
        />
      </ListSection>
    </Sheet>
  );
}
