import { toLocalInstant } from '@/lib/dates/calendar';

/** No time zone changes its offset on this date, so every time of day exists on it. */
const REFERENCE_DATE = '2025-01-15';

/** `time` (`HH:mm`) as an instant, for pickers and formatters that take no bare time. */
export function toTimeOfDayInstant(time: string): Date {
  return toLocalInstant(REFERENCE_DATE, time);
}
