import {
  type BadgeCode,
  type BadgeStatistics,
  getBadgeProgress,
  listNewBadges,
} from '@/lib/quiz/badges';

function createStatistics(overrides: Partial<BadgeStatistics>): BadgeStatistics {
  return {
    attemptCount: 0,
    totalPoints: 0,
    streakDayCount: 0,
    quizzedChapterCounts: {},
    readChapterCount: 0,
    ...overrides,
  };
}

describe.each<[BadgeCode, Partial<BadgeStatistics>, Partial<BadgeStatistics>]>([
  ['firstQuiz', { attemptCount: 0 }, { attemptCount: 1 }],
  ['points100', { totalPoints: 90 }, { totalPoints: 100 }],
  ['points500', { totalPoints: 490 }, { totalPoints: 500 }],
  ['points1000', { totalPoints: 990 }, { totalPoints: 1000 }],
  ['wholeBook', { quizzedChapterCounts: { RUT: 3 } }, { quizzedChapterCounts: { RUT: 4 } }],
  ['streak7', { streakDayCount: 6 }, { streakDayCount: 7 }],
  ['cycleComplete', { readChapterCount: 1188 }, { readChapterCount: 1189 }],
])('%s', (code, belowTarget, atTarget) => {
  test('is locked below its target', () => {
    expect(listNewBadges(createStatistics(belowTarget), [])).not.toContain(code);
  });

  test('is awarded at its target', () => {
    expect(listNewBadges(createStatistics(atTarget), [])).toContain(code);
  });
});

test('an earned badge is not awarded again', () => {
  const statistics = createStatistics({ totalPoints: 520 });
  expect(listNewBadges(statistics, ['points100'])).toEqual(['points500']);
});

test('progress stops at the target', () => {
  const statistics = createStatistics({ totalPoints: 640 });
  expect(getBadgeProgress('points500', statistics)).toEqual({ current: 500, target: 500 });
});

test('whole-book progress is that of the book nearest completion', () => {
  const statistics = createStatistics({ quizzedChapterCounts: { GEN: 11, RUT: 2 } });
  expect(getBadgeProgress('wholeBook', statistics)).toEqual({ current: 2, target: 4 });
});
