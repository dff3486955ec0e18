import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A local calendar date, `YYYY-MM-DD`. String order is date order. */
export type IsoDate = string;
/** A calendar month, `YYYY-MM`. */
export type IsoMonth = string;
/** An instant, as written by `Date.prototype.toISOString`. String order is time order. */
export type IsoTimestamp = string;
/** 0 is Sunday, 6 is Saturday. */
export type Weekday = number;

export const DAYS_PER_WEEK = 7;
const DATE_FORMAT = 'YYYY-MM-DD';

/** Calendar arithmetic runs in UTC, where no day is shortened by daylight saving time. */
export function parseCalendarDate(value: IsoDate | IsoMonth): dayjs.Dayjs {
  return dayjs.utc(value);
}

export function toLocalDate(instant: Date | IsoTimestamp): IsoDate {
  return dayjs(instant).format(DATE_FORMAT);
}

/** The instant at which the device's clock shows `time` (`HH:mm`) on `date`. */
export function toLocalInstant(date: IsoDate, time = '00:00'): Date {
  return dayjs(`${date}T${time}`).toDate();
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return parseCalendarDate(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return parseCalendarDate(endDate).diff(parseCalendarDate(startDate), 'day');
}

export function listDates(startDate: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

export function getWeekStart(date: IsoDate, firstWeekday: Weekday): IsoDate {
  const offset = (parseCalendarDate(date).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -offset);
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

/** 1 to 12. */
export function getMonthOfYear(month: IsoMonth): number {
  return Number(month.slice(5, 7));
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

export function getFirstDate(month: IsoMonth): IsoDate {
  return `${month}-01`;
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  return parseCalendarDate(month).add(monthCount, 'month').format('YYYY-MM');
}

export function countDaysInMonth(month: IsoMonth): number {
  return parseCalendarDate(month).daysInMonth();
}

export function getLastDate(month: IsoMonth): IsoDate {
  return `${month}-${countDaysInMonth(month)}`;
}

export function isSameYear(first: IsoDate | IsoMonth, second: IsoDate | IsoMonth): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}
