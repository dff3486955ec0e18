import { type IsoDate, toLocalDate } from '@/lib/dates/calendar';
import { sumBy } from '@/lib/numbers/arithmetic';
import {
  BADGE_CODES,
  type BadgeCode,
  type BadgeStatistics,
  type BadgeStatus,
  type EarnedBadge,
  listBadgeStatuses,
  listNewBadges,
} from '@/lib/quiz/badges';
import { TOTAL_CHAPTER_COUNT } from '@/lib/reading/books';
import { upsertRow } from '@/services/database/rows';
import type { SqlConnection } from '@/services/database/sql-connection';
import { countChapterReads } from '@/services/reading/read-repository';
import { getSettings } from '@/services/settings/settings-repository';
import {
  countQuizzedChaptersByBook,
  countStreakDays,
  getAttemptTotals,
} from './attempt-repository';

interface Achievements {
  totalPoints: number;
  cycle: number;
  quizzedChapterCount: number;
  streakDayCount: number;
  badges: BadgeStatus[];
}

function listEarnedBadges(sql: SqlConnection): Promise<EarnedBadge[]> {
  return sql.getRows('SELECT code, earnedAt FROM badges');
}

async function loadStatistics(sql: SqlConnection, today: IsoDate) {
  const { currentCycle: cycle } = await getSettings(sql);
  const quizzedChapterCounts = await countQuizzedChaptersByBook(sql, cycle);
  const statistics: BadgeStatistics = {
    ...(await getAttemptTotals(sql)),
    streakDayCount: await countStreakDays(sql, today),
    quizzedChapterCounts,
    readChapterCount: cycle > 1 ? TOTAL_CHAPTER_COUNT : await countChapterReads(sql, cycle),
  };
  const quizzedChapterCount = sumBy(Object.values(quizzedChapterCounts), (count) => count);
  return { cycle, quizzedChapterCount, statistics };
}

export async function loadAchievements(sql: SqlConnection, today: IsoDate): Promise<Achievements> {
  const { cycle, quizzedChapterCount, statistics } = await loadStatistics(sql, today);
  const { totalPoints, streakDayCount } = statistics;
  const badges = listBadgeStatuses(statistics, await listEarnedBadges(sql));
  return { totalPoints, cycle, quizzedChapterCount, streakDayCount, badges };
}

/** Stores and returns the badges that have been reached and are not stored yet. */
export async function awardNewBadges(sql: SqlConnection, now: Date): Promise<BadgeCode[]> {
  const earnedCodes = (await listEarnedBadges(sql)).map((badge) => badge.code);
  if (BADGE_CODES.every((code) => earnedCodes.includes(code))) return [];
  const { statistics } = await loadStatistics(sql, toLocalDate(now));
  const newCodes = listNewBadges(statistics, earnedCodes);
  for (const code of newCodes) {
    await upsertRow(sql, 'badges', ['code'], { code, earnedAt: now.toISOString() });
  }
  return newCodes;
}
