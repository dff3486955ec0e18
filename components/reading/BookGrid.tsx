import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useStagedItems } from '@/hooks/use-staged-items';
import {
  type ChapterReference,
  GREEK_BOOKS,
  HEBREW_BOOKS,
  TOTAL_CHAPTER_COUNT,
} from '@/lib/reading/books';
import { countChaptersByBook } from '@/lib/reading/progress';
import { layout } from '@/theme/layout';
import { BookTile } from './BookTile';
import { TileGrid, useTileWidth } from './TileGrid';

const TILE_BATCH_SIZE = 12;
const DIVISION_NAMES = ['hebrew', 'greek'] as const;
type DivisionName = (typeof DIVISION_NAMES)[number];

/** `minTileWidth` fits the longest word among the books' names in any language. */
const DIVISIONS = {
  hebrew: { books: HEBREW_BOOKS, minTileWidth: 108 },
  greek: { books: GREEK_BOOKS, minTileWidth: 140 },
};

interface DivisionTilesProps {
  division: DivisionName;
  reads: readonly ChapterReference[];
}

function DivisionTiles({ division, reads }: DivisionTilesProps) {
  const { books, minTileWidth } = DIVISIONS[division];
  const stagedBooks = useStagedItems(books, TILE_BATCH_SIZE);
  const tileWidth = useTileWidth(minTileWidth);
  const readCounts = countChaptersByBook(reads);
  return (
    <TileGrid>
      {stagedBooks.map((book) => (
        <BookTile
          key={book.code}
          book={book}
          readCount={readCounts[book.code] ?? 0}
          width={tileWidth}
        />
      ))}
    </TileGrid>
  );
}

interface BookGridProps {
  reads: readonly ChapterReference[];
  /** Shown until the user picks one. */
  suggestedDivision: DivisionName;
}

export function BookGrid({ reads, suggestedDivision }: BookGridProps) {
  const { t } = useTranslation();
  const [pickedDivision, setPickedDivision] = useState<DivisionName>();
  const division = pickedDivision ?? suggestedDivision;
  // The control shows a new division at once, and its tiles follow in a background render.
  const tileDivision = useDeferredValue(division);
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
      <DivisionTiles division={tileDivision} reads={reads} />
    </>
  );
}
