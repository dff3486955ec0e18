import type { IsoDate, IsoMonth } from '@/lib/dates/calendar';
import {
  areDayValuesEqual,
  type DayEntry,
  type DayValues,
  EMPTY_DAY,
} from '@/lib/ministry/day-entry';
import type { MonthTotals } from '@/lib/ministry/month-summary';
import { upsertRow } from '@/services/database/rows';
import type { SqlConnection } from '@/services/database/sql-connection';

/** A day without an entry has `EMPTY_DAY`'s values. */
export async function getDayValues(sql: SqlConnection, date: IsoDate): Promise<DayValues> {
  const [values] = await sql.getRows<DayValues>(
    'SELECT minutes, creditMinutes, placements, studies, note FROM dayEntries WHERE date = ?',
    [date]
  );
  return values ?? EMPTY_DAY;
}

export function listDayEntries(sql: SqlConnection, firstDate: IsoDate, lastDate: IsoDate) {
  return sql.getRows<DayEntry>(
    'SELECT * FROM dayEntries WHERE date BETWEEN ? AND ? ORDER BY date',
    [firstDate, lastDate]
  );
}

/** Storing an empty day deletes its entry. */
export async function storeDayEntry(sql: SqlConnection, entry: DayEntry): Promise<void> {
  if (areDayValuesEqual(entry, EMPTY_DAY)) {
    await sql.runStatement('DELETE FROM dayEntries WHERE date = ?', [entry.date]);
  } else {
    await upsertRow(sql, 'dayEntries', ['date'], entry);
  }
}

/** Months without entries are left out. Grouping by the list's rows avoids a sort. */
export function listMonthTotals(sql: SqlConnection, months: readonly IsoMonth[]) {
  return sql.getRows<MonthTotals & { month: IsoMonth }>(
    `SELECT months.value AS month,
       sum(minutes) AS loggedMinutes, sum(creditMinutes) AS creditMinutes,
       sum(placements) AS placements, sum(studies) AS studies,
       sum(minutes + placements + studies > 0) AS activeDayCount,
       sum(studies > 0) AS studyDayCount, max(studies) AS maxDailyStudies
     FROM json_each(?) AS months
     JOIN dayEntries ON date BETWEEN months.value || '-01' AND months.value || '-31'
     GROUP BY months.rowid`,
    [JSON.stringify(months)]
  );
}
