import type { Locale } from '@/lib/settings/locale';
import { type ChapterReference, getBook } from './books';
import type { Passage, VerseReference } from './passage';

const FINDER_URL = 'https://www.jw.org/finder';
const LANGUAGE_CODES: Record<Locale, string> = { en: 'E', de: 'X', fr: 'F' };
const WHOLE_CHAPTER_VERSE = 0;

/** `BBCCCVVV`: book number, chapter and verse, zero-padded. */
function encodeVerse({ bookCode, chapter, verse }: VerseReference): string {
  const bookNumber = getBook(bookCode).number;
  return String(bookNumber * 1_000_000 + chapter * 1000 + verse).padStart(8, '0');
}

function buildFinderUrl(encodedRange: string, locale: Locale): string {
  const languageCode = LANGUAGE_CODES[locale];
  return `${FINDER_URL}?srcid=jwlshare&wtlocale=${languageCode}&prefer=lang&bible=${encodedRange}`;
}

/** Opens JW Library where it is installed, and jw.org otherwise. */
export function buildChapterUrl(reference: ChapterReference, locale: Locale): string {
  return buildFinderUrl(encodeVerse({ ...reference, verse: WHOLE_CHAPTER_VERSE }), locale);
}

/** jw.org cuts a range at the end of its first chapter. */
export function buildPassageUrl(passage: Passage, locale: Locale): string {
  const { bookCode } = passage;
  const start = encodeVerse({ bookCode, chapter: passage.startChapter, verse: passage.startVerse });
  const end = encodeVerse({ bookCode, chapter: passage.endChapter, verse: passage.endVerse });
  return buildFinderUrl(start === end ? start : `${start}-${end}`, locale);
}
