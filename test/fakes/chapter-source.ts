import type { ChapterSource } from '@/services/reading/chapter-source';

export function createFakeChapterSource(): ChapterSource {
  return { fetchChapter: () => Promise.reject(new Error('chapter source is unreachable')) };
}
