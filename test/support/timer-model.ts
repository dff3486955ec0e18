import { type IsoDate, toLocalDate } from '@/lib/dates/calendar';
import { MINUTES_PER_DAY } from '@/lib/dates/duration';
import type { TimerAction } from '@/lib/timer/timer-command';
import type { FakeDevice } from '@/test/fakes/device';

export const ACTION_TYPES = ['start', 'pause', 'resume', 'stop'] as const;

/** A stopwatch that counts minutes as they pass: the oracle for a rounding step of 1 minute. */
export function createTimerModel({ clock }: FakeDevice) {
  const minutesByDate: Record<IsoDate, number> = {};
  let session: { date: IsoDate; minutes: number; isRunning: boolean } | null = null;
  return {
    minutesByDate,
    advanceMinutes(minutes: number) {
      clock.advanceMinutes(minutes);
      if (session?.isRunning) session.minutes += minutes;
    },
    applyAction(type: TimerAction['type']) {
      if (type === 'start') {
        session ??= { date: toLocalDate(clock.getNow()), minutes: 0, isRunning: true };
      } else if (session && type === 'stop') {
        const totalMinutes = (minutesByDate[session.date] ?? 0) + session.minutes;
        if (totalMinutes > 0) minutesByDate[session.date] = Math.min(totalMinutes, MINUTES_PER_DAY);
        session = null;
      } else if (session) {
        session.isRunning = type === 'resume';
      }
    },
  };
}

export async function readMinutesByDate({ database }: FakeDevice) {
  const rows = await database.read((sql) =>
    sql.getRows<{ date: IsoDate; minutes: number }>('SELECT date, minutes FROM dayEntries')
  );
  return Object.fromEntries(rows.map(({ date, minutes }) => [date, minutes]));
}
