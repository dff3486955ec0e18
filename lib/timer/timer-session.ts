import type { IsoDate, IsoTimestamp } from '@/lib/dates/calendar';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/lib/dates/duration';

export const LONG_RUN_MS = 12 * MS_PER_HOUR;

/** The timer is idle while no session is uncommitted. */
type TimerState = 'running' | 'paused' | 'stopped';

export interface TimerSession {
  id: string;
  state: TimerState;
  startedAt: IsoTimestamp;
  accumulatedMs: number;
  /** Null unless running. */
  lastResumedAt: IsoTimestamp | null;
  /** Null until stopped. The user can correct it until the session is committed. */
  roundedMinutes: number | null;
  /** The local date on which the session started; its time is added to that day. */
  targetDate: IsoDate;
  committedAt: IsoTimestamp | null;
  /** Null until committed. Less than `roundedMinutes` when the day reached 24 hours. */
  addedMinutes: number | null;
  /** True while a session that was committed without showing its result awaits the user. */
  needsReview: boolean;
}

export function getElapsedMs(session: TimerSession, now: Date): number {
  if (session.lastResumedAt === null) return session.accumulatedMs;
  // The span is negative when the device's clock has been set back.
  return session.accumulatedMs + Math.max(0, now.getTime() - Date.parse(session.lastResumedAt));
}

/** Rounds to the nearest multiple of `stepMinutes`; halves round up. */
export function roundElapsedTime(elapsedMs: number, stepMinutes: number): number {
  return Math.round(elapsedMs / (stepMinutes * MS_PER_MINUTE)) * stepMinutes;
}

/** The instant at which a running session reaches 12 hours; null unless it is running. */
export function getLongRunInstant(session: TimerSession): Date | null {
  if (session.lastResumedAt === null) return null;
  return new Date(Date.parse(session.lastResumedAt) + LONG_RUN_MS - session.accumulatedMs);
}
