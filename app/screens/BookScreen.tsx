import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { BookSummary } from '@/components/reading/BookSummary';
import { ChapterGrid } from '@/components/reading/ChapterGrid';
import { ChapterSheet } from '@/components/reading/ChapterSheet';
import type { TapMode } from '@/components/reading/ChapterTile';
import { WholeBookSheet } from '@/components/reading/WholeBookSheet';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocalization } from '@/contexts/app-contexts';
import { useQuizzedChapters } from '@/hooks/quiz/use-quiz';
import { useReadingProgress } from '@/hooks/reading/use-reading-progress';
import { useOverlay } from '@/hooks/use-overlay';
import { type ChapterReference, getBook } from '@/lib/reading/books';
import { countChaptersByBook } from '@/lib/reading/progress';
import { sizes } from '@/theme/tokens';

const TAP_MODES: readonly TapMode[] = ['mark', 'open'];

export function BookScreen({ route }: ScreenProps<'Book'>) {
  const { bookCode } = route.params;
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const query = useReadingProgress();
  const quizzedChapters = useQuizzedChapters().data ?? [];
  const [tapMode, setTapMode] = useState<TapMode>('mark');
  const chapterSheet = useOverlay<ChapterReference>();
  const wholeBookSheet = useOverlay();

  const book = getBook(bookCode);
  const reads = query.data?.reads ?? [];
  const readCount = countChaptersByBook(reads)[bookCode] ?? 0;
  const menuButton = (
    <IconButton
      icon={Ellipsis}
      iconSize={sizes.headerIcon}
      label={t('reading.book.markWholeBook')}
      onPress={wholeBookSheet.open}
    />
  );

  return (
    <Screen header={<ScreenHeader title={book.names[locale]} action={menuButton} />}>
      <QueryContent query={query} skeletonHeights={[76, 44, 320]}>
        {(progress) => (
          <>
            <BookSummary
              chapterCount={book.chapterCount}
              readCount={readCount}
              quizzedCount={countChaptersByBook(quizzedChapters)[bookCode] ?? 0}
            />
            <SegmentedControl<TapMode>
              label={t('reading.book.tapMode.title')}
              options={TAP_MODES.map((value) => ({
                value,
                label: t(`reading.book.tapMode.${value}`),
              }))}
              selectedValue={tapMode}
              onSelect={setTapMode}
            />
            <ChapterGrid
              bookCode={bookCode}
              progress={progress}
              quizzedChapters={quizzedChapters}
              tapMode={tapMode}
              onOpen={chapterSheet.open}
            />
            <AppText variant="caption" color="textSecondary" align="center">
              {t('reading.book.quizHint')}
            </AppText>
          </>
        )}
      </QueryContent>
      <ChapterSheet overlay={chapterSheet} reads={reads} />
      <WholeBookSheet overlay={wholeBookSheet} book={book} readCount={readCount} />
    </Screen>
  );
}
