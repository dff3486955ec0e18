import { createVersePassage, formatPassage, isVerseInPassage } from '@/lib/reading/passage';

const PASSAGE = { bookCode: 'JHN', startChapter: 11, startVerse: 55, endChapter: 13, endVerse: 2 };

test('a passage across chapters names both chapters', () => {
  expect(formatPassage(PASSAGE, 'en')).toBe('John 11:55–13:2');
});

test('a passage within a chapter names the chapter once', () => {
  expect(formatPassage({ ...PASSAGE, endChapter: 11, endVerse: 57 }, 'fr')).toBe('Jean 11:55-57');
});

test('a single verse has no range', () => {
  const passage = createVersePassage({ bookCode: 'MRK', chapter: 16, verse: 1 });
  expect(formatPassage(passage, 'de')).toBe('Markus 16:1');
});

test.each([
  ['JHN', 11, 54, false],
  ['JHN', 11, 55, true],
  ['JHN', 12, 30, true],
  ['JHN', 13, 2, true],
  ['JHN', 13, 3, false],
  ['JHN', 14, 1, false],
  ['LUK', 12, 1, false],
])('the membership of %s %i:%i in John 11:55–13:2 is %s', (bookCode, chapter, verse, expected) => {
  expect(isVerseInPassage({ bookCode, chapter, verse }, PASSAGE)).toBe(expected);
});
