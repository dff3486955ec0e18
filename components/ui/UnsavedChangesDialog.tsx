import { useTranslation } from 'react-i18next';
import type { LeaveGuard } from '@/hooks/use-leave-guard';
import { Dialog } from './Dialog';

export function UnsavedChangesDialog({ guard }: { guard: LeaveGuard }) {
  const { t } = useTranslation();
  if (!guard.isAsking) return null;
  return (
    <Dialog
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.unsaved.discard')}
      confirmVariant="destructive"
      cancelLabel={t('common.unsaved.keepEditing')}
      onConfirm={guard.confirmLeave}
      onCancel={guard.cancelLeave}
    />
  );
}
