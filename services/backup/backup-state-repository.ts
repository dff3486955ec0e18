import type { IsoTimestamp } from '@/lib/dates/calendar';
import { upsertRow } from '@/services/database/rows';
import type { SqlConnection } from '@/services/database/sql-connection';

interface BackupState {
  /** Raised by a trigger on each edit of a user table. */
  revision: number;
  /** The latest `revision` that is known to be in a backup file. */
  exportedRevision: number;
  lastExportedAt: IsoTimestamp | null;
  promptDismissedAt: IsoTimestamp | null;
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
