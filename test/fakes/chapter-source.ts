import type { ChapterReference } from '@/lib/reading/books';
import type { ChapterText } from '@/lib/reading/chapter-text';
import { TRANSLATIONS } from '@/lib/reading/translations';
import type { Locale } from '@/lib/settings/locale';

type ChapterSourceMode = 'available' | 'slow' | 'unreachable' | 'refusing' | 'malformed';

const VERSE_COUNT = 60;
const TIMEOUT_MS = 10_000;

/** Each chapter is one paragraph, and each verse names itself: "[en GEN 1:1]". */
export function createFakeChapterSource() {
  const chapterSource = {
    mode: 'available' as ChapterSourceMode,
    requestCount: 0,
    async fetchChapter(locale: Locale, reference: ChapterReference): Promise<ChapterText> {
      chapterSource.requestCount += 1;
      const { mode } = chapterSource;
      if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, TIMEOUT_MS));
      if (mode !== 'available') throw new Error(`injected chapter source fault: ${mode}`);
      const spans = Array.from({ length: VERSE_COUNT }, (_, index) => ({
        verse: index + 1,
        text: `[${locale} ${reference.bookCode} ${reference.chapter}:${index + 1}]`,
        isVerseStart: true,
      }));
      const translationId = TRANSLATIONS[locale].id;
      return { ...reference, translationId, blocks: [{ type: 'paragraph', spans }] };
    },
  };
  return chapterSource;
}
