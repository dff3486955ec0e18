import { type IsoDate, type IsoTimestamp, toLocalInstant } from '@/lib/dates/calendar';
import {
  type ChapterReference,
  getGlobalIndex,
  listBookChapters,
  TOTAL_CHAPTER_COUNT,
} from './books';
import { getPlanBookOrder, getPlanDayNumber, type ReadingPlan } from './plan';

/** A read mark of the current cycle. */
export interface ChapterRead extends ChapterReference {
  readAt: IsoTimestamp;
}

export interface Assignment {
  /** In plan order, including those that were marked during the day. */
  chapters: ChapterReference[];
  /** How many of `chapters` are marked as read. */
  readCount: number;
  /** Also true when nothing was left to assign. */
  isComplete: boolean;
  /** Exceeds the plan's `lengthDays` after its end date. */
  dayNumber: number;
  /** The end date has passed, so `chapters` holds every remaining chapter. */
  isOverdue: boolean;
}

/** The global indexes of `chapters`, for constant-time lookup. */
export function toChapterIndexSet(chapters: readonly ChapterReference[]): Set<number> {
  return new Set(chapters.map(getGlobalIndex));
}

/** Marks from this instant on tick the list of `date` without changing it. */
function getCutoffTimestamp(plan: ReadingPlan, date: IsoDate): IsoTimestamp {
  const dayStartMs = toLocalInstant(date).getTime();
  return new Date(Math.max(dayStartMs, Date.parse(plan.savedAt))).toISOString();
}

/** The first `limit` chapters, in plan order, whose global index is not in `readIndexes`. */
function listUnreadChapters(plan: ReadingPlan, readIndexes: Set<number>, limit: number) {
  const chapters: ChapterReference[] = [];
  for (const bookCode of getPlanBookOrder(plan)) {
    for (const chapter of listBookChapters(bookCode)) {
      if (chapters.length === limit) return chapters;
      if (!readIndexes.has(getGlobalIndex(chapter))) chapters.push(chapter);
    }
  }
  return chapters;
}

/** The chapters to read on `date`. Null without a plan and in free mode. */
export function getAssignment(
  plan: ReadingPlan | null,
  reads: readonly ChapterRead[],
  date: IsoDate
): Assignment | null {
  if (plan === null || plan.type === 'free') return null;

  const cutoff = getCutoffTimestamp(plan, date);
  const earlierIndexes = toChapterIndexSet(reads.filter((read) => read.readAt < cutoff));
  const laterIndexes = toChapterIndexSet(reads.filter((read) => read.readAt >= cutoff));

  const dayNumber = getPlanDayNumber(plan, date);
  const remainingDayCount = Math.max(1, plan.lengthDays - dayNumber + 1);
  const chapterCount = Math.ceil((TOTAL_CHAPTER_COUNT - earlierIndexes.size) / remainingDayCount);
  const chapters = listUnreadChapters(plan, earlierIndexes, chapterCount);
  const readCount = chapters.filter((chapter) => laterIndexes.has(getGlobalIndex(chapter))).length;

  return {
    chapters,
    readCount,
    isComplete: readCount === chapters.length,
    dayNumber,
    isOverdue: dayNumber > plan.lengthDays && chapters.length > 0,
  };
}
