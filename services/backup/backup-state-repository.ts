import type { UserData } from '@/lib/backup/backup';
import type { IsoTimestamp } from '@/lib/dates/calendar';
import { upsertRow } from '@/services/database/rows';
import type { SqlConnection } from '@/services/database/sql-connection';

export interface BackupState {
  /** Raised by a trigger on each edit of a user table. */
  revision: number;
  /** The latest `revision` that is known to be in a backup file. */
  exportedRevision: number;
  lastExportedAt: IsoTimestamp | null;
  promptDismissedAt: IsoTimestamp | null;
}

/** The state before the last import. A trigger deletes it on the next edit. */
interface ImportUndo {
  importedAt: IsoTimestamp;
  lastExportedAt: IsoTimestamp | null;
  userData: UserData;
}

export async function getBackupState(sql: SqlConnection): Promise<BackupState> {
  const [state] = await sql.getRows<BackupState>(
    'SELECT revision, exportedRevision, lastExportedAt, promptDismissedAt FROM backupState'
  );
  if (!state) throw new Error('table backupState has no row');
  return state;
}

export function updateBackupState(sql: SqlConnection, changes: Partial<BackupState>) {
  return upsertRow(sql, 'backupState', ['id'], { id: 1, ...changes });
}

export function storeImportUndo(sql: SqlConnection, undo: ImportUndo): Promise<void> {
  const userData = JSON.stringify(undo.userData);
  return upsertRow(sql, 'importUndo', ['id'], { id: 1, ...undo, userData });
}

export async function getImportUndo(sql: SqlConnection): Promise<ImportUndo | null> {
  const [row] = await sql.getRows<Omit<ImportUndo, 'userData'> & { userData: string }>(
    'SELECT importedAt, lastExportedAt, userData FROM importUndo'
  );
  return row ? { ...row, userData: JSON.parse(row.userData) } : null;
}

/** Null when no import can be undone. Does not load the stored data. */
export async function getUndoableImportTime(sql: SqlConnection): Promise<IsoTimestamp | null> {
  const [row] = await sql.getRows<Pick<ImportUndo, 'importedAt'>>(
    'SELECT importedAt FROM importUndo'
  );
  return row?.importedAt ?? null;
}
