import {
  addDays,
  type IsoDate,
  listDates,
  toLocalDate,
  toLocalInstant,
} from '@/lib/dates/calendar';
import { type ChapterRead, createAssignmentLookup } from './assignment';
import type { ChapterReference } from './books';
import type { ReadingPlan } from './plan';

const REMINDER_DAY_COUNT = 14;

export interface ReadingReminder {
  date: IsoDate;
  triggerAt: Date;
  /** Empty without a plan and in free mode. */
  chapters: ChapterReference[];
}

export interface ReminderInput {
  plan: ReadingPlan | null;
  reads: readonly ChapterRead[];
  /** Local time, `HH:mm`. */
  reminderTime: string;
  now: Date;
}

/**
 * Covers the next 14 occurrences of `reminderTime`. Each reminder has the chapters that its day
 * assigns if nothing more is marked. A day whose assignment is complete has no reminder.
 */
export function listReadingReminders(input: ReminderInput): ReadingReminder[] {
  const { plan, reads, reminderTime, now } = input;
  const today = toLocalDate(now);
  const firstDate = toLocalInstant(today, reminderTime) > now ? today : addDays(today, 1);
  const getAssignment = createAssignmentLookup(plan, reads);

  return listDates(firstDate, REMINDER_DAY_COUNT).flatMap((date) => {
    const assignment = getAssignment(date);
    if (assignment?.isComplete) return [];
    const triggerAt = toLocalInstant(date, reminderTime);
    return [{ date, triggerAt, chapters: assignment?.chapters ?? [] }];
  });
}
