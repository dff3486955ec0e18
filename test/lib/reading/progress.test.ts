import { findNextUnreadChapter } from '@/lib/reading/progress';
import { createReads } from './plan-fixtures';

test('free reading continues after the most recent mark', () => {
  const reads = [
    ...createReads([{ bookCode: 'JHN', chapter: 3 }], '2027-01-02T08:00:00.000Z'),
    ...createReads([{ bookCode: 'REV', chapter: 1 }], '2027-01-01T08:00:00.000Z'),
  ];
  expect(findNextUnreadChapter(reads)).toEqual({ bookCode: 'JHN', chapter: 4 });
});

test('free reading continues with Genesis after the end of Revelation', () => {
  const reads = createReads([{ bookCode: 'REV', chapter: 22 }], '2027-01-01T08:00:00.000Z');
  expect(findNextUnreadChapter(reads)).toEqual({ bookCode: 'GEN', chapter: 1 });
});
