import { countDaysInMonth, getDayOfMonth, getMonth, type IsoDate } from '@/lib/dates/calendar';
import { MINUTES_PER_HOUR } from '@/lib/dates/duration';
import { sumBy } from '@/lib/numbers/arithmetic';
import type { MonthSummary } from './month-summary';
import { getServiceYear } from './service-year';
import type { YearSummary } from './year-summary';

export interface Pace {
  /** Negative when behind. */
  aheadMinutes: number;
  /** Needed each remaining day of a month, or each remaining month of a year. */
  neededMinutes: number;
}

/** The part of the month's goal that is due by the start of `today`. */
function getExpectedMinutes({ month, monthlyGoalHours }: MonthSummary, today: IsoDate): number {
  const goalMinutes = monthlyGoalHours * MINUTES_PER_HOUR;
  if (month < getMonth(today)) return goalMinutes;
  if (month > getMonth(today)) return 0;
  return Math.round((goalMinutes * (getDayOfMonth(today) - 1)) / countDaysInMonth(month));
}

/** Null unless `summary` is today's month and has a goal that is still open. */
export function getMonthPace(summary: MonthSummary, today: IsoDate): Pace | null {
  const { countedMinutes, remainingMinutes } = summary.progress;
  if (summary.month !== getMonth(today) || remainingMinutes === 0) return null;
  const remainingDayCount = countDaysInMonth(summary.month) - getDayOfMonth(today) + 1;
  return {
    aheadMinutes: countedMinutes - getExpectedMinutes(summary, today),
    neededMinutes: Math.ceil(remainingMinutes / remainingDayCount),
  };
}

/** Null unless `year` is today's service year, with an open goal and months left to serve it. */
export function getYearPace(year: YearSummary, today: IsoDate): Pace | null {
  const { countedMinutes, remainingMinutes } = year.progress;
  if (year.serviceYear !== getServiceYear(getMonth(today)) || remainingMinutes === 0) return null;
  const remainingMonthCount = year.months.filter(
    ({ month, progress }) => month >= getMonth(today) && progress.hasGoal
  ).length;
  if (remainingMonthCount === 0) return null;
  return {
    aheadMinutes: countedMinutes - sumBy(year.months, (month) => getExpectedMinutes(month, today)),
    neededMinutes: Math.ceil(remainingMinutes / remainingMonthCount),
  };
}
