import type { IsoDate } from '@/lib/dates/calendar';
import type { SqlConnection } from '@/services/database/sql-connection';

export interface SampleWriter {
  sql: SqlConnection;
  now: Date;
  today: IsoDate;
  /** 0 to 1, the same sequence on every run. */
  getRandom(): number;
}

/** Park–Miller generator. */
export function createRandomSource(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** Inserts all `rows` with one statement. They have the same keys, which name the columns. */
export async function insertRows(sql: SqlConnection, table: string, rows: object[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  await sql.runStatement(
    `INSERT OR REPLACE INTO ${table} (${columns.join(', ')})
     SELECT ${columns.map((column) => `value ->> '${column}'`).join(', ')} FROM json_each(?)`,
    [JSON.stringify(rows)]
  );
}
