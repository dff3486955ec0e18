import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Dialog, type DialogProps } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import type { ImportPreview } from '@/lib/backup/import-preview';

interface ReplaceDialogProps extends Pick<DialogProps, 'onConfirm' | 'onCancel'> {
  preview: ImportPreview;
}

export function ReplaceDialog({ preview, ...dialogProps }: ReplaceDialogProps) {
  const { t } = useTranslation();
  const { deviceOnlyDayCount, dayConflicts, hasOpenTimerSession } = preview;
  const warnings = [
    deviceOnlyDayCount > 0 && t('backup.replace.deletedDays', { count: deviceOnlyDayCount }),
    dayConflicts.length > 0 && t('backup.replace.changedDays', { count: dayConflicts.length }),
    hasOpenTimerSession && t('backup.replace.discardedTimer'),
  ].filter(Boolean);
  return (
    <Dialog
      title={t('backup.replace.question')}
      message={t('backup.replace.message')}
      confirmLabel={t('backup.replace.confirm')}
      confirmVariant="destructive"
      {...dialogProps}
    >
      {warnings.length > 0 && (
        <Notice icon={TriangleAlert} iconColor="warning" message={warnings.join(' ')} />
      )}
    </Dialog>
  );
}
