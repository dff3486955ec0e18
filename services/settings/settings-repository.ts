import type { Settings } from '@/lib/settings/settings';
import { type Row, upsertRow } from '@/services/database/rows';
import type { SqlConnection } from '@/services/database/sql-connection';

export async function getSettings(sql: SqlConnection): Promise<Settings> {
  const [row] = await sql.getRows<Row<Settings> & { id: number }>('SELECT * FROM settings');
  if (!row) throw new Error('table settings has no row');
  const { id: _id, ...settings } = row;
  return {
    ...settings,
    reminderEnabled: row.reminderEnabled === 1,
    reportIncludesPlacements: row.reportIncludesPlacements === 1,
    reportIncludesPublisherHours: row.reportIncludesPublisherHours === 1,
    onboardingCompleted: row.onboardingCompleted === 1,
  };
}

export function updateSettings(sql: SqlConnection, changes: Partial<Settings>): Promise<void> {
  return upsertRow(sql, 'settings', ['id'], { id: 1, ...changes });
}
