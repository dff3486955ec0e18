import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { useDeleteAllData } from '@/hooks/backup/use-backup';

interface DeleteAllDataDialogProps {
  lastExportText: string | undefined;
  onClose(): void;
}

export function DeleteAllDataDialog({ lastExportText, onClose }: DeleteAllDataDialogProps) {
  const { t } = useTranslation();
  const deleteAllData = useDeleteAllData();
  return (
    <Dialog
      title={t('backup.deletion.question')}
      message={t('backup.deletion.message')}
      confirmLabel={t('backup.deletion.confirm')}
      confirmVariant="destructive"
      onConfirm={() => {
        deleteAllData.mutate();
        onClose();
      }}
      onCancel={onClose}
    >
      {lastExportText !== undefined && <Notice icon={Upload} message={lastExportText} />}
    </Dialog>
  );
}
