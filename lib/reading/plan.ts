import {
  addDays,
  countDaysBetween,
  type IsoDate,
  type IsoTimestamp,
  toLocalDate,
} from '@/lib/dates/calendar';
import { BOOK_CODES, type BookCode, GREEK_BOOKS, HEBREW_BOOKS, TOTAL_CHAPTER_COUNT } from './books';

export const PLAN_TYPES = ['continuous', 'ntFirst', 'custom', 'free'] as const;
export type PlanType = (typeof PLAN_TYPES)[number];

export const PRESET_PLAN_LENGTH_DAYS = [365, 730, 1095] as const;
export const MIN_PLAN_LENGTH_DAYS = 30;
export const MAX_PLAN_LENGTH_DAYS = 1825;

export interface ReadingPlan {
  id: string;
  type: PlanType;
  lengthDays: number;
  startDate: IsoDate;
  /** Applies to the `custom` type only. */
  bookOrder: BookCode[];
  active: boolean;
  /** Chapters read before this instant are never assigned, even when read on the same day. */
  savedAt: IsoTimestamp;
}

/** What the user chooses for a plan. */
export type PlanChoices = Pick<ReadingPlan, 'type' | 'lengthDays' | 'bookOrder'>;

export const DEFAULT_PLAN_CHOICES: PlanChoices = {
  type: 'continuous',
  lengthDays: PRESET_PLAN_LENGTH_DAYS[0],
  bookOrder: [],
};

interface PlanPreview {
  minChaptersPerDay: number;
  maxChaptersPerDay: number;
  /** The date of the last assignment. It is early when there are fewer chapters than days. */
  finishDate: IsoDate;
}

type PlanOrder = Pick<ReadingPlan, 'type' | 'bookOrder'>;
type PlanPeriod = Pick<ReadingPlan, 'startDate' | 'lengthDays'>;

/** All 66 books. Those missing from a custom `bookOrder` follow it in canonical order. */
export function getPlanBookOrder({ type, bookOrder }: PlanOrder): readonly BookCode[] {
  if (type === 'ntFirst') return [...GREEK_BOOKS, ...HEBREW_BOOKS].map((book) => book.code);
  if (type === 'custom') return [...new Set([...bookOrder, ...BOOK_CODES])];
  return BOOK_CODES;
}

/** The plan's last day, inclusive. */
export function getPlanEndDate({ startDate, lengthDays }: PlanPeriod): IsoDate {
  return addDays(startDate, lengthDays - 1);
}

/** 1 on `startDate`, and on an earlier `date`, which a change of time zone can produce. */
export function getPlanDayNumber({ startDate }: PlanPeriod, date: IsoDate): number {
  return Math.max(1, countDaysBetween(startDate, date) + 1);
}

export function previewPlan(period: PlanPeriod, unreadChapterCount: number): PlanPreview {
  const readingDayCount = Math.max(1, Math.min(period.lengthDays, unreadChapterCount));
  return {
    minChaptersPerDay: Math.floor(unreadChapterCount / readingDayCount),
    maxChaptersPerDay: Math.ceil(unreadChapterCount / readingDayCount),
    finishDate: addDays(period.startDate, readingDayCount - 1),
  };
}

/** The same order and length, with the local date of `now` as day 1. */
export function restartPlan(plan: ReadingPlan, now: Date): ReadingPlan {
  return { ...plan, startDate: toLocalDate(now), savedAt: now.toISOString() };
}

/**
 * Moves the end date so that `unreadChapterCount` chapters are read from `now` at the plan's pace.
 * `startDate` moves only as far as `MAX_PLAN_LENGTH_DAYS` requires.
 */
export function extendPlan(plan: ReadingPlan, unreadChapterCount: number, now: Date): ReadingPlan {
  const addedDayCount = Math.ceil((unreadChapterCount * plan.lengthDays) / TOTAL_CHAPTER_COUNT);
  const endDate = addDays(toLocalDate(now), addedDayCount - 1);
  const lengthDays = Math.min(getPlanDayNumber(plan, endDate), MAX_PLAN_LENGTH_DAYS);
  const startDate = addDays(endDate, 1 - lengthDays);
  return { ...plan, startDate, lengthDays, savedAt: now.toISOString() };
}
