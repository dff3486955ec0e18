import type { UserData } from '@/lib/backup/backup';
import type { RecordOf, TableName } from '@/lib/backup/tables';
import type { Settings } from '@/lib/settings/settings';

export const EARLIER = '2027-01-04T10:00:00.000Z';
export const LATER = '2027-01-12T10:00:00.000Z';
export const EXPORTED_AT = '2027-01-13T17:30:00.000Z';

export const SETTINGS: Settings = {
  name: 'Anna Keller',
  locale: 'en',
  appearance: 'system',
  roundingMinutes: 15,
  reminderEnabled: false,
  reminderTime: '08:00',
  iconId: 'default',
  readerFontSize: 18,
  currentCycle: 1,
  reportIncludesPlacements: true,
  reportIncludesPublisherHours: true,
  earlierTotalsAnsweredYear: null,
  onboardingCompleted: true,
};

const RECORDS: RecordOf = {
  dayEntries: {
    date: '2027-01-11',
    minutes: 150,
    creditMinutes: 0,
    placements: 3,
    studies: 1,
    note: '',
    updatedAt: EARLIER,
  },
  monthlyReports: {
    month: '2026-12',
    declaredMinutes: 2940,
    creditCountsInFull: false,
    participatedWithoutActivity: false,
    confirmedStudies: 2,
    remarks: '',
    sentAt: EARLIER,
    sentParticipated: true,
    sentMinutes: 2940,
    sentCreditMinutes: 0,
    sentPlacements: null,
    sentStudies: 2,
    updatedAt: EARLIER,
  },
  roleSettings: {
    id: 'role-1',
    role: 'regular',
    fromMonth: '2026-09',
    monthlyGoalHours: 50,
    isSingleMonthOverride: false,
    updatedAt: EARLIER,
  },
  timerSessions: {
    id: 'session-1',
    state: 'stopped',
    startedAt: EARLIER,
    accumulatedMs: 2_520_000,
    lastResumedAt: null,
    roundedMinutes: 45,
    targetDate: '2027-01-04',
    committedAt: EARLIER,
    addedMinutes: 45,
    needsReview: false,
  },
  readingPlans: {
    id: 'plan-1',
    type: 'custom',
    lengthDays: 365,
    startDate: '2027-01-04',
    bookOrder: ['MAT', 'GEN'],
    active: true,
    savedAt: EARLIER,
  },
  chapterReads: { cycle: 1, bookCode: 'GEN', chapter: 1, readAt: EARLIER },
  quizAttempts: {
    id: 'attempt-1',
    bookCode: 'GEN',
    chapter: 1,
    cycle: 1,
    score: 3,
    total: 4,
    pointsAwarded: 30,
    isReplay: false,
    takenAt: EARLIER,
    takenDate: '2027-01-04',
  },
  badges: { code: 'firstQuiz', earnedAt: EARLIER },
  memorialReads: { year: 2026, passageId: 'JHN-11-55', readAt: EARLIER },
};

/** A valid record of `table`. */
export function createRecord<Name extends TableName>(
  table: Name,
  changes: Partial<RecordOf[Name]> = {}
): RecordOf[Name] {
  return { ...RECORDS[table], ...changes };
}

export function createPausedSession(id: string): RecordOf['timerSessions'] {
  const uncommittedFields = { roundedMinutes: null, committedAt: null, addedMinutes: null };
  return createRecord('timerSessions', { id, state: 'paused', ...uncommittedFields });
}

/** One record in every table, apart from `changes`. */
export function createUserData(changes: Partial<UserData> = {}): UserData {
  return {
    settings: SETTINGS,
    dayEntries: [RECORDS.dayEntries],
    monthlyReports: [RECORDS.monthlyReports],
    roleSettings: [RECORDS.roleSettings],
    timerSessions: [RECORDS.timerSessions],
    readingPlans: [RECORDS.readingPlans],
    chapterReads: [RECORDS.chapterReads],
    quizAttempts: [RECORDS.quizAttempts],
    badges: [RECORDS.badges],
    memorialReads: [RECORDS.memorialReads],
    ...changes,
  };
}

/** The backup file of `createUserData()`. `changes` may be invalid; undefined drops a key. */
export function createFileText(changes: Record<string, unknown> = {}): string {
  const document = { schemaVersion: 1, exportedAt: EXPORTED_AT, ...createUserData(), ...changes };
  return JSON.stringify(document, null, 2);
}
