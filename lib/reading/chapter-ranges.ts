import type { Locale } from '@/lib/settings/locale';
import { type BookCode, type ChapterReference, formatChapter, getBookName } from './books';

interface ChapterRange {
  bookCode: BookCode;
  startChapter: number;
  endChapter: number;
}

/** Merges consecutive chapters of one book and keeps the order of `chapters`. */
export function groupChapterRanges(chapters: readonly ChapterReference[]): ChapterRange[] {
  const ranges: ChapterRange[] = [];
  for (const { bookCode, chapter } of chapters) {
    const lastRange = ranges[ranges.length - 1];
    if (lastRange?.bookCode === bookCode && lastRange.endChapter === chapter - 1) {
      lastRange.endChapter = chapter;
    } else {
      ranges.push({ bookCode, startChapter: chapter, endChapter: chapter });
    }
  }
  return ranges;
}

/** "Genesis 49–50", or "Genesis 49" for a single chapter. */
export function formatChapterRange(range: ChapterRange, locale: Locale): string {
  const { bookCode, startChapter, endChapter } = range;
  if (startChapter === endChapter) return formatChapter({ bookCode, chapter: endChapter }, locale);
  return `${getBookName(bookCode, locale)} ${startChapter}–${endChapter}`;
}

/** "Genesis 49–50; Exodus 1–2". */
export function formatChapterRanges(chapters: readonly ChapterReference[], locale: Locale): string {
  return groupChapterRanges(chapters)
    .map((range) => formatChapterRange(range, locale))
    .join('; ');
}

export function isChapterInRange(reference: ChapterReference, range: ChapterRange): boolean {
  const { bookCode, chapter } = reference;
  return (
    bookCode === range.bookCode && chapter >= range.startChapter && chapter <= range.endChapter
  );
}
