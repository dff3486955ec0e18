import * as fc from 'fast-check';
import type { UserData } from '@/lib/backup/backup';
import { getRecordKey, type RecordOf, TABLES, type TableName } from '@/lib/backup/tables';
import { addDays, addMonths } from '@/lib/dates/calendar';
import { MEMORIAL_PASSAGES } from '@/lib/memorial/schedule';
import { BADGE_CODES } from '@/lib/quiz/badges';
import { BOOK_CODES } from '@/lib/reading/books';
import { PLAN_TYPES } from '@/lib/reading/plan';
import { LOCALES } from '@/lib/settings/locale';
import { APPEARANCES, ROUNDING_STEPS } from '@/lib/settings/settings';

// Keys come from small sets, so that two generated devices often share one.
const id = fc.nat(9).map((index) => `id-${index}`);
const date = fc.nat(9).map((offset) => addDays('2024-02-25', offset));
const month = fc.nat(5).map((offset) => addMonths('2026-10', offset));
const cycle = fc.integer({ min: 1, max: 2 });
const bookCode = fc.constantFrom('GEN', '1CO');
const chapter = fc.integer({ min: 1, max: 2 });
const timestamp = fc
  .nat(20)
  .map((hours) => new Date(Date.UTC(2026, 11, 31, hours, 0, 0, 7)).toISOString());
const optionalCount = fc.option(fc.nat(999));
const createText = (maxLength: number) => fc.string({ unit: 'binary', maxLength, size: 'max' });

const committedSession = fc.record({
  state: fc.constant('stopped' as const),
  roundedMinutes: fc.nat(3000),
  committedAt: timestamp,
  addedMinutes: fc.nat(1440),
});
const uncommittedSession = fc
  .constantFrom(
    { state: 'paused' as const, roundedMinutes: null },
    { state: 'stopped' as const, roundedMinutes: 45 }
  )
  .map((fields) => ({ ...fields, committedAt: null, addedMinutes: null }));

const roleGoal = fc.constantFrom(
  { role: 'publisher' as const, monthlyGoalHours: 0 },
  { role: 'auxiliary' as const, monthlyGoalHours: 15 },
  { role: 'regular' as const, monthlyGoalHours: 1 },
  { role: 'special' as const, monthlyGoalHours: 300 }
);

function joinFields<First, Second>(first: fc.Arbitrary<First>, second: fc.Arbitrary<Second>) {
  return fc.tuple(first, second).map(([left, right]) => ({ ...left, ...right }));
}

const RECORDS: { [Name in TableName]: fc.Arbitrary<RecordOf[Name]> } = {
  dayEntries: fc.record({
    date,
    minutes: fc.nat(1440),
    creditMinutes: fc.nat(1440),
    placements: fc.nat(999),
    studies: fc.nat(99),
    note: createText(500),
    updatedAt: timestamp,
  }),
  monthlyReports: fc.record({
    month,
    declaredMinutes: fc.nat(44_640),
    creditCountsInFull: fc.boolean(),
    participatedWithoutActivity: fc.boolean(),
    confirmedStudies: optionalCount,
    remarks: createText(500),
    sentAt: fc.option(timestamp),
    sentParticipated: fc.option(fc.boolean()),
    sentMinutes: optionalCount,
    sentCreditMinutes: optionalCount,
    sentPlacements: optionalCount,
    sentStudies: optionalCount,
    updatedAt: timestamp,
  }),
  roleSettings: joinFields(
    roleGoal,
    fc.record({ id, fromMonth: month, isSingleMonthOverride: fc.boolean(), updatedAt: timestamp })
  ),
  timerSessions: joinFields(
    fc.oneof(committedSession, uncommittedSession),
    fc.record({
      id,
      startedAt: timestamp,
      accumulatedMs: fc.maxSafeNat(),
      lastResumedAt: fc.constant(null),
      targetDate: date,
      needsReview: fc.boolean(),
    })
  ),
  readingPlans: fc.record({
    id,
    type: fc.constantFrom(...PLAN_TYPES),
    lengthDays: fc.integer({ min: 30, max: 1825 }),
    startDate: date,
    bookOrder: fc.shuffledSubarray([...BOOK_CODES]),
    active: fc.boolean(),
    savedAt: timestamp,
  }),
  chapterReads: fc.record({ cycle, bookCode, chapter, readAt: timestamp }),
  quizAttempts: fc
    .record({
      id,
      bookCode,
      chapter,
      cycle,
      score: fc.nat(3),
      total: fc.integer({ min: 3, max: 5 }),
      isReplay: fc.boolean(),
      takenAt: timestamp,
      takenDate: date,
    })
    .map((attempt) => ({ ...attempt, pointsAwarded: attempt.isReplay ? 0 : attempt.score * 10 })),
  badges: fc.record({ code: fc.constantFrom(...BADGE_CODES), earnedAt: timestamp }),
  memorialReads: fc.record({
    year: fc.constantFrom(2026, 2027),
    passageId: fc.constantFrom(...MEMORIAL_PASSAGES.slice(0, 3).map((passage) => passage.id)),
    readAt: timestamp,
  }),
};

function createTableArbitrary<Name extends TableName>(table: Name) {
  const { getExclusiveKey } = TABLES[table];
  return fc.uniqueArray(RECORDS[table], {
    maxLength: 5,
    comparator: (first, second) =>
      getRecordKey(table, first) === getRecordKey(table, second) ||
      (getExclusiveKey?.(first) ?? 'first') === (getExclusiveKey?.(second) ?? 'second'),
  });
}

/** Any database without a running timer session. */
export const userDataArbitrary: fc.Arbitrary<UserData> = fc.record({
  settings: fc.record({
    name: createText(60),
    locale: fc.option(fc.constantFrom(...LOCALES)),
    appearance: fc.constantFrom(...APPEARANCES),
    roundingMinutes: fc.constantFrom(...ROUNDING_STEPS),
    reminderEnabled: fc.boolean(),
    reminderTime: fc.constantFrom('00:00', '07:05', '23:59'),
    iconId: fc.constant('default'),
    readerFontSize: fc.integer({ min: 14, max: 30 }),
    currentCycle: fc.integer({ min: 2, max: 40 }),
    reportIncludesPlacements: fc.boolean(),
    reportIncludesPublisherHours: fc.boolean(),
    earlierTotalsAnsweredYear: fc.option(fc.constantFrom(2025, 2026)),
    onboardingCompleted: fc.boolean(),
  }),
  dayEntries: createTableArbitrary('dayEntries'),
  monthlyReports: createTableArbitrary('monthlyReports'),
  roleSettings: createTableArbitrary('roleSettings'),
  timerSessions: createTableArbitrary('timerSessions'),
  readingPlans: createTableArbitrary('readingPlans'),
  chapterReads: createTableArbitrary('chapterReads'),
  quizAttempts: createTableArbitrary('quizAttempts'),
  badges: createTableArbitrary('badges'),
  memorialReads: createTableArbitrary('memorialReads'),
});
