import type { IsoTimestamp } from '@/lib/dates/calendar';
import { areDayValuesEqual, type DayEntry } from '@/lib/ministry/day-entry';
import type { Settings } from '@/lib/settings/settings';
import type { UserData } from './backup';
import { getRecordKey, getScoringKey, type RecordOf, type TableName, type Tables } from './tables';

export interface DayConflict {
  keptEntry: DayEntry;
  droppedEntry: DayEntry;
  keptSide: 'device' | 'file';
}

/** Of two records with the same key, the device's stays unless `shouldTakeFile` returns true. */
function uniteRecords<Name extends TableName>(
  table: Name,
  device: Pick<Tables, Name>,
  file: Pick<Tables, Name>,
  shouldTakeFile?: (fileRecord: RecordOf[Name], deviceRecord: RecordOf[Name]) => boolean
): RecordOf[Name][] {
  const recordsByKey = new Map<string, RecordOf[Name]>();
  for (const record of device[table]) recordsByKey.set(getRecordKey(table, record), record);
  for (const record of file[table]) {
    const key = getRecordKey(table, record);
    const deviceRecord = recordsByKey.get(key);
    if (!deviceRecord || shouldTakeFile?.(record, deviceRecord)) recordsByKey.set(key, record);
  }
  return [...recordsByKey.values()];
}

function isNewer(first: { updatedAt: IsoTimestamp }, second: { updatedAt: IsoTimestamp }) {
  return first.updatedAt > second.updatedAt;
}

function isReadEarlier(first: { readAt: IsoTimestamp }, second: { readAt: IsoTimestamp }) {
  return first.readAt < second.readAt;
}

function mergeSettings(device: Settings, file: Settings): Settings {
  const answeredYears = [device, file].flatMap((side) => side.earlierTotalsAnsweredYear ?? []);
  return {
    ...device,
    onboardingCompleted: device.onboardingCompleted || file.onboardingCompleted,
    currentCycle: Math.max(device.currentCycle, file.currentCycle),
    earlierTotalsAnsweredYear: answeredYears.length > 0 ? Math.max(...answeredYears) : null,
  };
}

/** A review offers Discard, which must not subtract the file's minutes from the device's day. */
function mergeTimerSessions(device: Tables, file: Tables) {
  const timerSessions = file.timerSessions
    .filter((session) => session.committedAt !== null)
    .map((session) => ({ ...session, needsReview: false }));
  return uniteRecords('timerSessions', device, { timerSessions });
}

function mergeReadingPlans(device: Tables, file: Tables) {
  const hasActivePlan = device.readingPlans.some((plan) => plan.active);
  const readingPlans = file.readingPlans.map((plan) => ({
    ...plan,
    active: plan.active && !hasActivePlan,
  }));
  return uniteRecords('readingPlans', device, { readingPlans }, (filePlan) => filePlan.active);
}

/** Of two scoring attempts on one chapter and cycle, the later becomes a replay. */
function mergeQuizAttempts(device: Tables, file: Tables) {
  const attempts = uniteRecords('quizAttempts', device, file);
  const earliestAttempts = new Map<string, RecordOf['quizAttempts']>();
  for (const attempt of attempts) {
    const key = getScoringKey(attempt);
    if (key === null) continue;
    const earliest = earliestAttempts.get(key);
    if (!earliest || attempt.takenAt < earliest.takenAt) earliestAttempts.set(key, attempt);
  }
  const scoringAttempts = new Set(earliestAttempts.values());
  return attempts.map((attempt) =>
    attempt.isReplay || scoringAttempts.has(attempt)
      ? attempt
      : { ...attempt, isReplay: true, pointsAwarded: 0 }
  );
}

/**
 * The merge rules of docs/backup-format.md, for a device that has activity. A record of `device`
 * that stays as it is keeps its identity.
 */
export function mergeUserData(device: UserData, file: UserData): UserData {
  return {
    settings: mergeSettings(device.settings, file.settings),
    dayEntries: uniteRecords('dayEntries', device, file, isNewer),
    monthlyReports: uniteRecords('monthlyReports', device, file, isNewer),
    roleSettings: uniteRecords('roleSettings', device, file, isNewer),
    timerSessions: mergeTimerSessions(device, file),
    readingPlans: mergeReadingPlans(device, file),
    chapterReads: uniteRecords('chapterReads', device, file, isReadEarlier),
    quizAttempts: mergeQuizAttempts(device, file),
    badges: uniteRecords(
      'badges',
      device,
      file,
      (first, second) => first.earnedAt < second.earnedAt
    ),
    memorialReads: uniteRecords('memorialReads', device, file, isReadEarlier),
  };
}

/** The days that both sides have with different values, the latest day first. */
export function listDayConflicts(deviceEntries: DayEntry[], fileEntries: DayEntry[]) {
  const deviceEntriesByDate = new Map(deviceEntries.map((entry) => [entry.date, entry]));
  return fileEntries
    .flatMap((fileEntry): DayConflict | [] => {
      const deviceEntry = deviceEntriesByDate.get(fileEntry.date);
      if (!deviceEntry || areDayValuesEqual(deviceEntry, fileEntry)) return [];
      return isNewer(fileEntry, deviceEntry)
        ? { keptEntry: fileEntry, droppedEntry: deviceEntry, keptSide: 'file' }
        : { keptEntry: deviceEntry, droppedEntry: fileEntry, keptSide: 'device' };
    })
    .sort((first, second) => (first.keptEntry.date < second.keptEntry.date ? 1 : -1));
}
