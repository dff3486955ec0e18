import { type IsoDate, type IsoTimestamp, toLocalInstant } from '@/lib/dates/calendar';
import { type ChapterReference, getGlobalIndex, listBookChapters } from './books';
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

interface PlanEntry {
  reference: ChapterReference;
  /** Null while the chapter is unread. */
  readAt: IsoTimestamp | null;
}

/** Every chapter, in plan order. */
function listPlanEntries(plan: ReadingPlan, reads: readonly ChapterRead[]): PlanEntry[] {
  const readAtByIndex = new Map(reads.map((read) => [getGlobalIndex(read), read.readAt]));
  return getPlanBookOrder(plan)
    .flatMap(listBookChapters)
    .map((reference) => ({
      reference,
      readAt: readAtByIndex.get(getGlobalIndex(reference)) ?? null,
    }));
}

/** A mark from this instant on counts toward the assignment of `date` and does not change it. */
function getCutoffTimestamp(plan: ReadingPlan, date: IsoDate): IsoTimestamp {
  const dayStartMs = toLocalInstant(date).getTime();
  return new Date(Math.max(dayStartMs, Date.parse(plan.savedAt))).toISOString();
}

function assignChapters(plan: ReadingPlan, entries: PlanEntry[], date: IsoDate): Assignment {
  const cutoff = getCutoffTimestamp(plan, date);
  const remainingEntries = entries.filter(({ readAt }) => readAt === null || readAt >= cutoff);

  const dayNumber = getPlanDayNumber(plan, date);
  const remainingDayCount = Math.max(1, plan.lengthDays - dayNumber + 1);
  const chapterCount = Math.ceil(remainingEntries.length / remainingDayCount);
  const assignedEntries = remainingEntries.slice(0, chapterCount);
  const readCount = assignedEntries.filter(({ readAt }) => readAt !== null).length;

  return {
    chapters: assignedEntries.map(({ reference }) => reference),
    readCount,
    isComplete: readCount === chapterCount,
    dayNumber,
    isOverdue: dayNumber > plan.lengthDays && chapterCount > 0,
  };
}

/** `getAssignment` for several dates. It matches `reads` to the plan's chapters only once. */
export function createAssignmentLookup(
  plan: ReadingPlan | null,
  reads: readonly ChapterRead[]
): (date: IsoDate) => Assignment | null {
  if (plan === null || plan.type === 'free') return () => null;
  const entries = listPlanEntries(plan, reads);
  return (date) => assignChapters(plan, entries, date);
}

/** The chapters to read on `date`. Null without a plan and in free mode. */
export function getAssignment(
  plan: ReadingPlan | null,
  reads: readonly ChapterRead[],
  date: IsoDate
): Assignment | null {
  return createAssignmentLookup(plan, reads)(date);
}
