import type { TableName } from './tables';

export interface RecordLocation {
  table: TableName;
  /** 1 for the first record of `table`. */
  recordNumber: number;
  /** The record's key fields as the file has them; empty if it has none. */
  recordKey: string;
}

export type BackupProblem =
  | { cause: 'tooLarge' | 'unreadable' | 'empty' | 'encoding' | 'damaged' | 'foreign' | 'newer' }
  | { cause: 'missingTable'; table: TableName | 'settings' }
  /** `record` is null for a field outside the tables. `value` is undefined for a missing field. */
  | { cause: 'invalidField'; record: RecordLocation | null; field: string; value: unknown }
  | { cause: 'invalidRecord'; record: RecordLocation }
  /** The record has the primary key, or the exclusive key, of an earlier one. */
  | { cause: 'duplicateRecord' | 'conflictingRecord'; record: RecordLocation; otherNumber: number };

/** A file that cannot be imported. */
export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`backup file rejected: ${JSON.stringify(problem)}`);
  }
}
