import {
  formatChapter,
  GREEK_BOOKS,
  getBook,
  getBookName,
  getGlobalIndex,
  getNextChapter,
  getPreviousChapter,
  HEBREW_BOOKS,
  isValidChapter,
  TOTAL_CHAPTER_COUNT,
} from '@/lib/reading/books';

test('the Bible has 1,189 chapters', () => {
  expect(TOTAL_CHAPTER_COUNT).toBe(1189);
});

test('the books split into 39 Hebrew and 27 Greek', () => {
  expect([HEBREW_BOOKS.length, GREEK_BOOKS.length]).toEqual([39, 27]);
});

test.each([
  ['GEN', 1, 1],
  ['MAT', 1, 930],
  ['REV', 22, 1189],
])('%s %i has global index %i', (bookCode, chapter, expected) => {
  expect(getGlobalIndex({ bookCode, chapter })).toBe(expected);
});

test('the next chapter crosses into the following book', () => {
  expect(getNextChapter({ bookCode: 'GEN', chapter: 50 })).toEqual({ bookCode: 'EXO', chapter: 1 });
});

test('Revelation 22 has no next chapter', () => {
  expect(getNextChapter({ bookCode: 'REV', chapter: 22 })).toBeNull();
});

test('Genesis 1 has no previous chapter', () => {
  expect(getPreviousChapter({ bookCode: 'GEN', chapter: 1 })).toBeNull();
});

test('an unknown book code throws', () => {
  expect(() => getBook('XYZ')).toThrow('Unknown bookCode: XYZ');
});

test.each([
  ['GEN', 50, true],
  ['GEN', 51, false],
  ['GEN', 0, false],
  ['GEN', 1.5, false],
  ['XYZ', 1, false],
])('the validity of %s %d is %s', (bookCode, chapter, expected) => {
  expect(isValidChapter({ bookCode, chapter })).toBe(expected);
});

test.each([
  ['en', 'Psalm 23'],
  ['de', 'Psalm 23'],
  ['fr', 'Psaume 23'],
] as const)('a single Psalm is singular in %s', (locale, expected) => {
  expect(formatChapter({ bookCode: 'PSA', chapter: 23 }, locale)).toBe(expected);
});

test('the German book of Psalms is plural', () => {
  expect(getBookName('PSA', 'de')).toBe('Psalmen');
});
