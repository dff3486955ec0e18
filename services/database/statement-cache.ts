import type { SqlConnection, SqlValue } from './sql-connection';

export interface PreparedStatement {
  run(parameters: SqlValue[]): Promise<{ changedRowCount: number }>;
  getRows<Row>(parameters: SqlValue[]): Promise<Row[]>;
  finalize(): Promise<void>;
}

/** What a SQLite library has to provide. Its `close` finalizes the remaining statements. */
interface SqlDriver extends Pick<SqlConnection, 'executeScript' | 'close'> {
  prepareStatement(source: string): Promise<PreparedStatement>;
}

/** Prepares each statement once. Values are always bound, so the set of statements is small. */
export function createCachingConnection(driver: SqlDriver): SqlConnection {
  const idleStatements = new Map<string, PreparedStatement>();

  async function runWithStatement<Result>(
    source: string,
    execute: (statement: PreparedStatement) => Promise<Result>
  ): Promise<Result> {
    const cachedStatement = idleStatements.get(source);
    idleStatements.delete(source);
    const statement = cachedStatement ?? (await driver.prepareStatement(source));
    try {
      const result = await execute(statement);
      idleStatements.set(source, statement);
      return result;
    } catch (error) {
      // Finalizing a failed statement reports the same error again.
      await statement.finalize().catch(() => undefined);
      throw error;
    }
  }

  return {
    executeScript: driver.executeScript,
    runStatement: (source, parameters = []) =>
      runWithStatement(source, (statement) => statement.run(parameters)),
    getRows: (source, parameters = []) =>
      runWithStatement(source, (statement) => statement.getRows(parameters)),
    close: driver.close,
  };
}
