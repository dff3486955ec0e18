import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from './sql-connection';

const DATABASE_NAME = 'ministry-time.db';

/** expo-sqlite is native on a phone and WebAssembly in a browser, so both entries use it. */
export async function openExpoSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: (script) => database.execAsync(script),
    async runStatement(statement, parameters = []) {
      const { changes } = await database.runAsync(statement, parameters);
      return { changedRowCount: changes };
    },
    getRows: (statement, parameters = []) => database.getAllAsync(statement, parameters),
    close: () => database.closeAsync(),
  };
}
