import type { IsoDate, IsoTimestamp } from '@/lib/dates/calendar';
import type { Settings } from '@/lib/settings/settings';
import { getElapsedMs, type TimerSession } from '@/lib/timer/timer-session';
import type { Tables } from './tables';

export const SCHEMA_VERSION = 1;
export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** The contents of every user table. */
export interface UserData extends Tables {
  settings: Settings;
}

export interface Backup {
  exportedAt: IsoTimestamp;
  /** Has no running timer session. */
  userData: UserData;
}

function pauseSession(session: TimerSession, pausedAt: Date): TimerSession {
  if (session.state !== 'running') return session;
  const accumulatedMs = getElapsedMs(session, pausedAt);
  return { ...session, state: 'paused', accumulatedMs, lastResumedAt: null };
}

/** Pauses a running session at `exportedAt`, so that it gains no time inside the file. */
export function createBackup(userData: UserData, exportedAt: IsoTimestamp): Backup {
  const pausedAt = new Date(exportedAt);
  const timerSessions = userData.timerSessions.map((session) => pauseSession(session, pausedAt));
  return { exportedAt, userData: { ...userData, timerSessions } };
}

function serializeValue(value: unknown): string {
  if (!Array.isArray(value)) return JSON.stringify(value);
  return `[${value.map((record) => `\n${JSON.stringify(record)}`).join(',')}\n]`;
}

/** One record a line: readable in an editor, and a third smaller than indented JSON. */
export function serializeBackup({ exportedAt, userData }: Backup): string {
  const members = Object.entries({ schemaVersion: SCHEMA_VERSION, exportedAt, ...userData }).map(
    ([key, value]) => `"${key}": ${serializeValue(value)}`
  );
  return `{\n${members.join(',\n')}\n}\n`;
}

export function getBackupFileName(date: IsoDate): string {
  return `ministry-time-backup-${date}.json`;
}
