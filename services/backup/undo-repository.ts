import { TABLE_NAMES } from '@/lib/backup/tables';
import type { IsoTimestamp } from '@/lib/dates/calendar';
import { upsertRow } from '@/services/database/rows';
import type { SqlConnection } from '@/services/database/sql-connection';
import { runBulkEdit } from './bulk-edit';

/** Exists while the table copies can be restored. A trigger deletes it on the next edit. */
interface ImportUndo {
  importedAt: IsoTimestamp;
  /** As it was before the import. */
  lastExportedAt: IsoTimestamp | null;
}

export async function getImportUndo(sql: SqlConnection): Promise<ImportUndo | null> {
  const [undo] = await sql.getRows<ImportUndo>('SELECT importedAt, lastExportedAt FROM importUndo');
  return undo ?? null;
}

export function storeImportUndo(sql: SqlConnection, undo: ImportUndo): Promise<void> {
  return upsertRow(sql, 'importUndo', ['id'], { id: 1, ...undo });
}

function runForEachTable(sql: SqlConnection, getScript: (table: string, copy: string) => string) {
  const scripts = ['settings', ...TABLE_NAMES].map((table) => getScript(table, `undo_${table}`));
  return sql.executeScript(scripts.join(';'));
}

export function dropTableCopies(sql: SqlConnection): Promise<void> {
  return runForEachTable(sql, (_table, copy) => `DROP TABLE IF EXISTS ${copy}`);
}

/** Copies every user table within the database, in place of the previous copies. */
export async function createTableCopies(sql: SqlConnection): Promise<void> {
  await dropTableCopies(sql);
  await runForEachTable(sql, (table, copy) => `CREATE TABLE ${copy} AS SELECT * FROM ${table}`);
}

export async function restoreTableCopies(sql: SqlConnection): Promise<void> {
  await runBulkEdit(sql, () =>
    runForEachTable(
      sql,
      (table, copy) => `DELETE FROM ${table}; INSERT INTO ${table} SELECT * FROM ${copy}`
    )
  );
  await dropTableCopies(sql);
}
