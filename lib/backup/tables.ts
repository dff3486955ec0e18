import type { z } from 'zod';
import {
  badgeSchema,
  chapterReadSchema,
  memorialReadSchema,
  quizAttemptSchema,
  readingPlanSchema,
} from './bible-schemas';
import {
  dayEntrySchema,
  monthlyReportSchema,
  roleSettingSchema,
  timerSessionSchema,
} from './ministry-schemas';

const RECORD_SCHEMAS = {
  dayEntries: dayEntrySchema,
  monthlyReports: monthlyReportSchema,
  roleSettings: roleSettingSchema,
  timerSessions: timerSessionSchema,
  readingPlans: readingPlanSchema,
  chapterReads: chapterReadSchema,
  quizAttempts: quizAttemptSchema,
  badges: badgeSchema,
  memorialReads: memorialReadSchema,
};

export type TableName = keyof typeof RECORD_SCHEMAS;
export type RecordOf = {
  [Name in TableName]: NonNullable<z.output<(typeof RECORD_SCHEMAS)[Name]>>;
};
export type Tables = { [Name in TableName]: RecordOf[Name][] };

type FieldOf<Name extends TableName> = keyof RecordOf[Name] & string;

interface TableDefinition<Name extends TableName> {
  /** Outputs null for a valid record that is not stored. */
  schema: z.ZodType<RecordOf[Name] | null>;
  /** The primary key. It also orders the records of a file. */
  keyFields: FieldOf<Name>[];
  booleanFields?: FieldOf<Name>[];
  /** Stored as JSON text. */
  jsonFields?: FieldOf<Name>[];
  /** The table's partial unique index: the key of `record` in it, or null if it has none. */
  getExclusiveKey?(record: RecordOf[Name]): string | null;
}

export function getScoringKey(attempt: RecordOf['quizAttempts']): string | null {
  return attempt.isReplay ? null : `${attempt.cycle} ${attempt.bookCode} ${attempt.chapter}`;
}

/** Every user table apart from `settings`, which has one row. */
export const TABLES: { [Name in TableName]: TableDefinition<Name> } = {
  dayEntries: { schema: RECORD_SCHEMAS.dayEntries, keyFields: ['date'] },
  monthlyReports: {
    schema: RECORD_SCHEMAS.monthlyReports,
    keyFields: ['month'],
    booleanFields: ['creditCountsInFull', 'participatedWithoutActivity', 'sentParticipated'],
  },
  roleSettings: {
    schema: RECORD_SCHEMAS.roleSettings,
    keyFields: ['fromMonth', 'isSingleMonthOverride'],
    booleanFields: ['isSingleMonthOverride'],
  },
  timerSessions: {
    schema: RECORD_SCHEMAS.timerSessions,
    keyFields: ['id'],
    booleanFields: ['needsReview'],
    getExclusiveKey: (session) => (session.committedAt === null ? 'uncommitted' : null),
  },
  readingPlans: {
    schema: RECORD_SCHEMAS.readingPlans,
    keyFields: ['id'],
    booleanFields: ['active'],
    jsonFields: ['bookOrder'],
    getExclusiveKey: (plan) => (plan.active ? 'active' : null),
  },
  chapterReads: {
    schema: RECORD_SCHEMAS.chapterReads,
    keyFields: ['cycle', 'bookCode', 'chapter'],
  },
  quizAttempts: {
    schema: RECORD_SCHEMAS.quizAttempts,
    keyFields: ['id'],
    booleanFields: ['isReplay'],
    getExclusiveKey: getScoringKey,
  },
  badges: { schema: RECORD_SCHEMAS.badges, keyFields: ['code'] },
  memorialReads: { schema: RECORD_SCHEMAS.memorialReads, keyFields: ['year', 'passageId'] },
};

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export function getRecordKey<Name extends TableName>(table: Name, record: RecordOf[Name]): string {
  return TABLES[table].keyFields.map((field) => record[field]).join(' ');
}

/** Calls `loadTable` for one table after the other. */
export async function loadTables(
  loadTable: <Name extends TableName>(table: Name) => Promise<RecordOf[Name][]>
): Promise<Tables> {
  const entries = [];
  for (const table of TABLE_NAMES) entries.push([table, await loadTable(table)]);
  return Object.fromEntries(entries);
}
