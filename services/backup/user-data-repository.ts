import type { UserData } from '@/lib/backup/backup';
import { mergeUserData } from '@/lib/backup/merge';
import {
  loadTables,
  type RecordOf,
  TABLE_NAMES,
  TABLES,
  type TableName,
  type Tables,
} from '@/lib/backup/tables';
import { sumBy } from '@/lib/numbers/arithmetic';
import { getRowsInBulk, type InsertVerb, insertRows } from '@/services/database/rows';
import type { SqlConnection } from '@/services/database/sql-connection';
import { getSettings, updateSettings } from '@/services/settings/settings-repository';
import { runBulkEdit } from './bulk-edit';

type ProgressCallback = (fraction: number) => void;

/** The number of records in one INSERT. */
const BATCH_SIZE = 2000;

/** Onboarding writes roles and a plan, so those are no activity. */
const ACTIVITY_TABLES = TABLE_NAMES.filter(
  (table) => table !== 'roleSettings' && table !== 'readingPlans'
);

export async function hasActivity(sql: SqlConnection): Promise<boolean> {
  const selects = ACTIVITY_TABLES.map((table) => `SELECT 1 FROM ${table}`);
  return (await sql.getRows(`${selects.join(' UNION ALL ')} LIMIT 1`)).length > 0;
}

async function selectRows(sql: SqlConnection, table: TableName) {
  const columns = await sql.getRows<{ name: string }>('SELECT name FROM pragma_table_info(?)', [
    table,
  ]);
  return getRowsInBulk<Record<string, unknown>>(
    sql,
    columns.map(({ name }) => name),
    `SELECT * FROM ${table} ORDER BY ${TABLES[table].keyFields.join(', ')}`
  );
}

export async function readTable<Name extends TableName>(sql: SqlConnection, table: Name) {
  const { booleanFields = [], jsonFields = [] } = TABLES[table];
  const rows = await selectRows(sql, table);
  for (const row of rows) {
    for (const field of booleanFields) row[field] = row[field] === null ? null : row[field] === 1;
    for (const field of jsonFields) row[field] = JSON.parse(String(row[field]));
  }
  return rows as RecordOf[Name][];
}

/** The snapshot is consistent, because no other task runs between the statements of one task. */
export async function readUserData(sql: SqlConnection): Promise<UserData> {
  const settings = await getSettings(sql);
  return { settings, ...(await loadTables((table) => readTable(sql, table))) };
}

async function insertTables(
  sql: SqlConnection,
  verb: InsertVerb,
  tables: Record<TableName, object[]>,
  onProgress?: ProgressCallback
) {
  const recordCount = sumBy(TABLE_NAMES, (table) => tables[table].length);
  let insertedCount = 0;
  for (const table of TABLE_NAMES) {
    for (let start = 0; start < tables[table].length; start += BATCH_SIZE) {
      const batch = tables[table].slice(start, start + BATCH_SIZE);
      await insertRows(sql, verb, table, batch);
      insertedCount += batch.length;
      onProgress?.(insertedCount / recordCount);
    }
  }
}

/** Keeps `iconId`, which has to name the icon that the system shows. */
async function clearUserTables(sql: SqlConnection): Promise<void> {
  for (const table of TABLE_NAMES) await sql.runStatement(`DELETE FROM ${table}`);
  await sql.runStatement('REPLACE INTO settings (id, iconId) SELECT id, iconId FROM settings');
}

/** Returns every user table to its state after an install. Runs in the caller's transaction. */
export function deleteUserData(sql: SqlConnection): Promise<void> {
  return runBulkEdit(sql, () => clearUserTables(sql));
}

/** Runs in the caller's transaction and keeps the device's `iconId`. */
export function replaceUserData(
  sql: SqlConnection,
  userData: UserData,
  onProgress?: ProgressCallback
): Promise<void> {
  const { iconId: _iconId, ...settings } = userData.settings;
  return runBulkEdit(sql, async () => {
    await clearUserTables(sql);
    await updateSettings(sql, settings);
    await insertTables(sql, 'INSERT', userData, onProgress);
  });
}

function listChangedRecords<Name extends TableName>(table: Name, stored: Tables, merged: Tables) {
  const storedRecords = new Set<RecordOf[Name]>(stored[table]);
  const mergedRecords: RecordOf[Name][] = merged[table];
  return mergedRecords.filter((record) => !storedRecords.has(record));
}

/** Runs in the caller's transaction, and writes only the records that the merge adds or changes. */
export async function mergeIntoUserData(
  sql: SqlConnection,
  fileData: UserData,
  onProgress?: ProgressCallback
): Promise<void> {
  const storedData = await readUserData(sql);
  const mergedData = mergeUserData(storedData, fileData);
  const changes = await loadTables(async (table) =>
    listChangedRecords(table, storedData, mergedData)
  );
  await runBulkEdit(sql, async () => {
    await updateSettings(sql, mergedData.settings);
    // A scoring attempt replaces the later one that it conflicts with, which is inserted as a replay.
    await insertTables(sql, 'REPLACE', changes, onProgress);
  });
}
