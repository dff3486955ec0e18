import type { IsoDate } from '@/lib/dates/calendar';
import { addMinutesToDay } from '@/lib/ministry/day-entry';
import type { TimerSession } from '@/lib/timer/timer-session';
import type { SqlConnection } from '@/services/database/sql-connection';
import { getDayValues, storeDayEntry } from '@/services/ministry/day-entry-repository';
import { storeSession } from './timer-repository';

/** Returns by how much the day's minutes changed, after the limits of 0 and 24 hours. */
export async function adjustDayMinutes(
  sql: SqlConnection,
  date: IsoDate,
  deltaMinutes: number,
  now: Date
): Promise<number> {
  const values = await getDayValues(sql, date);
  const { minutes } = addMinutesToDay(values.minutes, deltaMinutes);
  if (minutes !== values.minutes) {
    await storeDayEntry(sql, { ...values, date, minutes, updatedAt: now.toISOString() });
  }
  return minutes - values.minutes;
}

/** Adds a stopped session to its day and sets `committedAt`. Runs in the caller's transaction. */
export async function commitSession(
  sql: SqlConnection,
  session: TimerSession,
  now: Date
): Promise<TimerSession> {
  const roundedMinutes = session.roundedMinutes ?? 0;
  const addedMinutes = await adjustDayMinutes(sql, session.targetDate, roundedMinutes, now);
  const committedSession = { ...session, addedMinutes, committedAt: now.toISOString() };
  await storeSession(sql, committedSession);
  return committedSession;
}
