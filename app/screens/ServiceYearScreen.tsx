import History from 'lucide-react-native/icons/history';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { MonthRow } from '@/components/ministry/MonthRow';
import { MonthSheet } from '@/components/ministry/MonthSheet';
import { YearOverviewCard } from '@/components/ministry/YearOverviewCard';
import { YearTotals } from '@/components/ministry/YearTotals';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useCurrentMonth, useYearSummary } from '@/hooks/ministry/use-summaries';
import { useExportPdf } from '@/hooks/reports/use-reports';
import { useOverlay } from '@/hooks/use-overlay';
import type { IsoMonth } from '@/lib/dates/calendar';
import { getMonthOfYear } from '@/lib/dates/calendar';
import { getFirstMonth } from '@/lib/ministry/service-year';
import { spacing } from '@/theme/tokens';

export function ServiceYearScreen({ route, navigation }: ScreenProps<'ServiceYear'>) {
  const { t } = useTranslation();
  const currentMonth = useCurrentMonth();
  const [serviceYear, setServiceYear] = useState(route.params.serviceYear);
  const yearSummary = useYearSummary(serviceYear);
  const exportPdf = useExportPdf();
  const monthSheet = useOverlay<IsoMonth>();

  const pdfButton = (
    <TextButton
      icon={Share}
      label={t('reports.pdf.button')}
      aria-label={t('reports.pdf.export')}
      disabled={!yearSummary.data || exportPdf.isPending}
      onPress={() => yearSummary.data && exportPdf.mutate(yearSummary.data)}
      style={{ paddingRight: spacing.md }}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('ministry.year.title')} action={pdfButton} />}>
      <QueryContent query={yearSummary} skeletonHeights={[270, 480]}>
        {(year) => (
          <>
            <YearOverviewCard year={year} onStep={(step) => setServiceYear(serviceYear + step)} />
            <ListSection>
              {year.months.map((summary) => (
                <MonthRow
                  key={getMonthOfYear(summary.month)}
                  summary={summary}
                  onPress={monthSheet.open}
                />
              ))}
            </ListSection>
            <YearTotals year={year} />
            {getFirstMonth(serviceYear) < currentMonth && (
              <ListSection>
                <ListRow
                  icon={History}
                  title={t('ministry.earlierTotals.title')}
                  subtitle={t('ministry.earlierTotals.hint')}
                  onPress={() => navigation.navigate('EarlierTotals', { serviceYear })}
                />
              </ListSection>
            )}
            <MonthSheet
              summary={year.months.find(({ month }) => month === monthSheet.value)}
              isOpen={monthSheet.isOpen}
              onClose={monthSheet.close}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
