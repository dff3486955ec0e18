import type { UserData } from '@/lib/backup/backup';
import { listDayConflicts, mergeUserData } from '@/lib/backup/merge';
import {
  createPausedSession,
  createRecord,
  createUserData,
  EARLIER,
  LATER,
  SETTINGS,
} from '@/test/support/backup-records';

function mergeSides(device: Partial<UserData>, file: Partial<UserData>): UserData {
  return mergeUserData(createUserData(device), createUserData(file));
}

test.each([
  ['the file’s newer day', EARLIER, LATER, 90],
  ['the device’s newer day', LATER, EARLIER, 60],
  ['the device’s day on a tie', LATER, LATER, 60],
])('keeps %s', (_name, deviceTime, fileTime, expectedMinutes) => {
  const { dayEntries } = mergeSides(
    { dayEntries: [createRecord('dayEntries', { minutes: 60, updatedAt: deviceTime })] },
    { dayEntries: [createRecord('dayEntries', { minutes: 90, updatedAt: fileTime })] }
  );
  expect(dayEntries).toMatchObject([{ minutes: expectedMinutes }]);
});

test('keeps the newer monthly report', () => {
  const monthlyReports = [createRecord('monthlyReports', { sentMinutes: 60, updatedAt: LATER })];
  expect(mergeSides({}, { monthlyReports }).monthlyReports).toMatchObject([{ sentMinutes: 60 }]);
});

test('matches roles by month and kind, not by id', () => {
  const roleSettings = [
    createRecord('roleSettings', { id: 'newer', monthlyGoalHours: 55, updatedAt: LATER }),
    createRecord('roleSettings', { id: 'override', isSingleMonthOverride: true }),
  ];
  const merged = mergeSides({}, { roleSettings });
  expect(merged.roleSettings.map((setting) => setting.id)).toEqual(['newer', 'override']);
});

test('the earlier of two scoring attempts keeps its points', () => {
  const { quizAttempts } = mergeSides(
    {
      quizAttempts: [
        createRecord('quizAttempts', { id: 'late', score: 4, pointsAwarded: 40, takenAt: LATER }),
      ],
    },
    { quizAttempts: [createRecord('quizAttempts', { id: 'early' })] }
  );
  expect(quizAttempts).toMatchObject([
    { id: 'late', score: 4, pointsAwarded: 0, isReplay: true },
    { id: 'early', score: 3, pointsAwarded: 30, isReplay: false },
  ]);
});

test('a read mark and a badge keep their earlier time', () => {
  const merged = mergeSides(
    {
      chapterReads: [createRecord('chapterReads', { readAt: LATER })],
      badges: [createRecord('badges', { earnedAt: LATER })],
    },
    {}
  );
  expect(merged).toMatchObject({
    chapterReads: [{ readAt: EARLIER }],
    badges: [{ earnedAt: EARLIER }],
  });
});

test('keeps the device’s preferences and takes the larger cycle', () => {
  const settings = { ...SETTINGS, name: 'Other', locale: 'fr' as const, currentCycle: 3 };
  expect(mergeSides({}, { settings }).settings).toEqual({ ...SETTINGS, currentCycle: 3 });
});

test('completes onboarding on a device that has only used the widget', () => {
  const settings = { ...SETTINGS, onboardingCompleted: false };
  expect(mergeSides({ settings }, {}).settings.onboardingCompleted).toBe(true);
});

test('keeps the device’s active plan', () => {
  const readingPlans = [createRecord('readingPlans', { id: 'file-plan' })];
  expect(mergeSides({}, { readingPlans }).readingPlans).toMatchObject([
    { id: 'plan-1', active: true },
    { id: 'file-plan', active: false },
  ]);
});

test('takes the file’s active plan when the device has none', () => {
  const readingPlans = [createRecord('readingPlans', { active: false })];
  expect(mergeSides({ readingPlans }, {}).readingPlans).toMatchObject([{ active: true }]);
});

test('keeps the device’s open timer session and ignores the file’s', () => {
  const { timerSessions } = mergeSides(
    { timerSessions: [createPausedSession('device-session')] },
    { timerSessions: [createPausedSession('file-session')] }
  );
  expect(timerSessions).toMatchObject([{ id: 'device-session' }]);
});

test('offers no review of the file’s timer sessions', () => {
  const timerSessions = [createRecord('timerSessions', { needsReview: true })];
  expect(mergeSides({ timerSessions: [] }, { timerSessions }).timerSessions).toMatchObject([
    { needsReview: false },
  ]);
});

test('lists only the days whose values differ, the latest first', () => {
  const createDay = (date: string, minutes: number, updatedAt: string) =>
    createRecord('dayEntries', { date, minutes, updatedAt });
  const conflicts = listDayConflicts(
    [
      createDay('2027-01-01', 60, LATER),
      createDay('2027-01-02', 60, EARLIER),
      createDay('2027-01-03', 60, EARLIER),
    ],
    [
      createDay('2027-01-01', 90, EARLIER),
      createDay('2027-01-02', 60, LATER),
      createDay('2027-01-03', 90, LATER),
      createDay('2027-01-04', 90, LATER),
    ]
  );
  expect(conflicts).toMatchObject([
    { keptSide: 'file', keptEntry: { date: '2027-01-03', minutes: 90 } },
    { keptSide: 'device', keptEntry: { date: '2027-01-01', minutes: 60 } },
  ]);
});
