import { MS_PER_MINUTE } from '@/lib/dates/duration';
import type { ChapterRead } from '@/lib/reading/assignment';
import { type ChapterReference, isSameChapter, TOTAL_CHAPTER_COUNT } from '@/lib/reading/books';
import { restartPlan } from '@/lib/reading/plan';
import type { ReadingProgress } from '@/lib/reading/progress';
import type { Database } from '@/services/database/database';
import type { SqlConnection } from '@/services/database/sql-connection';
import { awardNewBadges } from '@/services/quiz/achievement-service';
import type { ServiceContext } from '@/services/service-context';
import { getSettings, updateSettings } from '@/services/settings/settings-repository';
import { getActivePlan, storeActivePlan } from './plan-repository';
import {
  countChapterReads,
  deleteChapterReads,
  insertChapterReads,
  listChapterReads,
} from './read-repository';

export interface ReadMarkChange {
  /** A chapter's `readAt`, if it has one, is stored in place of the current time. */
  chapters: readonly (ChapterReference | ChapterRead)[];
  isRead: boolean;
}

interface ReadMarkResult {
  /** The marks that were added or removed. The opposite change of these is an undo. */
  changedReads: ChapterRead[];
  /** True when this change marked the last unread chapter. */
  hasCompletedCycle: boolean;
}

interface RemovedRead extends ChapterRead {
  cycle: number;
  removedAtMs: number;
}

/**
 * A mark that is set again within this time was removed by accident. It gets its `readAt` back,
 * since a new one would move a chapter from an earlier day into today's assignment.
 */
const RESTORE_WINDOW_MS = 2 * MS_PER_MINUTE;
const removedReadsByDatabase = new WeakMap<Database, RemovedRead[]>();

function listRecentlyRemovedReads(database: Database, cycle: number, now: Date): RemovedRead[] {
  return (removedReadsByDatabase.get(database) ?? []).filter(
    (read) => read.cycle === cycle && now.getTime() - read.removedAtMs <= RESTORE_WINDOW_MS
  );
}

async function isCycleComplete(sql: SqlConnection, cycle: number): Promise<boolean> {
  return (await countChapterReads(sql, cycle)) === TOTAL_CHAPTER_COUNT;
}

export async function loadReadingProgress(sql: SqlConnection): Promise<ReadingProgress> {
  const { currentCycle: cycle } = await getSettings(sql);
  return { cycle, plan: await getActivePlan(sql), reads: await listChapterReads(sql, cycle) };
}

export function changeReadMarks(
  { database, clock }: ServiceContext,
  { chapters, isRead }: ReadMarkChange
): Promise<ReadMarkResult> {
  return database.write(['reading'], async (sql) => {
    const now = clock.getNow();
    const { currentCycle: cycle } = await getSettings(sql);
    const recentlyRemovedReads = listRecentlyRemovedReads(database, cycle, now);

    if (!isRead) {
      const changedReads = await deleteChapterReads(sql, cycle, chapters);
      const removed = changedReads.map((read) => ({ ...read, cycle, removedAtMs: now.getTime() }));
      removedReadsByDatabase.set(database, [...removed, ...recentlyRemovedReads]);
      return { changedReads, hasCompletedCycle: false };
    }

    const reads = chapters.map((chapter) => {
      const removedRead = recentlyRemovedReads.find((read) => isSameChapter(read, chapter));
      return { readAt: removedRead?.readAt ?? now.toISOString(), ...chapter };
    });
    const changedReads = await insertChapterReads(sql, cycle, reads);
    const hasCompletedCycle = changedReads.length > 0 && (await isCycleComplete(sql, cycle));
    if (hasCompletedCycle) await awardNewBadges(sql, now);
    return { changedReads, hasCompletedCycle };
  });
}

/**
 * Moves to the next cycle and restarts the active plan today. Points and badges are kept.
 * Does nothing while the current cycle has an unread chapter, so a repeated call is harmless.
 */
export function startNewCycle({ database, clock }: ServiceContext): Promise<void> {
  return database.write(['settings', 'reading', 'quiz'], async (sql) => {
    const now = clock.getNow();
    const { currentCycle } = await getSettings(sql);
    if (!(await isCycleComplete(sql, currentCycle))) return;
    // An imported cycle can be complete without its badges.
    await awardNewBadges(sql, now);
    await updateSettings(sql, { currentCycle: currentCycle + 1 });
    const plan = await getActivePlan(sql);
    if (plan) await storeActivePlan(sql, restartPlan(plan, now));
  });
}
