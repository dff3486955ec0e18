import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { ReportOptions } from '@/components/reports/ReportOptions';
import { ReportPreview } from '@/components/reports/ReportPreview';
import { ReportStatusNotice } from '@/components/reports/ReportStatusNotice';
import { SendReportButton } from '@/components/reports/SendReportButton';
import { PeriodPicker } from '@/components/ui/PeriodPicker';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLocalization } from '@/contexts/app-contexts';
import { useCurrentMonth } from '@/hooks/ministry/use-summaries';
import { useReportDraft } from '@/hooks/reports/use-reports';
import { addMonths } from '@/lib/dates/calendar';

export function MonthlyReportScreen({ route }: ScreenProps<'MonthlyReport'>) {
  const { t } = useTranslation();
  const { formatDateTitle } = useLocalization();
  const currentMonth = useCurrentMonth();
  const [month, setMonth] = useState(route.params.month);
  const reportDraft = useReportDraft(month);
  return (
    <Screen
      header={<ScreenHeader title={t('reports.title')} />}
      footer={reportDraft.isSuccess && <SendReportButton draft={reportDraft.data} />}
    >
      <PeriodPicker
        unit="month"
        title={formatDateTitle(month, 'monthYear')}
        isAtEnd={month >= currentMonth}
        onStep={(step) => setMonth(addMonths(month, step))}
      />
      <QueryContent query={reportDraft} skeletonHeights={[210, 260]}>
        {(draft) => (
          <>
            <ReportStatusNotice draft={draft} />
            <ReportPreview draft={draft} />
            <ReportOptions draft={draft} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
