import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { SqlConnection, SqlValue } from '@/services/database/sql-connection';
import {
  createCachingConnection,
  type PreparedStatement,
} from '@/services/database/statement-cache';

function adaptStatement(statement: StatementSync): PreparedStatement {
  return {
    run: async (parameters) => ({ changedRowCount: Number(statement.run(...parameters).changes) }),
    // The copies are plain objects of the test's realm, as `toEqual` and TanStack Query expect.
    getRows: async <Row>(parameters: SqlValue[]) =>
      Array.from(statement.all(...parameters), (row) => ({ ...row }) as Row),
    // Node finalizes a statement when it is garbage collected.
    finalize: async () => undefined,
  };
}

/** Real SQLite from Node. */
export function openNodeSqliteConnection(path = ':memory:'): SqlConnection {
  const database = new DatabaseSync(path);
  return createCachingConnection({
    executeScript: async (script) => database.exec(script),
    prepareStatement: async (source) => adaptStatement(database.prepare(source)),
    close: async () => database.close(),
  });
}
