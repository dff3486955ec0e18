import type { SqlConnection } from '@/services/database/sql-connection';

/**
 * Runs `task` without the edit triggers, which would fire for each of up to 100,000 rows, and
 * records it as one edit. Runs in the caller's transaction, whose rollback restores the triggers.
 */
export async function runBulkEdit(sql: SqlConnection, task: () => Promise<void>): Promise<void> {
  const triggers = await sql.getRows<{ name: string; definition: string }>(
    "SELECT name, sql AS definition FROM sqlite_schema WHERE type = 'trigger'"
  );
  await sql.executeScript(triggers.map(({ name }) => `DROP TRIGGER ${name};`).join(''));
  await task();
  await sql.executeScript(triggers.map(({ definition }) => `${definition};`).join(''));
  await sql.executeScript('UPDATE backupState SET revision = revision + 1; DELETE FROM importUndo');
}
