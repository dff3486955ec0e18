import type { SqlConnection, SqlValue } from './sql-connection';

/** A record as SQLite returns it: booleans are 0 or 1. */
export type Row<Value> = {
  [Key in keyof Value]: boolean extends Value[Key]
    ? Exclude<Value[Key], boolean> | number
    : Value[Key];
};

type Columns<Value> = { [Key in keyof Value]: SqlValue | boolean };

/** Column names come from the typed records of this code base; values are always bound. */
function splitColumns<Value extends Columns<Value>>(record: Value) {
  const entries = Object.entries<SqlValue | boolean>(record);
  return {
    names: entries.map(([name]) => name),
    values: entries.map(([, value]) => (typeof value === 'boolean' ? Number(value) : value)),
  };
}

/** Inserts `record`; if `keyColumns` match an existing row, updates the columns that it has. */
export async function upsertRow<Value extends Columns<Value>>(
  sql: SqlConnection,
  table: string,
  keyColumns: readonly (keyof Value & string)[],
  record: Value
): Promise<void> {
  const { names, values } = splitColumns(record);
  await sql.runStatement(
    `INSERT INTO ${table} (${names.join(', ')}) VALUES (${names.map(() => '?').join(', ')})
     ON CONFLICT (${keyColumns.join(', ')})
     DO UPDATE SET ${names.map((name) => `${name} = excluded.${name}`).join(', ')}`,
    values
  );
}

/**
 * Returns `columns` of the rows that `query` selects. For many rows, one JSON text crosses from
 * SQLite several times faster than an object for each row.
 */
export async function getRowsInBulk<Result>(
  sql: SqlConnection,
  columns: readonly (keyof Result & string)[],
  query: string,
  parameters: SqlValue[] = []
): Promise<Result[]> {
  const members = columns.map((name) => `'${name}', ${name}`);
  const [row] = await sql.getRows<{ json: string }>(
    `SELECT json_group_array(json_object(${members.join(', ')})) AS json FROM (${query})`,
    parameters
  );
  return JSON.parse(row?.json ?? '[]');
}

/** `REPLACE` first deletes each row that a new one conflicts with; `INSERT` fails on a conflict. */
export type InsertVerb = 'INSERT' | 'REPLACE';

/**
 * Writes all `records` with one statement. They have the same keys, which name the columns and
 * therefore must come from a schema or a table, never from a file.
 */
export async function insertRows(
  sql: SqlConnection,
  verb: InsertVerb,
  table: string,
  records: readonly object[]
): Promise<void> {
  if (!records[0]) return;
  const columns = Object.keys(records[0]);
  const rows = records.map((record) => columns.map((column) => Reflect.get(record, column)));
  await sql.runStatement(
    `${verb} INTO ${table} (${columns.join(', ')})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`,
    [JSON.stringify(rows)]
  );
}
