import { buildChapterUrl, buildPassageUrl } from '@/lib/reading/external-links';

test('a chapter link pads the book number and ends in verse 000', () => {
  expect(buildChapterUrl({ bookCode: 'GEN', chapter: 3 }, 'en')).toBe(
    'https://www.jw.org/finder?srcid=jwlshare&wtlocale=E&prefer=lang&bible=01003000'
  );
});

test.each([
  ['de', 'wtlocale=X'],
  ['fr', 'wtlocale=F'],
] as const)('a link in %s has %s', (locale, expected) => {
  expect(buildChapterUrl({ bookCode: 'GEN', chapter: 3 }, locale)).toContain(expected);
});

test('a passage link names both ends', () => {
  const passage = { bookCode: 'JHN', startChapter: 3, startVerse: 16, endChapter: 3, endVerse: 18 };
  expect(buildPassageUrl(passage, 'en')).toMatch(/&bible=43003016-43003018$/);
});
