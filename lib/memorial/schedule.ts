import { z } from 'zod';
import memorialData from '@/assets/data/memorial.json';
import { addDays, type IsoDate } from '@/lib/dates/calendar';
import type { Passage } from '@/lib/reading/passage';

const dayPartSchema = z.enum(['sunrise', 'sunset']);
type DayPart = z.infer<typeof dayPartSchema>;

export interface MemorialPassage extends Passage {
  /** The same in every year. Read marks and backups store it, so it never changes. */
  id: string;
}

interface MemorialPart {
  part: DayPart;
  /** A day of the month Nisan begins at sunset. */
  nisanDay: number;
  passages: MemorialPassage[];
}

export interface MemorialDay {
  date: IsoDate;
  /** `date` minus the Memorial date, in days. */
  dayOffset: number;
  /** Sunrise precedes sunset. */
  parts: MemorialPart[];
}

export interface MemorialSchedule {
  /** The year that is shown, which is also the year of its read marks. */
  year: number;
  /** The Memorial is held after sunset on this date. */
  memorialDate: IsoDate;
  /** True when the requested year is not bundled, and `year` is shown with a notice instead. */
  isFallback: boolean;
  days: MemorialDay[];
}

/** In ascending order. */
const MEMORIAL_DATES: readonly IsoDate[] = memorialData.dates;

export const MEMORIAL_PASSAGES: readonly MemorialPassage[] = memorialData.days
  .flatMap((day) => day.parts)
  .flatMap((part) => part.passages);

export function isMemorialPassageId(value: string): boolean {
  return MEMORIAL_PASSAGES.some((passage) => passage.id === value);
}

function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

function getMemorialDate(today: IsoDate): IsoDate {
  return MEMORIAL_DATES.reduce((selectedDate, date) =>
    getYear(date) <= getYear(today) ? date : selectedDate
  );
}

/** The year of `today`, or the most recent bundled year if that is missing. */
export function getMemorialYear(today: IsoDate): number {
  return getYear(getMemorialDate(today));
}

export function getMemorialSchedule(today: IsoDate): MemorialSchedule {
  const memorialDate = getMemorialDate(today);
  const year = getYear(memorialDate);
  const days = memorialData.days.map(({ dayOffset, parts }) => ({
    date: addDays(memorialDate, dayOffset),
    dayOffset,
    parts: parts.map((part) => ({ ...part, part: dayPartSchema.parse(part.part) })),
  }));
  return { year, memorialDate, isFallback: year !== getYear(today), days };
}
