import { countDaysInMonth, type IsoMonth } from '@/lib/dates/calendar';
import { joinDuration, MINUTE_RANGE, splitDuration } from '@/lib/dates/duration';
import { type IntegerRange, parseIntegerInRange } from '@/lib/numbers/parse-integer';

/** A month's declared total as typed. */
export interface TotalInput {
  hours: string;
  minutes: string;
}

export function getTotalRanges(month: IsoMonth): Record<keyof TotalInput, IntegerRange> {
  return {
    hours: { minimum: 0, maximum: countDaysInMonth(month) * 24 - 1 },
    minutes: MINUTE_RANGE,
  };
}

/** Zero parts become empty fields. */
export function toTotalInput(declaredMinutes: number): TotalInput {
  const { hours, minutes } = splitDuration(declaredMinutes);
  return { hours: hours > 0 ? String(hours) : '', minutes: minutes > 0 ? String(minutes) : '' };
}

/** Returns the total in minutes, or null if a field is invalid. */
export function parseTotalInput(month: IsoMonth, input: TotalInput): number | null {
  const ranges = getTotalRanges(month);
  const hours = parseIntegerInRange(input.hours, ranges.hours);
  const minutes = parseIntegerInRange(input.minutes, ranges.minutes);
  return hours === null || minutes === null ? null : joinDuration(hours, minutes);
}
