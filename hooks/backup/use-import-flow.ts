import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceMutation } from '@/hooks/use-database';
import { useOverlay } from '@/hooks/use-overlay';
import { BackupError, type BackupProblem } from '@/lib/backup/backup-error';
import type { ImportPreview } from '@/lib/backup/import-preview';
import type { AppContext } from '@/services/app-services';
import type { PickedFile } from '@/services/backup/file-picker';
import { type ImportMode, importBackup, previewImport } from '@/services/backup/import-service';
import { requestPermissionOnce } from '@/services/notifications/notification-service';
import { showImportedToast } from './import-toasts';

type ImportStage =
  | { name: 'checking' | 'importing'; fraction: number }
  | { name: 'preview'; preview: ImportPreview }
  | { name: 'rejected'; problem: BackupProblem };

export interface ImportFlow {
  isOpen: boolean;
  stage: ImportStage;
  isBusy: boolean;
  pickFile(): void;
  confirmImport(preview: ImportPreview, mode: ImportMode): void;
  close(): void;
}

/** Lets the JavaScript thread render and handle touches before it continues. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function checkFile(
  context: AppContext,
  file: PickedFile,
  setStage: (stage: ImportStage) => void
): Promise<ImportStage> {
  try {
    const preview = await previewImport(context, file, (fraction) => {
      setStage({ name: 'checking', fraction });
      return yieldToEventLoop();
    });
    return { name: 'preview', preview };
  } catch (error) {
    if (error instanceof BackupError) return { name: 'rejected', problem: error.problem };
    throw error;
  } finally {
    // The next import deletes a copy that remains.
    await context.filePicker.deletePickedFiles().catch(() => undefined);
  }
}

/** Leads from the file picker through the preview to the import. */
export function useImportFlow(): ImportFlow {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const [stage, setStage] = useState<ImportStage>({ name: 'checking', fraction: 0 });

  const pick = useServiceMutation(async (context) => {
    const file = await context.filePicker.pickFile();
    if (!file) return;
    setStage({ name: 'checking', fraction: 0 });
    sheet.open();
    setStage(await checkFile(context, file, setStage));
  }, t('backup.import.pickFailed'));

  const apply = useServiceMutation(
    async (context, { preview, mode }: { preview: ImportPreview; mode: ImportMode }) => {
      const onProgress = (fraction: number) => setStage({ name: 'importing', fraction });
      onProgress(0);
      const settings = await importBackup(context, { backup: preview.backup, mode, onProgress });
      sheet.close();
      showImportedToast(context, settings.locale);
      // A new phone has not been asked yet. Settings shows a hint while the permission is missing.
      if (settings.reminderEnabled) await requestPermissionOnce(context).catch(() => undefined);
    },
    t('backup.import.failed')
  );

  const isBusy = pick.isPending || apply.isPending;
  return {
    isOpen: sheet.isOpen,
    stage,
    isBusy,
    pickFile() {
      if (!isBusy) pick.mutate(undefined, { onError: sheet.close });
    },
    confirmImport(preview, mode) {
      apply.mutate({ preview, mode }, { onError: () => setStage({ name: 'preview', preview }) });
    },
    close: sheet.close,
  };
}
