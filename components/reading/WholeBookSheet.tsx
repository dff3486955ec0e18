import CheckCheck from 'lucide-react-native/icons/check-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalization } from '@/contexts/app-contexts';
import { useMarkChapters } from '@/hooks/reading/use-reading-progress';
import type { Overlay } from '@/hooks/use-overlay';
import { type Book, listBookChapters } from '@/lib/reading/books';

interface WholeBookSheetProps {
  overlay: Overlay;
  book: Book;
  readCount: number;
}

export function WholeBookSheet({ overlay, book, readCount }: WholeBookSheetProps) {
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const markChapters = useMarkChapters();
  const name = book.names[locale];
  const markBook = (isRead: boolean) => {
    overlay.close();
    markChapters({ chapters: listBookChapters(book.code), isRead, undoSubject: name });
  };
  return (
    <Sheet
      isOpen={overlay.isOpen}
      title={name}
      subtitle={t('reading.book.progress', { readCount, count: book.chapterCount })}
      onClose={overlay.close}
    >
      <Button
        icon={CheckCheck}
        label={t('reading.book.markAllRead')}
        disabled={readCount === book.chapterCount}
        onPress={() => markBook(true)}
      />
      <Button
        icon={RotateCcw}
        variant="secondary"
        label={t('reading.book.markAllUnread')}
        disabled={readCount === 0}
        onPress={() => markBook(false)}
      />
    </Sheet>
  );
}
