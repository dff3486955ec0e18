import type { IsoDate } from '@/lib/dates/calendar';
import { addMinutesToDay, type DayValues, EMPTY_DAY } from '@/lib/ministry/day-entry';
import type { ServiceContext } from '@/services/service-context';
import { getDayValues, storeDayEntry } from './day-entry-repository';

export interface DayEdit {
  date: IsoDate;
  values: DayValues;
  /** The day's minutes when the form opened. What the timer has added since then is kept. */
  initialMinutes: number;
}

export function saveDayEntry({ database, clock }: ServiceContext, edit: DayEdit) {
  const { date, values, initialMinutes } = edit;
  return database.write(['ministry'], async (sql) => {
    const stored = await getDayValues(sql, date);
    const { minutes, isCapped } = addMinutesToDay(values.minutes, stored.minutes - initialMinutes);
    await storeDayEntry(sql, {
      ...values,
      date,
      minutes,
      note: values.note.trim(),
      updatedAt: clock.getNow().toISOString(),
    });
    return { isCapped };
  });
}

export function clearDayEntry({ database, clock }: ServiceContext, date: IsoDate) {
  return database.write(['ministry'], (sql) =>
    storeDayEntry(sql, { ...EMPTY_DAY, date, updatedAt: clock.getNow().toISOString() })
  );
}
