import { addDays, type IsoDate, type IsoTimestamp, toLocalInstant } from '@/lib/dates/calendar';
import type { SqlConnection } from '@/services/database/sql-connection';
import type { ServiceContext } from '@/services/service-context';
import { getBackupState, updateBackupState } from './backup-state-repository';

const PROMPT_INTERVAL_DAYS = 30;

async function hasRecordBefore(sql: SqlConnection, cutoff: IsoTimestamp): Promise<boolean> {
  const rows = await sql.getRows(
    `SELECT 1 FROM dayEntries WHERE updatedAt < ?
     UNION ALL SELECT 1 FROM monthlyReports WHERE updatedAt < ?
     UNION ALL SELECT 1 FROM chapterReads WHERE readAt < ?
     UNION ALL SELECT 1 FROM memorialReads WHERE readAt < ?
     LIMIT 1`,
    [cutoff, cutoff, cutoff, cutoff]
  );
  return rows.length > 0;
}

/**
 * True when there are unexported changes and the last export and dismissal are 30 days old.
 * Before the first export, the 30 days count from the oldest record.
 */
export async function isExportDue(sql: SqlConnection, today: IsoDate): Promise<boolean> {
  const { revision, exportedRevision, lastExportedAt, promptDismissedAt } =
    await getBackupState(sql);
  const cutoff = toLocalInstant(addDays(today, 1 - PROMPT_INTERVAL_DAYS)).toISOString();
  if (revision === exportedRevision) return false;
  if (promptDismissedAt !== null && promptDismissedAt >= cutoff) return false;
  return lastExportedAt === null ? hasRecordBefore(sql, cutoff) : lastExportedAt < cutoff;
}

export function dismissExportPrompt({ database, clock }: ServiceContext): Promise<void> {
  const promptDismissedAt = clock.getNow().toISOString();
  return database.write(['backup'], (sql) => updateBackupState(sql, { promptDismissedAt }));
}
