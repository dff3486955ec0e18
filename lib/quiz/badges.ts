import type { IsoTimestamp } from '@/lib/dates/calendar';
import { BOOKS, type BookCode, TOTAL_CHAPTER_COUNT } from '@/lib/reading/books';

export const BADGE_CODES = [
  'firstQuiz',
  'points100',
  'points500',
  'points1000',
  'wholeBook',
  'streak7',
  'cycleComplete',
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

export interface EarnedBadge {
  code: BadgeCode;
  earnedAt: IsoTimestamp;
}

export interface BadgeStatistics {
  /** Of all cycles, replays included. */
  attemptCount: number;
  totalPoints: number;
  streakDayCount: number;
  /** Distinct chapters with an attempt in the current cycle. A missing book counts as 0. */
  quizzedChapterCounts: Partial<Record<BookCode, number>>;
  /** Of the cycle that has the most: all chapters once a cycle has been finished. */
  readChapterCount: number;
}

interface BadgeProgress {
  /** At most `target`. */
  current: number;
  target: number;
}

function createProgress(value: number, target: number): BadgeProgress {
  return { current: Math.min(value, target), target };
}

/** The progress of the book with the largest quizzed fraction. */
function getWholeBookProgress({ quizzedChapterCounts }: BadgeStatistics): BadgeProgress {
  return BOOKS.map((book) =>
    createProgress(quizzedChapterCounts[book.code] ?? 0, book.chapterCount)
  ).reduce((best, next) => (next.current / next.target > best.current / best.target ? next : best));
}

export function getBadgeProgress(code: BadgeCode, statistics: BadgeStatistics): BadgeProgress {
  switch (code) {
    case 'firstQuiz':
      return createProgress(statistics.attemptCount, 1);
    case 'points100':
      return createProgress(statistics.totalPoints, 100);
    case 'points500':
      return createProgress(statistics.totalPoints, 500);
    case 'points1000':
      return createProgress(statistics.totalPoints, 1000);
    case 'wholeBook':
      return getWholeBookProgress(statistics);
    case 'streak7':
      return createProgress(statistics.streakDayCount, 7);
    case 'cycleComplete':
      return createProgress(statistics.readChapterCount, TOTAL_CHAPTER_COUNT);
  }
}

/** The badges to award now. Progress can fall again, so the caller stores each earned badge. */
export function listNewBadges(
  statistics: BadgeStatistics,
  earnedCodes: readonly BadgeCode[]
): BadgeCode[] {
  return BADGE_CODES.filter((code) => {
    const { current, target } = getBadgeProgress(code, statistics);
    return current === target && !earnedCodes.includes(code);
  });
}

export interface BadgeStatus {
  code: BadgeCode;
  isEarned: boolean;
  /** Null while locked, and for a badge that imported data has reached but does not list. */
  earnedAt: IsoTimestamp | null;
  progress: BadgeProgress;
}

/** Every badge, the earned ones first. */
export function listBadgeStatuses(
  statistics: BadgeStatistics,
  earnedBadges: readonly EarnedBadge[]
): BadgeStatus[] {
  return BADGE_CODES.map((code) => {
    const earnedAt = earnedBadges.find((badge) => badge.code === code)?.earnedAt ?? null;
    const progress = getBadgeProgress(code, statistics);
    const isEarned = earnedAt !== null || progress.current === progress.target;
    return { code, isEarned, earnedAt, progress };
  }).sort((first, second) => Number(second.isEarned) - Number(first.isEarned));
}
