import { useDeferredValue, useEffect, useRef } from 'react';
import { useLocalization, useToday } from '@/contexts/app-contexts';
import { useStartChapterQuiz } from '@/hooks/quiz/use-quiz';
import { useMarkChapters } from '@/hooks/reading/use-reading-progress';
import { useStagedItems } from '@/hooks/use-staged-items';
import { getAssignment, toChapterIndexSet } from '@/lib/reading/assignment';
import {
  type BookCode,
  type ChapterReference,
  formatChapter,
  getGlobalIndex,
  listBookChapters,
} from '@/lib/reading/books';
import type { ReadingProgress } from '@/lib/reading/progress';
import { ChapterTile, type TapMode } from './ChapterTile';
import { TileGrid, useTileWidth } from './TileGrid';

const MIN_TILE_WIDTH = 56;
const TILE_BATCH_SIZE = 40;

interface ChapterGridProps {
  bookCode: BookCode;
  progress: ReadingProgress;
  quizzedChapters: readonly ChapterReference[];
  tapMode: TapMode;
  onOpen(reference: ChapterReference): void;
}

export function ChapterGrid(props: ChapterGridProps) {
  const { bookCode, progress, quizzedChapters, tapMode, onOpen } = props;
  const { locale } = useLocalization();
  const today = useToday();
  const markChapters = useMarkChapters();
  const startQuiz = useStartChapterQuiz();
  const tileWidth = useTileWidth(MIN_TILE_WIDTH, 1.25);
  const chapters = useStagedItems(listBookChapters(bookCode), TILE_BATCH_SIZE);

  const readIndexes = toChapterIndexSet(progress.reads);
  const quizzedIndexes = toChapterIndexSet(quizzedChapters);
  const assignment = getAssignment(progress.plan, progress.reads, today);
  const assignedIndexes = toChapterIndexSet(assignment?.chapters ?? []);
  const toggleChapter = (reference: ChapterReference, isRead: boolean) =>
    markChapters({
      chapters: [reference],
      isRead: !isRead,
      undoSubject: formatChapter(reference, locale),
    });

  // A new mode applies to taps at once. The tiles' roles follow in a background render.
  const tileTapMode = useDeferredValue(tapMode);
  const tapModeRef = useRef(tapMode);
  useEffect(() => {
    tapModeRef.current = tapMode;
  }, [tapMode]);
  const handleTap = (reference: ChapterReference, isRead: boolean) =>
    tapModeRef.current === 'mark' ? toggleChapter(reference, isRead) : onOpen(reference);

  return (
    <TileGrid>
      {chapters.map((reference) => {
        const index = getGlobalIndex(reference);
        return (
          <ChapterTile
            key={index}
            {...reference}
            width={tileWidth}
            tapMode={tileTapMode}
            isRead={readIndexes.has(index)}
            isQuizzed={quizzedIndexes.has(index)}
            isAssignedToday={assignedIndexes.has(index)}
            onTap={handleTap}
            onOpen={onOpen}
            onQuiz={startQuiz}
          />
        );
      })}
    </TileGrid>
  );
}
