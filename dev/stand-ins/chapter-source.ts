import { previewOptions } from '@/dev/preview-options';
import sampleChapters from '@/dev/sample-data/chapters.json';
import { formatChapter, isSameChapter } from '@/lib/reading/books';
import { parseChapterResponse } from '@/lib/reading/chapter-parser';
import { TRANSLATIONS } from '@/lib/reading/translations';
import { createBibleApiClient } from '@/services/reading/bible-api-client';
import type { ChapterSource } from '@/services/reading/chapter-source';

const TIMEOUT_MS = 10_000;
const PROSE_SAMPLE = { bookCode: 'GEN', chapter: 1 } as const;
const POETRY_SAMPLE = { bookCode: 'PSA', chapter: 23 } as const;

/**
 * Answers with Psalm 23 for any psalm and with Genesis 1 for any other chapter.
 * `?chapterSource=` `slow`, `unreachable`, `refusing` or `malformed` makes it fail.
 */
const sampleChapterSource: ChapterSource = {
  async fetchChapter(locale, reference) {
    const fault = previewOptions.get('chapterSource');
    if (fault === 'slow') await new Promise((resolve) => setTimeout(resolve, TIMEOUT_MS));
    if (fault !== null) throw new Error(`injected chapter source fault: ${fault}`);

    const sample = reference.bookCode === 'PSA' ? POETRY_SAMPLE : PROSE_SAMPLE;
    const response = {
      translation: { id: TRANSLATIONS[locale].id },
      book: { id: sample.bookCode },
      chapter: { number: sample.chapter, content: sampleChapters[locale][sample.bookCode] },
    };
    const text = parseChapterResponse(response, locale, sample);
    if (isSameChapter(reference, sample)) return text;
    const note = `Preview: sample text from ${formatChapter(sample, 'en')}`;
    return { ...text, ...reference, blocks: [{ type: 'title', text: note }, ...text.blocks] };
  },
};

const apiUrl = process.env.EXPO_PUBLIC_BIBLE_API_URL;

export const previewChapterSource = apiUrl ? createBibleApiClient(apiUrl) : sampleChapterSource;
