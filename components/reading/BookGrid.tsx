import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocalization } from '@/contexts/app-contexts';
import { useStagedItems } from '@/hooks/use-staged-items';
import {
  type Book,
  type ChapterReference,
  GREEK_BOOKS,
  HEBREW_BOOKS,
  TOTAL_CHAPTER_COUNT,
} from '@/lib/reading/books';
import { countChaptersByBook } from '@/lib/reading/progress';
import { layout } from '@/theme/layout';
import { radii, spacing } from '@/theme/tokens';
import { TileGrid, useTileWidth } from './TileGrid';

const INITIAL_TILE_COUNT = 12;
const DIVISION_NAMES = ['hebrew', 'greek'] as const;
type DivisionName = (typeof DIVISION_NAMES)[number];

/** `minTileWidth` fits the longest word among the books' names in any language. */
const DIVISIONS = {
  hebrew: { books: HEBREW_BOOKS, minTileWidth: 108 },
  greek: { books: GREEK_BOOKS, minTileWidth: 140 },
};

interface BookTileProps {
  book: Book;
  readCount: number;
  width: number;
}

const BookTile = memo(function BookTile({ book, readCount, width }: BookTileProps) {
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const navigation = useNavigation();
  const name = book.names[locale];
  const isComplete = readCount === book.chapterCount;
  const value = t('reading.book.progress', { readCount, count: book.chapterCount });
  return (
    <Card
      isTinted={isComplete}
      aria-label={t('common.labelledValue', { label: name, value })}
      onPress={() => navigation.navigate('Book', { bookCode: book.code })}
      style={[styles.tile, { width }]}
    >
      <AppText variant="smallStrong" style={styles.name}>
        {name}
      </AppText>
      <View style={[layout.spreadRow, styles.count]}>
        <AppText variant="caption" color="textSecondary">
          {t('reading.fraction', { current: readCount, target: book.chapterCount })}
        </AppText>
        {isComplete && <Icon icon={Check} color="accentText" size={14} strokeWidth={2.25} />}
      </View>
      <ProgressBar fraction={readCount / book.chapterCount} height={4} />
    </Card>
  );
});

interface BookGridProps {
  reads: readonly ChapterReference[];
  /** Shown until the user picks one. */
  suggestedDivision: DivisionName;
}

export function BookGrid({ reads, suggestedDivision }: BookGridProps) {
  const { t } = useTranslation();
  const [pickedDivision, setPickedDivision] = useState<DivisionName>();
  const division = pickedDivision ?? suggestedDivision;
  const { books, minTileWidth } = DIVISIONS[division];
  const visibleBooks = useStagedItems(books, INITIAL_TILE_COUNT);
  const tileWidth = useTileWidth(minTileWidth);
  const readCounts = countChaptersByBook(reads);
  return (
    <>
      <View style={layout.tightStack}>
        <SectionLabel
          title={t('reading.books.title')}
          detail={t('reading.books.progress', {
            readCount: reads.length,
            total: TOTAL_CHAPTER_COUNT,
          })}
        />
        <ProgressBar fraction={reads.length / TOTAL_CHAPTER_COUNT} />
      </View>
      <SegmentedControl<DivisionName>
        label={t('reading.books.title')}
        options={DIVISION_NAMES.map((value) => ({ value, label: t(`reading.books.${value}`) }))}
        selectedValue={division}
        onSelect={setPickedDivision}
      />
      <TileGrid>
        {visibleBooks.map((book) => (
          <BookTile
            key={book.code}
            book={book}
            readCount={readCounts[book.code] ?? 0}
            width={tileWidth}
          />
        ))}
      </TileGrid>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 10, borderRadius: radii.control },
  name: { flexGrow: 1, fontSize: 13 },
  count: { columnGap: 0, marginBottom: spacing.sm },
});
