export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(script: string): Promise<void>;
  /** For a statement that returns no rows. */
  runStatement(statement: string, parameters?: SqlValue[]): Promise<{ changedRowCount: number }>;
  getRows<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export async function runInTransaction<Result>(
  sql: SqlConnection,
  task: () => Promise<Result>
): Promise<Result> {
  await sql.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await sql.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has rolled back already and ROLLBACK fails;
    // `error` is the one that names the cause.
    await sql.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
