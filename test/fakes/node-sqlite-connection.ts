import { DatabaseSync } from 'node:sqlite';
import type { SqlConnection, SqlValue } from '@/services/database/sql-connection';

/** Real SQLite from Node. Like expo-sqlite, it prepares each statement anew. */
export function openNodeSqliteConnection(path = ':memory:'): SqlConnection {
  const database = new DatabaseSync(path);
  return {
    executeScript: async (script) => database.exec(script),
    async runStatement(statement, parameters = []) {
      const { changes } = database.prepare(statement).run(...parameters);
      return { changedRowCount: Number(changes) };
    },
    // The copies are plain objects of the test's realm, as `toEqual` and TanStack Query expect.
    getRows: async <Row>(statement: string, parameters: SqlValue[] = []) =>
      Array.from(database.prepare(statement).all(...parameters), (row) => ({ ...row }) as Row),
    close: async () => database.close(),
  };
}
