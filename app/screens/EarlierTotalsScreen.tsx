import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { EarlierTotalsForm } from '@/components/ministry/EarlierTotalsForm';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useYearSummary } from '@/hooks/ministry/use-summaries';

export function EarlierTotalsScreen({ route }: ScreenProps<'EarlierTotals'>) {
  const { t } = useTranslation();
  const yearSummary = useYearSummary(route.params.serviceYear);
  const header = <ScreenHeader title={t('ministry.earlierTotals.title')} />;
  return (
    <QueryScreen header={header} query={yearSummary} skeletonHeights={[60, 130, 130]}>
      {(year) => <EarlierTotalsForm header={header} year={year} />}
    </QueryScreen>
  );
}
