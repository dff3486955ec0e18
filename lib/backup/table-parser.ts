import { z } from 'zod';
import { BackupError, type RecordLocation } from './backup-error';
import { getRecordKey, type RecordOf, TABLES, type TableName } from './tables';

/** The number of records that are validated without yielding. */
const BATCH_SIZE = 1000;

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function getValueAtPath(object: JsonObject, path: PropertyKey[]): unknown {
  return path.reduce<unknown>((value, key) => Reflect.get(Object(value), key), object);
}

/** Throws a `BackupError` that names the first invalid field of `object`. */
export function parseFields<Output>(
  schema: z.ZodType<Output>,
  object: JsonObject,
  locateRecord?: () => RecordLocation
): Output {
  const result = schema.safeParse(object);
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path ?? [];
  throw new BackupError({
    cause: 'invalidField',
    record: locateRecord?.() ?? null,
    field: path.join('.'),
    value: getValueAtPath(object, path),
  });
}

function getRecordLocation(table: TableName, rawRecord: unknown, index: number): RecordLocation {
  const keyValues = isJsonObject(rawRecord)
    ? TABLES[table].keyFields.map((field) => rawRecord[field])
    : [];
  const recordKey = keyValues
    .filter((value) => typeof value === 'string' || typeof value === 'number')
    .join(' ');
  return { table, recordNumber: index + 1, recordKey };
}

/** Returns a function that throws when it gets a non-null key for the second time. */
function createUniqueIndex(cause: 'duplicateRecord' | 'conflictingRecord') {
  const recordNumbers = new Map<string, number>();
  return (key: string | null, index: number, locateRecord: () => RecordLocation) => {
    if (key === null) return;
    const otherNumber = recordNumbers.get(key);
    if (otherNumber) throw new BackupError({ cause, record: locateRecord(), otherNumber });
    recordNumbers.set(key, index + 1);
  };
}

/** Checks every constraint of `table`, so that storing the result cannot violate one. */
export async function parseTable<Name extends TableName>(
  table: Name,
  rawRecords: unknown[],
  onBatchParsed: (batchSize: number) => void | Promise<void>
): Promise<RecordOf[Name][]> {
  const { getExclusiveKey } = TABLES[table];
  const schema = z.compile(TABLES[table].schema);
  const addPrimaryKey = createUniqueIndex('duplicateRecord');
  const addExclusiveKey = createUniqueIndex('conflictingRecord');
  const records: RecordOf[Name][] = [];

  function parseRecord(rawRecord: unknown, index: number) {
    const locateRecord = () => getRecordLocation(table, rawRecord, index);
    if (!isJsonObject(rawRecord)) {
      throw new BackupError({ cause: 'invalidRecord', record: locateRecord() });
    }
    const record = parseFields(schema, rawRecord, locateRecord);
    if (record === null) return;
    addPrimaryKey(getRecordKey(table, record), index, locateRecord);
    addExclusiveKey(getExclusiveKey?.(record) ?? null, index, locateRecord);
    records.push(record);
  }

  for (let start = 0; start < rawRecords.length; start += BATCH_SIZE) {
    const batch = rawRecords.slice(start, start + BATCH_SIZE);
    for (const [offset, rawRecord] of batch.entries()) parseRecord(rawRecord, start + offset);
    await onBatchParsed(batch.length);
  }
  return records;
}
