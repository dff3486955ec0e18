import type { IsoMonth } from '@/lib/dates/calendar';
import { MINUTES_PER_HOUR } from '@/lib/dates/duration';
import { isPioneer } from '@/lib/ministry/roles';
import type { YearSummary } from '@/lib/ministry/year-summary';

/** How a pioneer month's field time becomes whole reported hours. */
export interface HourCarry {
  month: IsoMonth;
  fieldMinutes: number;
  /** Negative when earlier reports stated more hours than are logged now. */
  carriedInMinutes: number;
  /** A multiple of 60. */
  reportedMinutes: number;
  remainderMinutes: number;
  previousMonth: IsoMonth | null;
  /** The pioneer month that takes the remainder; null for the last one of the service year. */
  nextMonth: IsoMonth | null;
}

/** One entry for each pioneer month. Publisher months take no part in the carry. */
export function listHourCarries(year: YearSummary): HourCarry[] {
  const pioneerMonths = year.months.filter((summary) => isPioneer(summary.role));
  const carries: HourCarry[] = [];
  let carriedInMinutes = 0;
  for (const [index, { month, fieldMinutes, report }] of pioneerMonths.entries()) {
    const availableMinutes = fieldMinutes + carriedInMinutes;
    const wholeHours = Math.max(0, Math.floor(availableMinutes / MINUTES_PER_HOUR));
    const reportedMinutes = wholeHours * MINUTES_PER_HOUR;
    carries.push({
      month,
      fieldMinutes,
      carriedInMinutes,
      reportedMinutes,
      remainderMinutes: availableMinutes - reportedMinutes,
      previousMonth: pioneerMonths[index - 1]?.month ?? null,
      nextMonth: pioneerMonths[index + 1]?.month ?? null,
    });
    carriedInMinutes = availableMinutes - (report.sentMinutes ?? reportedMinutes);
  }
  return carries;
}
