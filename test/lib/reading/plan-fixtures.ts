import { listDates, toLocalInstant } from '@/lib/dates/calendar';
import { type ChapterRead, getAssignment } from '@/lib/reading/assignment';
import type { ChapterReference } from '@/lib/reading/books';
import type { ReadingPlan } from '@/lib/reading/plan';

export function createPlan(overrides: Partial<ReadingPlan> = {}): ReadingPlan {
  return {
    id: 'plan-1',
    type: 'continuous',
    lengthDays: 365,
    startDate: '2027-01-01',
    bookOrder: [],
    active: true,
    savedAt: '2027-01-01T08:00:00.000Z',
    ...overrides,
  };
}

export function createReads(chapters: readonly ChapterReference[], readAt: string): ChapterRead[] {
  return chapters.map((chapter) => ({ ...chapter, readAt }));
}

/** Reads each day's assignment on that day, and returns the chapters of each day. */
export function followPlan(plan: ReadingPlan, initialReads: ChapterRead[] = []) {
  const reads = [...initialReads];
  return listDates(plan.startDate, plan.lengthDays).map((date) => {
    const chapters = getAssignment(plan, reads, date)?.chapters ?? [];
    reads.push(...createReads(chapters, toLocalInstant(date, '20:00').toISOString()));
    return chapters;
  });
}
