import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { OptionCard } from '@/components/ui/OptionCard';
import { useOverlay } from '@/hooks/use-overlay';
import type { ImportPreview } from '@/lib/backup/import-preview';
import { IMPORT_MODES, type ImportMode } from '@/services/backup/import-service';
import { layout } from '@/theme/layout';
import { BackupContentsCard } from './BackupContentsCard';
import { MergeDialog } from './MergeDialog';
import { ReplaceDialog } from './ReplaceDialog';

interface ImportOptionsProps {
  preview: ImportPreview;
  onConfirm(mode: ImportMode): void;
}

export function ImportOptions({ preview, onConfirm }: ImportOptionsProps) {
  const { t } = useTranslation();
  const [selectedMode, setSelectedMode] = useState<ImportMode>('merge');
  const confirmation = useOverlay();
  const ConfirmationDialog = selectedMode === 'merge' ? MergeDialog : ReplaceDialog;

  // Both modes give the same result here. Merge also keeps a timer that a widget starts meanwhile.
  if (!preview.hasDeviceActivity) {
    return (
      <>
        <BackupContentsCard preview={preview} />
        <AppText variant="small" color="textSecondary">
          {t('backup.import.noActivity')}
        </AppText>
        <Button label={t('backup.import.restore')} onPress={() => onConfirm('merge')} />
      </>
    );
  }

  return (
    <>
      <BackupContentsCard preview={preview} />
      <View role="radiogroup" aria-label={t('backup.import.mode')} style={layout.tightStack}>
        {IMPORT_MODES.map((mode) => (
          <OptionCard
            key={mode}
            title={t(`backup.${mode}.title`)}
            subtitle={t(`backup.${mode}.description`)}
            isSelected={mode === selectedMode}
            onSelect={() => setSelectedMode(mode)}
          />
        ))}
      </View>
      <Button label={t('common.continue')} onPress={confirmation.open} />
      {confirmation.isOpen && (
        <ConfirmationDialog
          preview={preview}
          onConfirm={() => onConfirm(selectedMode)}
          onCancel={confirmation.close}
        />
      )}
    </>
  );
}
