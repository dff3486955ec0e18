import type { IsoDate, IsoTimestamp } from '@/lib/dates/calendar';
import { MINUTES_PER_DAY } from '@/lib/dates/duration';
import { clampNumber } from '@/lib/numbers/arithmetic';

export const PLACEMENTS_RANGE = { minimum: 0, maximum: 999 };
export const STUDIES_RANGE = { minimum: 0, maximum: 99 };
export const MAX_NOTE_LENGTH = 500;

export interface DayValues {
  minutes: number;
  creditMinutes: number;
  placements: number;
  studies: number;
  note: string;
}

export interface DayEntry extends DayValues {
  date: IsoDate;
  updatedAt: IsoTimestamp;
}

export const EMPTY_DAY: DayValues = {
  minutes: 0,
  creditMinutes: 0,
  placements: 0,
  studies: 0,
  note: '',
};

export function areDayValuesEqual(first: DayValues, second: DayValues): boolean {
  return (
    first.minutes === second.minutes &&
    first.creditMinutes === second.creditMinutes &&
    first.placements === second.placements &&
    first.studies === second.studies &&
    first.note === second.note
  );
}

/** Adds `deltaMinutes`, which may be negative, and keeps the day within 0 to 24 hours. */
export function addMinutesToDay(dayMinutes: number, deltaMinutes: number) {
  const requestedMinutes = dayMinutes + deltaMinutes;
  return {
    minutes: clampNumber(requestedMinutes, 0, MINUTES_PER_DAY),
    isCapped: requestedMinutes > MINUTES_PER_DAY,
  };
}
