import { createBackup, getBackupFileName, serializeBackup } from '@/lib/backup/backup';
import { toLocalDate } from '@/lib/dates/calendar';
import type { AppContext } from '@/services/app-services';
import { getBackupState, updateBackupState } from './backup-state-repository';
import { readUserData } from './user-data-repository';
import { applyWidgetCommands, type BackupContext } from './widget-commands';

/** Passes a snapshot of all user data to the share sheet, and records the export when it closes. */
export async function exportBackup(context: BackupContext & Pick<AppContext, 'shareSheet'>) {
  const { database, clock, shareSheet } = context;
  await applyWidgetCommands(context);
  const { backup, revision } = await database.read(async (sql) => ({
    backup: createBackup(await readUserData(sql), clock.getNow().toISOString()),
    revision: (await getBackupState(sql)).revision,
  }));
  await shareSheet.shareFile({
    fileName: getBackupFileName(toLocalDate(backup.exportedAt)),
    mimeType: 'application/json',
    source: { text: serializeBackup(backup) },
  });
  const changes = { exportedRevision: revision, lastExportedAt: backup.exportedAt };
  // The file has been shared. If this write fails, Home only asks for the next export sooner.
  await database.write(['backup'], (sql) => updateBackupState(sql, changes)).catch(() => undefined);
}
