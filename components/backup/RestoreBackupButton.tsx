import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/ui/TextButton';
import { useImportFlow } from '@/hooks/backup/use-import-flow';
import { ImportSheet } from './ImportSheet';

export function RestoreBackupButton() {
  const { t } = useTranslation();
  const importFlow = useImportFlow();
  return (
    <>
      <TextButton icon={Download} label={t('backup.restore')} onPress={importFlow.pickFile} />
      <ImportSheet flow={importFlow} />
    </>
  );
}
