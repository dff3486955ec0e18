import type { SqlConnection } from '@/services/database/sql-connection';

interface FaultyConnection extends SqlConnection {
  /** A statement for which this returns true throws in place of running. */
  shouldFail(statement: string): boolean;
}

/** Storage that outlives the app: `close` keeps the data, as a file does. */
export function createFaultyConnection(sql: SqlConnection): FaultyConnection {
  async function runUnlessFailing<Result>(statement: string, run: () => Promise<Result>) {
    if (connection.shouldFail(statement)) throw new Error(`injected fault in: ${statement}`);
    return run();
  }
  const connection: FaultyConnection = {
    shouldFail: () => false,
    executeScript: (script) => runUnlessFailing(script, () => sql.executeScript(script)),
    runStatement: (statement, parameters) =>
      runUnlessFailing(statement, () => sql.runStatement(statement, parameters)),
    getRows: (statement, parameters) =>
      runUnlessFailing(statement, () => sql.getRows(statement, parameters)),
    close: async () => undefined,
  };
  return connection;
}
