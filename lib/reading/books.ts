import bookData from '@/assets/data/books.json';
import type { Locale } from '@/lib/settings/locale';

/** A USFM book code, such as `GEN` or `1CO`. */
export type BookCode = string;

export interface ChapterReference {
  bookCode: BookCode;
  chapter: number;
}

export interface Book {
  code: BookCode;
  /** 1–66 in canonical order. */
  number: number;
  chapterCount: number;
  names: Record<Locale, string>;
  abbreviations: Record<Locale, string>;
}

const HEBREW_BOOK_COUNT = 39;
const SINGLE_PSALM_NAMES: Record<Locale, string> = { en: 'Psalm', de: 'Psalm', fr: 'Psaume' };

export const BOOKS: readonly Book[] = bookData.map((book, index) => ({
  ...book,
  number: index + 1,
}));
export const BOOK_CODES: readonly BookCode[] = BOOKS.map((book) => book.code);
export const HEBREW_BOOKS: readonly Book[] = BOOKS.slice(0, HEBREW_BOOK_COUNT);
export const GREEK_BOOKS: readonly Book[] = BOOKS.slice(HEBREW_BOOK_COUNT);

const BOOKS_BY_CODE = new Map(BOOKS.map((book) => [book.code, book]));

/** Throws for an unknown `bookCode`. Check external input with `isBookCode` first. */
export function getBook(bookCode: BookCode): Book {
  const book = BOOKS_BY_CODE.get(bookCode);
  if (!book) throw new RangeError(`Unknown bookCode: ${bookCode}`);
  return book;
}

export function isBookCode(value: string): boolean {
  return BOOKS_BY_CODE.has(value);
}

export function isValidChapter({ bookCode, chapter }: ChapterReference): boolean {
  const chapterCount = BOOKS_BY_CODE.get(bookCode)?.chapterCount ?? 0;
  return Number.isInteger(chapter) && chapter >= 1 && chapter <= chapterCount;
}

export function isSameChapter(first: ChapterReference, second: ChapterReference): boolean {
  return first.bookCode === second.bookCode && first.chapter === second.chapter;
}

export const ALL_CHAPTERS: readonly ChapterReference[] = BOOKS.flatMap(({ code, chapterCount }) =>
  Array.from({ length: chapterCount }, (_, index) => ({ bookCode: code, chapter: index + 1 }))
);
export const TOTAL_CHAPTER_COUNT = ALL_CHAPTERS.length;

const CHAPTER_OFFSETS = new Map<BookCode, number>();
ALL_CHAPTERS.forEach(({ bookCode, chapter }, index) => {
  if (chapter === 1) CHAPTER_OFFSETS.set(bookCode, index);
});

/** 1–1189 in canonical order. It also serves as a chapter's key in a set or map. */
export function getGlobalIndex({ bookCode, chapter }: ChapterReference): number {
  const offset = CHAPTER_OFFSETS.get(bookCode);
  if (offset === undefined) throw new RangeError(`Unknown bookCode: ${bookCode}`);
  return offset + chapter;
}

export function listBookChapters(bookCode: BookCode): ChapterReference[] {
  const offset = getGlobalIndex({ bookCode, chapter: 1 }) - 1;
  return ALL_CHAPTERS.slice(offset, offset + getBook(bookCode).chapterCount);
}

/** Null when `globalIndex` is outside 1–1189. */
function getChapterAtIndex(globalIndex: number): ChapterReference | null {
  return ALL_CHAPTERS[globalIndex - 1] ?? null;
}

export function getNextChapter(reference: ChapterReference): ChapterReference | null {
  return getChapterAtIndex(getGlobalIndex(reference) + 1);
}

export function getPreviousChapter(reference: ChapterReference): ChapterReference | null {
  return getChapterAtIndex(getGlobalIndex(reference) - 1);
}

export function getBookName(bookCode: BookCode, locale: Locale): string {
  return getBook(bookCode).names[locale];
}

/** "Genesis 1". A single chapter of Psalms takes the singular: "Psalm 23". */
export function formatChapter({ bookCode, chapter }: ChapterReference, locale: Locale): string {
  const name = bookCode === 'PSA' ? SINGLE_PSALM_NAMES[locale] : getBookName(bookCode, locale);
  return `${name} ${chapter}`;
}
