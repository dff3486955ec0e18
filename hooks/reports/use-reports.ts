import { useTranslation } from 'react-i18next';
import { useLocalization, useSettings, useToday } from '@/contexts/app-contexts';
import { useCurrentMonth, useMonthOverview } from '@/hooks/ministry/use-summaries';
import { showToast } from '@/hooks/show-toast';
import { useDatabaseQuery, useServiceMutation } from '@/hooks/use-database';
import { addMonths, type IsoMonth } from '@/lib/dates/calendar';
import type { YearSummary } from '@/lib/ministry/year-summary';
import { getPaperSize } from '@/lib/reports/paper-size';
import { isReportDue } from '@/lib/reports/report-draft';
import { exportServiceYearPdf } from '@/services/reports/pdf-export-service';
import {
  loadReportDraft,
  markReportSent,
  saveDeclaredTotals,
  saveMonthlyReport,
} from '@/services/reports/report-service';

export function useReportDraft(month: IsoMonth) {
  return useDatabaseQuery({
    queryKey: ['reportDraft', month],
    topics: ['ministry', 'settings'],
    read: (sql) => loadReportDraft(sql, month),
  });
}

/** Last month while its report is unsent and has activity, else null. */
export function useDueReportMonth(): IsoMonth | null {
  const { data } = useMonthOverview(addMonths(useCurrentMonth(), -1));
  return data && isReportDue(data.summary) ? data.summary.month : null;
}

export function useSaveMonthlyReport() {
  return useServiceMutation(saveMonthlyReport);
}

export function useMarkReportSent() {
  return useServiceMutation(markReportSent);
}

export function useSaveDeclaredTotals() {
  return useServiceMutation(saveDeclaredTotals);
}

export function useExportPdf() {
  const { t } = useTranslation();
  const { name } = useSettings();
  const today = useToday();
  const dates = useLocalization();
  const { locale, regionCode } = dates;
  return useServiceMutation(async (context, year: YearSummary) => {
    const paperSize = getPaperSize(regionCode);
    await exportServiceYearPdf(context, { year, name, today, locale, paperSize, t, dates });
    showToast({ kind: 'info', message: t('reports.pdf.created') });
  }, t('reports.pdf.failed'));
}
