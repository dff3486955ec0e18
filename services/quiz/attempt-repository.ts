import type { IsoDate } from '@/lib/dates/calendar';
import type { QuizAttempt } from '@/lib/quiz/attempt';
import type { ChapterReference } from '@/lib/reading/books';
import type { Row } from '@/services/database/rows';
import type { SqlConnection } from '@/services/database/sql-connection';

export async function getAttempt(sql: SqlConnection, id: string): Promise<QuizAttempt | null> {
  const [row] = await sql.getRows<Row<QuizAttempt>>('SELECT * FROM quizAttempts WHERE id = ?', [
    id,
  ]);
  return row ? { ...row, isReplay: row.isReplay === 1 } : null;
}

export async function hasScoringAttempt(
  sql: SqlConnection,
  cycle: number,
  { bookCode, chapter }: ChapterReference
): Promise<boolean> {
  const rows = await sql.getRows(
    'SELECT 1 FROM quizAttempts WHERE cycle = ? AND bookCode = ? AND chapter = ? AND isReplay = 0',
    [cycle, bookCode, chapter]
  );
  return rows.length > 0;
}

export function listQuizzedChapters(sql: SqlConnection, cycle: number) {
  return sql.getRows<ChapterReference>(
    'SELECT bookCode, chapter FROM quizAttempts WHERE cycle = ? AND isReplay = 0',
    [cycle]
  );
}

/** Of all cycles. */
export async function getAttemptTotals(sql: SqlConnection) {
  const [row] = await sql.getRows<{ attemptCount: number; totalPoints: number }>(
    'SELECT count(*) AS attemptCount, coalesce(sum(pointsAwarded), 0) AS totalPoints FROM quizAttempts'
  );
  return row ?? { attemptCount: 0, totalPoints: 0 };
}

/** The number of days from `firstDate` to `lastDate`, inclusive, that have an attempt. */
export async function countAttemptDays(sql: SqlConnection, firstDate: IsoDate, lastDate: IsoDate) {
  const [row] = await sql.getRows<{ dayCount: number }>(
    'SELECT count(DISTINCT takenDate) AS dayCount FROM quizAttempts WHERE takenDate BETWEEN ? AND ?',
    [firstDate, lastDate]
  );
  return row?.dayCount ?? 0;
}
