import type { ChapterReference } from '@/lib/reading/books';
import { parseChapterResponse } from '@/lib/reading/chapter-parser';
import { TRANSLATIONS } from '@/lib/reading/translations';
import type { Locale } from '@/lib/settings/locale';

export const JOHN_3: ChapterReference = { bookCode: 'JHN', chapter: 3 };

export function createVerse(number: number, ...content: unknown[]) {
  return { type: 'verse', number, content };
}

export function createResponse(content: unknown[], locale: Locale = 'en', reference = JOHN_3) {
  return {
    translation: { id: TRANSLATIONS[locale].id },
    book: { id: reference.bookCode },
    chapter: { number: reference.chapter, content },
  };
}

export function parseBlocks(content: unknown[], locale: Locale = 'en', reference = JOHN_3) {
  return parseChapterResponse(createResponse(content, locale, reference), locale, reference).blocks;
}
