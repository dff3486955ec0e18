import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useDismissExportPrompt, useExportBackup, useIsExportDue } from '@/hooks/backup/use-backup';

export function BackupPrompt() {
  const { t } = useTranslation();
  const isExportDue = useIsExportDue();
  const exportBackup = useExportBackup();
  const dismissPrompt = useDismissExportPrompt();
  if (!isExportDue) return null;
  if (exportBackup.isPending) {
    return <Notice icon={ShieldCheck} message={t('backup.export.running')} />;
  }
  return (
    <Notice
      icon={ShieldCheck}
      message={t('backup.prompt.message')}
      action={{ label: t('backup.prompt.action'), onPress: exportBackup.mutate }}
      onDismiss={dismissPrompt.mutate}
    />
  );
}
