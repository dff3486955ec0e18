import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { PlanForm } from '@/components/reading/PlanForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useReadingProgress } from '@/hooks/reading/use-reading-progress';

export function PlanSetupScreen({ route }: ScreenProps<'PlanSetup'>) {
  const { t } = useTranslation();
  const query = useReadingProgress();
  const header = <ScreenHeader title={t('reading.plan.title')} />;
  return (
    <QueryScreen header={header} query={query} skeletonHeights={[240, 44, 84]}>
      {(progress) => (
        <PlanForm header={header} progress={progress} editedBookOrder={route.params?.bookOrder} />
      )}
    </QueryScreen>
  );
}
