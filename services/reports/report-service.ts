import { addMonths, type IsoMonth } from '@/lib/dates/calendar';
import { getServiceYear, type ServiceYear } from '@/lib/ministry/service-year';
import { createEmptyReport, type MonthlyReportChanges } from '@/lib/reports/monthly-report';
import { createReportDraft, type ReportDraft, toSentFields } from '@/lib/reports/report-draft';
import type { SqlConnection } from '@/services/database/sql-connection';
import { loadYearSummary } from '@/services/ministry/summary-service';
import type { ServiceContext } from '@/services/service-context';
import { getSettings, updateSettings } from '@/services/settings/settings-repository';
import { listMonthlyReports, updateMonthlyReport } from './report-repository';

export async function loadReportDraft(sql: SqlConnection, month: IsoMonth): Promise<ReportDraft> {
  const previousMonth = addMonths(month, -1);
  const [previousReport] = await listMonthlyReports(sql, previousMonth, previousMonth);
  const year = await loadYearSummary(sql, getServiceYear(month));
  const settings = await getSettings(sql);
  return createReportDraft(
    year,
    month,
    previousReport ?? createEmptyReport(previousMonth),
    settings
  );
}

export function saveMonthlyReport(
  { database, clock }: ServiceContext,
  { month, changes }: { month: IsoMonth; changes: MonthlyReportChanges }
) {
  return database.write(['ministry'], (sql) =>
    updateMonthlyReport(sql, month, changes, clock.getNow())
  );
}

/** Stores the figures of `draft`, which are the ones that the user saw and sent. */
export function markReportSent(context: ServiceContext, draft: ReportDraft) {
  const changes = toSentFields(draft, context.clock.getNow().toISOString());
  return saveMonthlyReport(context, { month: draft.summary.month, changes });
}

interface DeclaredTotals {
  serviceYear: ServiceYear;
  totals: { month: IsoMonth; declaredMinutes: number }[];
}

/** Also records that the offer to enter earlier totals has been answered for `serviceYear`. */
export function saveDeclaredTotals(
  { database, clock }: ServiceContext,
  { serviceYear, totals }: DeclaredTotals
) {
  return database.write(['ministry', 'settings'], async (sql) => {
    for (const { month, declaredMinutes } of totals) {
      await updateMonthlyReport(sql, month, { declaredMinutes }, clock.getNow());
    }
    const answeredYear = (await getSettings(sql)).earlierTotalsAnsweredYear ?? serviceYear;
    await updateSettings(sql, { earlierTotalsAnsweredYear: Math.max(answeredYear, serviceYear) });
  });
}
