import { z } from 'zod';
import { sumBy } from '@/lib/numbers/arithmetic';
import { type Backup, createBackup, SCHEMA_VERSION } from './backup';
import { BackupError } from './backup-error';
import { timestampSchema } from './field-schemas';
import { settingsSchema } from './settings-schema';
import { isJsonObject, type JsonObject, parseFields, parseTable } from './table-parser';
import { loadTables, TABLE_NAMES, type TableName } from './tables';

/** Receives the validated fraction, 0 to 1. Validation waits for it, so the caller can yield. */
export type ProgressListener = (fraction: number) => void | Promise<void>;

const versionSchema = z.object({ schemaVersion: z.int().min(1) });
const headerSchema = z.object({ exportedAt: timestampSchema, settings: settingsSchema });

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).trim();
  } catch {
    throw new BackupError({ cause: 'encoding' });
  }
}

function parseJson(text: string): unknown {
  if (text === '') throw new BackupError({ cause: 'empty' });
  try {
    return JSON.parse(text);
  } catch {
    const resemblesBackup = text.startsWith('{') || text.includes('"dayEntries"');
    throw new BackupError({ cause: resemblesBackup ? 'damaged' : 'foreign' });
  }
}

/** Other apps' files have a `schemaVersion` too, so only a table of ours identifies a backup. */
function isBackupDocument(document: unknown): document is JsonObject {
  return isJsonObject(document) && TABLE_NAMES.some((table) => table in document);
}

function getRawRecords(document: JsonObject, table: TableName): unknown[] {
  const records = document[table];
  if (!Array.isArray(records)) throw new BackupError({ cause: 'missingTable', table });
  return records;
}

/** Validates the whole file. Throws a `BackupError` for the first problem. */
export async function parseBackup(
  bytes: Uint8Array,
  onProgress?: ProgressListener
): Promise<Backup> {
  const document = parseJson(decodeText(bytes));
  if (!isBackupDocument(document)) throw new BackupError({ cause: 'foreign' });
  const { schemaVersion } = parseFields(versionSchema, document);
  if (schemaVersion > SCHEMA_VERSION) throw new BackupError({ cause: 'newer' });
  if (!isJsonObject(document.settings)) {
    throw new BackupError({ cause: 'missingTable', table: 'settings' });
  }
  const { exportedAt, settings } = parseFields(headerSchema, document);

  const recordCount = sumBy(TABLE_NAMES, (table) => getRawRecords(document, table).length);
  let parsedCount = 0;
  const tables = await loadTables((table) =>
    parseTable(table, getRawRecords(document, table), (batchSize) => {
      parsedCount += batchSize;
      return onProgress?.(parsedCount / recordCount);
    })
  );
  return createBackup({ settings, ...tables }, exportedAt);
}
