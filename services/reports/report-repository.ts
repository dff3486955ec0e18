import type { IsoMonth } from '@/lib/dates/calendar';
import type { MonthlyReport, MonthlyReportChanges } from '@/lib/reports/monthly-report';
import { type Row, upsertRow } from '@/services/database/rows';
import type { SqlConnection } from '@/services/database/sql-connection';

export async function listMonthlyReports(
  sql: SqlConnection,
  firstMonth: IsoMonth,
  lastMonth: IsoMonth
): Promise<MonthlyReport[]> {
  const rows = await sql.getRows<Row<MonthlyReport>>(
    'SELECT * FROM monthlyReports WHERE month BETWEEN ? AND ?',
    [firstMonth, lastMonth]
  );
  return rows.map((row) => ({
    ...row,
    creditCountsInFull: row.creditCountsInFull === 1,
    participatedWithoutActivity: row.participatedWithoutActivity === 1,
    sentParticipated: row.sentParticipated === null ? null : row.sentParticipated === 1,
  }));
}

export function updateMonthlyReport(
  sql: SqlConnection,
  month: IsoMonth,
  changes: MonthlyReportChanges,
  now: Date
): Promise<void> {
  const updatedAt = now.toISOString();
  return upsertRow(sql, 'monthlyReports', ['month'], { ...changes, month, updatedAt });
}
