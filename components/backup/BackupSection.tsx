import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useBackupStatus, useExportBackup, useUndoImport } from '@/hooks/backup/use-backup';
import { useImportFlow } from '@/hooks/backup/use-import-flow';
import { useTimestampFormatter } from '@/hooks/backup/use-timestamp-formatter';
import { useOverlay } from '@/hooks/use-overlay';
import { BusyIndicator } from './BusyIndicator';
import { DeleteAllDataDialog } from './DeleteAllDataDialog';
import { ImportSheet } from './ImportSheet';

export function BackupSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatTimestamp = useTimestampFormatter();
  const { data: status } = useBackupStatus();
  const exportBackup = useExportBackup();
  const undoImport = useUndoImport();
  const importFlow = useImportFlow();
  const deletionDialog = useOverlay();

  const lastExportText =
    status &&
    (status.lastExportedAt
      ? t('backup.export.last', { time: formatTimestamp(status.lastExportedAt) })
      : t('backup.export.never'));

  return (
    <>
      <ListSection title={t('backup.title')} footnote={t('backup.footnote')}>
        <ListRow
          icon={Upload}
          title={t('backup.export.title')}
          subtitle={exportBackup.isPending ? t('backup.export.running') : lastExportText}
          trailing={exportBackup.isPending ? <BusyIndicator /> : undefined}
          onPress={exportBackup.isPending ? undefined : exportBackup.mutate}
        />
        <ListRow
          icon={Download}
          title={t('backup.import.title')}
          trailing={importFlow.isBusy ? <BusyIndicator /> : undefined}
          onPress={importFlow.pickFile}
        />
        {status?.undoableImportAt && (
          <ListRow
            icon={Undo2}
            title={t('backup.undo.title')}
            subtitle={t('backup.undo.hint', { time: formatTimestamp(status.undoableImportAt) })}
            trailing={undoImport.isPending ? <BusyIndicator /> : undefined}
            onPress={undoImport.isPending ? undefined : undoImport.mutate}
          />
        )}
      </ListSection>
      <ListSection title={t('backup.appSection')}>
        <ListRow
          icon={Info}
          title={t('backup.about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          icon={Trash}
          title={t('backup.deletion.title')}
          isDestructive
          onPress={deletionDialog.open}
        />
      </ListSection>
      <ImportSheet flow={importFlow} />
      {deletionDialog.isOpen && (
        <DeleteAllDataDialog lastExportText={lastExportText} onClose={deletionDialog.close} />
      )}
    </>
  );
}
