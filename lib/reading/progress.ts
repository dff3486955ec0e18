import { type ChapterRead, toChapterIndexSet } from './assignment';
import {
  ALL_CHAPTERS,
  type BookCode,
  type ChapterReference,
  getGlobalIndex,
  TOTAL_CHAPTER_COUNT,
} from './books';
import type { ReadingPlan } from './plan';

export interface ReadingProgress {
  cycle: number;
  plan: ReadingPlan | null;
  /** The read marks of `cycle`. */
  reads: ChapterRead[];
}

export function countUnreadChapters({ reads }: ReadingProgress): number {
  return TOTAL_CHAPTER_COUNT - reads.length;
}

/** A book without any of `chapters` has no key. */
export function countChaptersByBook(
  chapters: readonly ChapterReference[]
): Partial<Record<BookCode, number>> {
  const counts: Partial<Record<BookCode, number>> = {};
  for (const { bookCode } of chapters) counts[bookCode] = (counts[bookCode] ?? 0) + 1;
  return counts;
}

/** The members of `chapters` that are not in `excludedChapters`. */
export function excludeChapters<Chapter extends ChapterReference>(
  chapters: readonly Chapter[],
  excludedChapters: readonly ChapterReference[]
): Chapter[] {
  const excludedIndexes = toChapterIndexSet(excludedChapters);
  return chapters.filter((chapter) => !excludedIndexes.has(getGlobalIndex(chapter)));
}

/** The first unread chapter after the most recent mark, wrapping around. Null when all are read. */
export function findNextUnreadChapter(reads: readonly ChapterRead[]): ChapterReference | null {
  const latestRead = reads.reduce<ChapterRead | null>(
    (latest, read) => (latest && latest.readAt > read.readAt ? latest : read),
    null
  );
  const latestIndex = latestRead ? getGlobalIndex(latestRead) : 0;
  const unreadChapters = excludeChapters(ALL_CHAPTERS, reads);
  const nextChapter = unreadChapters.find((chapter) => getGlobalIndex(chapter) > latestIndex);
  return nextChapter ?? unreadChapters[0] ?? null;
}
