import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, type DialogProps } from '@/components/ui/Dialog';
import { TextButton } from '@/components/ui/TextButton';
import type { ImportPreview } from '@/lib/backup/import-preview';
import { DayConflictRow } from './DayConflictRow';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 20;

interface MergeDialogProps extends Pick<DialogProps, 'onConfirm' | 'onCancel'> {
  preview: ImportPreview;
}

export function MergeDialog({ preview: { dayConflicts }, ...dialogProps }: MergeDialogProps) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const count = dayConflicts.length;
  return (
    <Dialog
      title={t('backup.merge.question')}
      message={count === 0 ? t('backup.merge.noConflicts') : t('backup.merge.conflicts', { count })}
      confirmLabel={t('backup.merge.confirm')}
      {...dialogProps}
    >
      {dayConflicts.slice(0, rowCount).map((conflict) => (
        <DayConflictRow key={conflict.keptEntry.date} conflict={conflict} />
      ))}
      {count > rowCount && (
        <TextButton
          label={t('backup.merge.showMore')}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </Dialog>
  );
}
