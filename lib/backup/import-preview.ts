import type { IsoDate } from '@/lib/dates/calendar';
import { sumBy } from '@/lib/numbers/arithmetic';
import type { Backup, UserData } from './backup';
import { type DayConflict, listDayConflicts } from './merge';

interface DeviceState {
  dayEntries: UserData['dayEntries'];
  hasActivity: boolean;
  hasOpenTimerSession: boolean;
}

interface BackupContents {
  dayCount: number;
  /** Null without day entries. */
  dateRange: { firstDate: IsoDate; lastDate: IsoDate } | null;
  /** The sum of the day entries. */
  loggedMinutes: number;
  sentReportCount: number;
  /** Of all cycles. */
  readChapterCount: number;
  totalPoints: number;
  badgeCount: number;
}

/** What the user needs to know before choosing between Merge and Replace. */
export interface ImportPreview {
  backup: Backup;
  contents: BackupContents;
  hasDeviceActivity: boolean;
  hasOpenTimerSession: boolean;
  /** The days that Replace deletes because the file has no entry for them. */
  deviceOnlyDayCount: number;
  dayConflicts: DayConflict[];
}

function summarizeContents(userData: UserData): BackupContents {
  const dates = userData.dayEntries.map((entry) => entry.date).sort();
  const firstDate = dates.at(0);
  const lastDate = dates.at(-1);
  return {
    dayCount: dates.length,
    dateRange: firstDate && lastDate ? { firstDate, lastDate } : null,
    loggedMinutes: sumBy(userData.dayEntries, (entry) => entry.minutes),
    sentReportCount: userData.monthlyReports.filter((report) => report.sentAt !== null).length,
    readChapterCount: userData.chapterReads.length,
    totalPoints: sumBy(userData.quizAttempts, (attempt) => attempt.pointsAwarded),
    badgeCount: userData.badges.length,
  };
}

export function createImportPreview(device: DeviceState, backup: Backup): ImportPreview {
  const fileEntries = backup.userData.dayEntries;
  const fileDates = new Set(fileEntries.map((entry) => entry.date));
  return {
    backup,
    contents: summarizeContents(backup.userData),
    hasDeviceActivity: device.hasActivity,
    hasOpenTimerSession: device.hasOpenTimerSession,
    deviceOnlyDayCount: device.dayEntries.filter((entry) => !fileDates.has(entry.date)).length,
    dayConflicts: listDayConflicts(device.dayEntries, fileEntries),
  };
}
