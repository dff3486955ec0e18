import type { ChapterReference } from '@/lib/reading/books';
import type { ChapterText } from '@/lib/reading/chapter-text';
import type { Locale } from '@/lib/settings/locale';

export interface ChapterSource {
  /** Rejects on a timeout, a network error, a non-2xx status or an invalid response body. */
  fetchChapter(locale: Locale, reference: ChapterReference): Promise<ChapterText>;
}
