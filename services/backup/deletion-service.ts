import type { AppContext } from '@/services/app-services';
import { DATA_TOPICS } from '@/services/database/database';
import { updateBackupState } from './backup-state-repository';
import { dropTableCopies } from './undo-repository';
import { deleteUserData } from './user-data-repository';
import { applyWidgetCommands, type BackupContext } from './widget-commands';

/** Returns the app to its first launch. It cannot be undone. */
export async function deleteAllData(context: BackupContext & Pick<AppContext, 'filePicker'>) {
  // A command that stayed queued would recreate its session after the deletion.
  await applyWidgetCommands(context);
  await context.filePicker.deletePickedFiles();
  await context.filePicker.deleteSharedFiles();
  await context.database.write(DATA_TOPICS, async (sql) => {
    await deleteUserData(sql);
    await dropTableCopies(sql);
    await sql.runStatement('DELETE FROM cachedChapters');
    await updateBackupState(sql, { lastExportedAt: null, promptDismissedAt: null });
  });
}
