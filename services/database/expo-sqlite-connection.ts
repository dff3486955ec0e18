import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from './sql-connection';
import { createCachingConnection, type PreparedStatement } from './statement-cache';

const DATABASE_NAME = 'ministry-time.db';

function adaptStatement(statement: SQLiteStatement): PreparedStatement {
  return {
    run: async (parameters) => ({
      changedRowCount: (await statement.executeAsync(parameters)).changes,
    }),
    getRows: async <Row>(parameters: SqlValue[]) =>
      (await statement.executeAsync<Row>(parameters)).getAllAsync(),
    finalize: () => statement.finalizeAsync(),
  };
}

/** expo-sqlite is native on a phone and WebAssembly in a browser, so both entries use it. */
export async function openExpoSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return createCachingConnection({
    executeScript: (script) => database.execAsync(script),
    prepareStatement: async (source) => adaptStatement(await database.prepareAsync(source)),
    close: () => database.closeAsync(),
  });
}
