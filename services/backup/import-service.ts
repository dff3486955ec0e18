import { type Backup, MAX_FILE_BYTES } from '@/lib/backup/backup';
import { BackupError } from '@/lib/backup/backup-error';
import { type ProgressListener, parseBackup } from '@/lib/backup/backup-parser';
import { createImportPreview, type ImportPreview } from '@/lib/backup/import-preview';
import type { IsoTimestamp } from '@/lib/dates/calendar';
import type { Settings } from '@/lib/settings/settings';
import { DATA_TOPICS } from '@/services/database/database';
import type { SqlConnection } from '@/services/database/sql-connection';
import { getSettings } from '@/services/settings/settings-repository';
import { getOpenSession } from '@/services/timer/timer-repository';
import { getBackupState, updateBackupState } from './backup-state-repository';
import type { PickedFile } from './file-picker';
import {
  createTableCopies,
  getImportUndo,
  restoreTableCopies,
  storeImportUndo,
} from './undo-repository';
import { hasActivity, mergeIntoUserData, readTable, replaceUserData } from './user-data-repository';
import { applyWidgetCommands, type BackupContext } from './widget-commands';

export const IMPORT_MODES = ['merge', 'replace'] as const;
export type ImportMode = (typeof IMPORT_MODES)[number];

interface ImportRequest {
  backup: Backup;
  mode: ImportMode;
  onProgress?(fraction: number): void;
}

/** Validates `file` and compares it with the device. Throws a `BackupError` for a bad file. */
export async function previewImport(
  context: BackupContext,
  file: PickedFile,
  onProgress?: ProgressListener
): Promise<ImportPreview> {
  if (file.sizeBytes > MAX_FILE_BYTES) throw new BackupError({ cause: 'tooLarge' });
  const bytes = await file.readBytes().catch(() => {
    throw new BackupError({ cause: 'unreadable' });
  });
  const backup = await parseBackup(bytes, onProgress);
  await applyWidgetCommands(context);
  const device = await context.database.read(async (sql) => ({
    dayEntries: await readTable(sql, 'dayEntries'),
    hasActivity: await hasActivity(sql),
    hasOpenTimerSession: (await getOpenSession(sql)) !== null,
  }));
  return createImportPreview(device, backup);
}

/** Records that the device holds nothing but the file that was exported at `exportedAt`. */
async function markAsExported(sql: SqlConnection, exportedAt: IsoTimestamp) {
  const { revision, lastExportedAt } = await getBackupState(sql);
  await updateBackupState(sql, {
    exportedRevision: revision,
    lastExportedAt: lastExportedAt && lastExportedAt > exportedAt ? lastExportedAt : exportedAt,
  });
}

/** Applies `backup` in one transaction and returns the settings that are then in force. */
export async function importBackup(context: BackupContext, request: ImportRequest) {
  const { backup, mode, onProgress } = request;
  await applyWidgetCommands(context);
  return context.database.write(DATA_TOPICS, async (sql): Promise<Settings> => {
    await createTableCopies(sql);
    const { lastExportedAt } = await getBackupState(sql);
    if (mode === 'merge' && (await hasActivity(sql))) {
      await mergeIntoUserData(sql, backup.userData, onProgress);
    } else {
      await replaceUserData(sql, backup.userData, onProgress);
      await markAsExported(sql, backup.exportedAt);
    }
    // Stored last, because each write to a user table deletes it.
    const importedAt = context.clock.getNow().toISOString();
    await storeImportUndo(sql, { importedAt, lastExportedAt });
    return getSettings(sql);
  });
}

/** Returns the restored settings, or null if an edit has followed the last import. */
export async function undoImport(context: BackupContext): Promise<Settings | null> {
  await applyWidgetCommands(context);
  return context.database.write(DATA_TOPICS, async (sql) => {
    const undo = await getImportUndo(sql);
    if (!undo) return null;
    await restoreTableCopies(sql);
    await updateBackupState(sql, { lastExportedAt: undo.lastExportedAt });
    return getSettings(sql);
  });
}
