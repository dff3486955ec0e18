import { localizeVerse } from '@/lib/reading/verse-numbering';

test.each([
  ['JHN', 3, 16, 16],
  ['PSA', 3, 1, 2],
  ['PSA', 51, 10, 12],
  ['EXO', 8, 5, 1],
  ['1KI', 22, 43, 43],
  ['1KI', 22, 44, 45],
  ['REV', 13, 1, 1],
])('%s %i:%i is verse %i of the same French chapter', (bookCode, chapter, verse, expected) => {
  expect(localizeVerse({ bookCode, chapter, verse }, 'fr')).toEqual({
    bookCode,
    chapter,
    verse: expected,
  });
});

test('Jonah 1:17 is in the next French chapter', () => {
  expect(localizeVerse({ bookCode: 'JON', chapter: 1, verse: 17 }, 'fr')).toEqual({
    bookCode: 'JON',
    chapter: 2,
    verse: 1,
  });
});

test('German keeps the English numbering', () => {
  expect(localizeVerse({ bookCode: 'PSA', chapter: 51, verse: 10 }, 'de').verse).toBe(10);
});
