import type { SqlConnection } from '@/services/database/sql-connection';
import type { ServiceContext } from '@/services/service-context';

export interface PassageMark {
  year: number;
  passageId: string;
  isRead: boolean;
}

export async function listReadPassageIds(sql: SqlConnection, year: number): Promise<string[]> {
  const rows = await sql.getRows<{ passageId: string }>(
    'SELECT passageId FROM memorialReads WHERE year = ?',
    [year]
  );
  return rows.map((row) => row.passageId);
}

export function markPassage({ database, clock }: ServiceContext, mark: PassageMark): Promise<void> {
  const { year, passageId, isRead } = mark;
  return database.write(['memorial'], async (sql) => {
    if (isRead) {
      await sql.runStatement(
        'INSERT OR IGNORE INTO memorialReads (year, passageId, readAt) VALUES (?, ?, ?)',
        [year, passageId, clock.getNow().toISOString()]
      );
    } else {
      await sql.runStatement('DELETE FROM memorialReads WHERE year = ? AND passageId = ?', [
        year,
        passageId,
      ]);
    }
  });
}
