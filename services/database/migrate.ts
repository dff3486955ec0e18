import { INITIAL_SCHEMA } from './migrations/001-initial-schema';
import { runInTransaction, type SqlConnection } from './sql-connection';

/** The script at index N takes `user_version` from N to N + 1. A released script never changes. */
const MIGRATIONS = [INITIAL_SCHEMA];

export async function migrateDatabase(sql: SqlConnection): Promise<void> {
  const [row] = await sql.getRows<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version ${version} is newer than the supported ${MIGRATIONS.length}`);
  }
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await runInTransaction(sql, () =>
      sql.executeScript(`${script}; PRAGMA user_version = ${index + 1}`)
    );
  }
}
