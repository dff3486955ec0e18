import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getFirstDate,
  getLastDate,
  getMonth,
  getWeekStart,
  type IsoDate,
  type IsoMonth,
  listDates,
  type Weekday,
} from '@/lib/dates/calendar';

export function addWeeks(weekStart: IsoDate, weekCount: number): IsoDate {
  return addDays(weekStart, weekCount * DAYS_PER_WEEK);
}

export function getWeekEnd(weekStart: IsoDate): IsoDate {
  return addDays(weekStart, DAYS_PER_WEEK - 1);
}

function countWeeksBetween(startWeek: IsoDate, endWeek: IsoDate): number {
  return Math.round(countDaysBetween(startWeek, endWeek) / DAYS_PER_WEEK);
}

/** Today's month if the week contains today, else the month of the week's fourth day. */
export function getMonthOfWeek(weekStart: IsoDate, today: IsoDate): IsoMonth {
  const containsToday = weekStart <= today && today <= getWeekEnd(weekStart);
  return getMonth(containsToday ? today : addDays(weekStart, 3));
}

export function listWeekDates(weekStart: IsoDate): IsoDate[] {
  return listDates(weekStart, DAYS_PER_WEEK);
}

/** The first day of each week that has a day in `month`. */
export function listWeeksOfMonth(month: IsoMonth, firstWeekday: Weekday): IsoDate[] {
  const firstWeek = getWeekStart(getFirstDate(month), firstWeekday);
  const lastWeek = getWeekStart(getLastDate(month), firstWeekday);
  const weekCount = countWeeksBetween(firstWeek, lastWeek) + 1;
  return Array.from({ length: weekCount }, (_, index) => addWeeks(firstWeek, index));
}
