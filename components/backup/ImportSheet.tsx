import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/Sheet';
import type { ImportFlow } from '@/hooks/backup/use-import-flow';
import { ImportOptions } from './ImportOptions';
import { ImportProblem } from './ImportProblem';
import { ImportProgress } from './ImportProgress';

function ImportStageView({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation();
  const { stage } = flow;
  switch (stage.name) {
    case 'preview':
      return (
        <ImportOptions
          preview={stage.preview}
          onConfirm={(mode) => flow.confirmImport(stage.preview, mode)}
        />
      );
    case 'rejected':
      return <ImportProblem problem={stage.problem} onPickFile={flow.pickFile} />;
    default:
      return <ImportProgress label={t(`backup.import.${stage.name}`)} fraction={stage.fraction} />;
  }
}

export function ImportSheet({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={flow.isOpen} title={t('backup.import.title')} onClose={flow.close}>
      <ImportStageView flow={flow} />
    </Sheet>
  );
}
