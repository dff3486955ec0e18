import { addDays, type IsoDate } from '@/lib/dates/calendar';

/**
 * Counts the consecutive days with a finished round that end on `today`. A streak that ends
 * yesterday still counts, since it can be continued until midnight. `attemptDates` are local
 * dates in any order, replays included.
 */
export function countStreakDays(attemptDates: readonly IsoDate[], today: IsoDate): number {
  const dates = new Set(attemptDates);
  const lastDate = dates.has(today) ? today : addDays(today, -1);
  let dayCount = 0;
  while (dates.has(addDays(lastDate, -dayCount))) dayCount += 1;
  return dayCount;
}
