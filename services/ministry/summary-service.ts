import type { IsoMonth } from '@/lib/dates/calendar';
import { EMPTY_TOTALS, type MonthSummary, summarizeMonth } from '@/lib/ministry/month-summary';
import {
  getFirstMonth,
  getLastMonth,
  getServiceYear,
  listMonths,
  type ServiceYear,
} from '@/lib/ministry/service-year';
import { getMonthSummary, summarizeYear, type YearSummary } from '@/lib/ministry/year-summary';
import { createEmptyReport } from '@/lib/reports/monthly-report';
import type { SqlConnection } from '@/services/database/sql-connection';
import { listMonthlyReports } from '@/services/reports/report-repository';
import { listMonthTotals } from './day-entry-repository';
import { listRoleSettingsInForce } from './role-repository';

/** Reads only the rows of one service year, so its cost does not grow with the history. */
export async function loadYearSummary(
  sql: SqlConnection,
  serviceYear: ServiceYear
): Promise<YearSummary> {
  const firstMonth = getFirstMonth(serviceYear);
  const lastMonth = getLastMonth(serviceYear);
  const months = listMonths(serviceYear);
  const totals = await listMonthTotals(sql, months);
  const reports = await listMonthlyReports(sql, firstMonth, lastMonth);
  const roleSettings = await listRoleSettingsInForce(sql, firstMonth, lastMonth);
  const summaries = months.map((month) =>
    summarizeMonth(
      totals.find((row) => row.month === month) ?? EMPTY_TOTALS,
      reports.find((row) => row.month === month) ?? createEmptyReport(month),
      roleSettings
    )
  );
  return summarizeYear(serviceYear, summaries);
}

export async function loadMonthSummary(sql: SqlConnection, month: IsoMonth): Promise<MonthSummary> {
  return getMonthSummary(await loadYearSummary(sql, getServiceYear(month)), month);
}
