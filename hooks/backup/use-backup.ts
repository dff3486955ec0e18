import { useTranslation } from 'react-i18next';
import { useToday } from '@/contexts/app-contexts';
import { showToast } from '@/hooks/show-toast';
import { useDatabaseQuery, useServiceMutation } from '@/hooks/use-database';
import { getBackupState } from '@/services/backup/backup-state-repository';
import { deleteAllData } from '@/services/backup/deletion-service';
import { exportBackup } from '@/services/backup/export-service';
import { dismissExportPrompt, isExportDue } from '@/services/backup/prompt-service';
import { getImportUndo } from '@/services/backup/undo-repository';
import { DATA_TOPICS } from '@/services/database/database';
import { getTranslator, undoImportWithToast } from './import-toasts';

// Triggers change the backup tables on every edit, so these queries follow all topics.

export function useBackupStatus() {
  return useDatabaseQuery({
    queryKey: ['backupStatus'],
    topics: DATA_TOPICS,
    read: async (sql) => ({
      lastExportedAt: (await getBackupState(sql)).lastExportedAt,
      undoableImportAt: (await getImportUndo(sql))?.importedAt ?? null,
    }),
  });
}

export function useIsExportDue(): boolean {
  const today = useToday();
  const { data } = useDatabaseQuery({
    queryKey: ['isExportDue', today],
    topics: DATA_TOPICS,
    read: (sql) => isExportDue(sql, today),
  });
  return data ?? false;
}

export function useDismissExportPrompt() {
  return useServiceMutation(dismissExportPrompt);
}

export function useExportBackup() {
  const { t } = useTranslation();
  return useServiceMutation(async (context) => {
    await exportBackup(context);
    showToast({ kind: 'info', message: t('backup.export.created') });
  }, t('backup.export.failed'));
}

export function useUndoImport() {
  const { t } = useTranslation();
  return useServiceMutation((context) => undoImportWithToast(context, t));
}

export function useDeleteAllData() {
  const { t } = useTranslation();
  return useServiceMutation(async (context) => {
    await deleteAllData(context);
    showToast({ kind: 'success', message: getTranslator(context, null)('backup.deletion.done') });
  }, t('backup.deletion.failed'));
}
