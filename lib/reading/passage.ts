import type { Locale } from '@/lib/settings/locale';
import { type BookCode, type ChapterReference, formatChapter } from './books';

export interface VerseReference extends ChapterReference {
  verse: number;
}

/** A verse range within one book. Both ends are inclusive. */
export interface Passage {
  bookCode: BookCode;
  startChapter: number;
  startVerse: number;
  endChapter: number;
  endVerse: number;
}

export function createVersePassage({ bookCode, chapter, verse }: VerseReference): Passage {
  return {
    bookCode,
    startChapter: chapter,
    startVerse: verse,
    endChapter: chapter,
    endVerse: verse,
  };
}

export function isVerseInPassage(reference: VerseReference, passage: Passage): boolean {
  const { bookCode, chapter, verse } = reference;
  if (bookCode !== passage.bookCode) return false;
  if (chapter < passage.startChapter || chapter > passage.endChapter) return false;
  if (chapter === passage.startChapter && verse < passage.startVerse) return false;
  return chapter < passage.endChapter || verse <= passage.endVerse;
}

/** "Exodus 3:1". */
export function formatVerse(reference: VerseReference, locale: Locale): string {
  return `${formatChapter(reference, locale)}:${reference.verse}`;
}

/** A hyphen joins verses ("Mark 14:3-9") and an en dash joins chapters ("John 11:55–12:1"). */
export function formatPassage(passage: Passage, locale: Locale): string {
  const { bookCode, startChapter, startVerse, endChapter, endVerse } = passage;
  const start = formatVerse({ bookCode, chapter: startChapter, verse: startVerse }, locale);
  if (endChapter !== startChapter) return `${start}–${endChapter}:${endVerse}`;
  return endVerse === startVerse ? start : `${start}-${endVerse}`;
}
