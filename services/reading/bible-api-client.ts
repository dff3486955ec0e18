import axios from 'axios';
import { parseChapterResponse } from '@/lib/reading/chapter-parser';
import { TRANSLATIONS } from '@/lib/reading/translations';
import type { ChapterSource } from './chapter-source';

/** The Free Use Bible API, which needs no key and allows caching. */
export const BIBLE_API_URL = 'https://bible.helloao.org';
const REQUEST_TIMEOUT_MS = 10_000;

export function createBibleApiClient(baseUrl: string): ChapterSource {
  const httpClient = axios.create({ baseURL: baseUrl });

  return {
    async fetchChapter(locale, reference) {
      const path = `/api/${TRANSLATIONS[locale].id}/${reference.bookCode}/${reference.chapter}.json`;
      // Some axios adapters restart `timeout` on each received chunk. An abort bounds the total.
      const controller = new AbortController();
      const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      try {
        const response = await httpClient.get<unknown>(path, { signal: controller.signal });
        return parseChapterResponse(response.data, locale, reference);
      } finally {
        clearTimeout(timeoutId);
      }
    },
  };
}
