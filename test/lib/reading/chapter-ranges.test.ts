import { ALL_CHAPTERS } from '@/lib/reading/books';
import { formatChapterRanges } from '@/lib/reading/chapter-ranges';

test('a range ends with its book', () => {
  expect(formatChapterRanges(ALL_CHAPTERS.slice(48, 52), 'en')).toBe('Genesis 49–50; Exodus 1–2');
});

test('a gap starts a new range', () => {
  const chapters = [1, 2, 4].map((chapter) => ({ bookCode: 'GEN', chapter }));
  expect(formatChapterRanges(chapters, 'de')).toBe('1. Mose 1–2; 1. Mose 4');
});

test('Psalms is plural in a range and singular for one chapter', () => {
  const chapters = [1, 2, 23].map((chapter) => ({ bookCode: 'PSA', chapter }));
  expect(formatChapterRanges(chapters, 'fr')).toBe('Psaumes 1–2; Psaume 23');
});
