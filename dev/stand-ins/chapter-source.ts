import type { ChapterSource } from '@/services/reading/chapter-source';

export const previewChapterSource: ChapterSource = {
  fetchChapter: () => Promise.reject(new Error('chapter source is unreachable')),
};
