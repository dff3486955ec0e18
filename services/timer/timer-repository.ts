import type { TimerSession } from '@/lib/timer/timer-session';
import { type Row, upsertRow } from '@/services/database/rows';
import type { SqlConnection, SqlValue } from '@/services/database/sql-connection';

async function selectSessions(sql: SqlConnection, clause: string, parameters?: SqlValue[]) {
  const rows = await sql.getRows<Row<TimerSession>>(
    `SELECT * FROM timerSessions ${clause}`,
    parameters
  );
  return rows.map((row): TimerSession => ({ ...row, needsReview: row.needsReview === 1 }));
}

/** The one session that is running, paused, or stopped and not yet added to its day. */
export async function getOpenSession(sql: SqlConnection): Promise<TimerSession | null> {
  const [session] = await selectSessions(sql, 'WHERE committedAt IS NULL');
  return session ?? null;
}

export async function getSession(sql: SqlConnection, id: string): Promise<TimerSession | null> {
  const [session] = await selectSessions(sql, 'WHERE id = ?', [id]);
  return session ?? null;
}

export function listSessionsToReview(sql: SqlConnection): Promise<TimerSession[]> {
  return selectSessions(sql, 'WHERE needsReview = 1 ORDER BY startedAt');
}

export function storeSession(sql: SqlConnection, session: TimerSession): Promise<void> {
  return upsertRow(sql, 'timerSessions', ['id'], session);
}

export async function deleteSession(sql: SqlConnection, id: string): Promise<void> {
  await sql.runStatement('DELETE FROM timerSessions WHERE id = ?', [id]);
}

/** Returns false if `commandId` has been recorded before. */
export async function recordCommand(sql: SqlConnection, commandId: string): Promise<boolean> {
  const { changedRowCount } = await sql.runStatement(
    'INSERT OR IGNORE INTO appliedTimerCommands (id) VALUES (?)',
    [commandId]
  );
  return changedRowCount === 1;
}
