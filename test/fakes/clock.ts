import { MS_PER_MINUTE } from '@/lib/dates/duration';

/** Stands still until it is moved. A time without an offset is local time. */
export function createFakeClock(startTime: string) {
  let now = new Date(startTime);
  return {
    getNow: () => now,
    setTime(time: string) {
      now = new Date(time);
    },
    advanceMinutes(minutes: number) {
      now = new Date(now.getTime() + Math.round(minutes * MS_PER_MINUTE));
    },
  };
}
