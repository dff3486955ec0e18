import { addDays, type IsoDate, toLocalInstant } from '@/lib/dates/calendar';
import { getMemorialSchedule, MEMORIAL_PASSAGES } from '@/lib/memorial/schedule';
import { calculatePoints } from '@/lib/quiz/points';
import { QUESTIONS_PER_ROUND } from '@/lib/quiz/round';
import {
  ALL_CHAPTERS,
  BOOK_CODES,
  type ChapterReference,
  TOTAL_CHAPTER_COUNT,
} from '@/lib/reading/books';
import type { PlanType } from '@/lib/reading/plan';
import { insertRows } from '@/services/database/rows';
import { awardNewBadges } from '@/services/quiz/achievement-service';
import { storeActivePlan } from '@/services/reading/plan-repository';
import { updateSettings } from '@/services/settings/settings-repository';
import type { SampleWriter } from './sample-writer';

const YEAR_DAYS = 365;

interface Reading {
  chapters: readonly ChapterReference[];
  /** `chapters` are spread evenly over `dayCount` days from `firstDate`. */
  firstDate: IsoDate;
  dayCount: number;
  cycle?: number;
  isQuizzed?: boolean;
}

function writePlan(writer: SampleWriter, type: PlanType, daysAgo: number, lengthDays = YEAR_DAYS) {
  const startDate = addDays(writer.today, -daysAgo);
  return storeActivePlan(writer.sql, {
    id: 'sample-plan',
    type,
    lengthDays,
    startDate,
    bookOrder: [...BOOK_CODES],
    active: true,
    savedAt: toLocalInstant(startDate).toISOString(),
  });
}

async function writeReading({ sql, getRandom }: SampleWriter, reading: Reading) {
  const { chapters, firstDate, dayCount, cycle = 1, isQuizzed } = reading;
  const entries = chapters.map((reference, index) => {
    const date = addDays(firstDate, Math.floor((index * dayCount) / chapters.length));
    return { key: { ...reference, cycle }, date, timestamp: toLocalInstant(date).toISOString() };
  });
  const reads = entries.map(({ key, timestamp }) => ({ ...key, readAt: timestamp }));
  await insertRows(sql, 'REPLACE', 'chapterReads', reads);
  if (!isQuizzed) return;

  const attempts = entries.map(({ key, date, timestamp }) => {
    const score = QUESTIONS_PER_ROUND - Math.floor(getRandom() * 3);
    return {
      ...key,
      id: `sample-${cycle}-${key.bookCode}-${key.chapter}`,
      score,
      total: QUESTIONS_PER_ROUND,
      pointsAwarded: calculatePoints(score, false),
      isReplay: false,
      takenAt: timestamp,
      takenDate: date,
    };
  });
  await insertRows(sql, 'REPLACE', 'quizAttempts', attempts);
  await awardNewBadges(sql, toLocalInstant(addDays(firstDate, dayCount - 1)));
}

/** Day 14 of a one-year plan with a six-day quiz streak, and the first chapters of today read. */
async function writeSecondWeek(writer: SampleWriter, todayReadCount: number) {
  const { today } = writer;
  await writePlan(writer, 'continuous', 13);
  await writeReading(writer, {
    chapters: ALL_CHAPTERS.slice(0, 28),
    firstDate: addDays(today, -13),
    dayCount: 7,
  });
  await writeReading(writer, {
    chapters: ALL_CHAPTERS.slice(28, 52),
    firstDate: addDays(today, -6),
    dayCount: 6,
    isQuizzed: true,
  });
  const chapters = ALL_CHAPTERS.slice(52, 52 + todayReadCount);
  await writeReading(writer, { chapters, firstDate: today, dayCount: 1 });
}

/** A one-year plan begun `daysAgo`, with its first `readCount` chapters read and quizzed. */
async function writePlanProgress(writer: SampleWriter, daysAgo: number, readCount: number) {
  await writePlan(writer, 'continuous', daysAgo);
  await writeReading(writer, {
    chapters: ALL_CHAPTERS.slice(0, readCount),
    firstDate: addDays(writer.today, -daysAgo),
    dayCount: daysAgo,
    isQuizzed: true,
  });
}

/**
 * One cycle a year, with every chapter read and quizzed, up to yesterday. The last year is the
 * current cycle, which has one month left.
 */
export async function writeBibleHistory(writer: SampleWriter, yearCount: number) {
  const elapsedDayCount = YEAR_DAYS - 30;
  for (let cycle = 1; cycle < yearCount; cycle += 1) {
    const firstDate = addDays(writer.today, -elapsedDayCount - (yearCount - cycle) * YEAR_DAYS);
    const reading = { chapters: ALL_CHAPTERS, firstDate, dayCount: YEAR_DAYS, cycle };
    await writeReading(writer, { ...reading, isQuizzed: true });
    await updateSettings(writer.sql, { currentCycle: cycle + 1 });
  }
  await writePlan(writer, 'continuous', elapsedDayCount);
  await writeReading(writer, {
    chapters: ALL_CHAPTERS.slice(0, (TOTAL_CHAPTER_COUNT * elapsedDayCount) / YEAR_DAYS),
    firstDate: addDays(writer.today, -elapsedDayCount),
    dayCount: elapsedDayCount,
    cycle: yearCount,
    isQuizzed: true,
  });
}

export const BIBLE_SAMPLES: Record<string, (writer: SampleWriter) => Promise<void>> = {
  'bible-new-plan': (writer) => writePlan(writer, 'continuous', 0),
  'bible-reading': (writer) => writeSecondWeek(writer, 2),
  'bible-today-done': (writer) => writeSecondWeek(writer, 4),
  async 'bible-free'(writer) {
    await writeSecondWeek(writer, 0);
    await writePlan(writer, 'free', 13);
  },
  'bible-30-days': (writer) => writePlan(writer, 'ntFirst', 0, 30),
  'bible-overdue': (writer) => writePlanProgress(writer, 400, 900),
  'bible-one-unread': (writer) => writePlanProgress(writer, 364, TOTAL_CHAPTER_COUNT - 1),
  'bible-all-read': (writer) => writePlanProgress(writer, 364, TOTAL_CHAPTER_COUNT),
  memorial({ sql, now, today }) {
    const { year } = getMemorialSchedule(today);
    const readAt = now.toISOString();
    const rows = MEMORIAL_PASSAGES.slice(0, 3).map(({ id }) => ({ year, passageId: id, readAt }));
    return insertRows(sql, 'REPLACE', 'memorialReads', rows);
  },
  reminders: ({ sql }) => updateSettings(sql, { reminderEnabled: true }),
};
