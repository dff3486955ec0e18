import type { IsoDate } from '@/lib/dates/calendar';
import type { QuizAttempt } from '@/lib/quiz/attempt';
import type { BookCode, ChapterReference } from '@/lib/reading/books';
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

/** A book without a quizzed chapter in `cycle` has no key. */
export async function countQuizzedChaptersByBook(
  sql: SqlConnection,
  cycle: number
): Promise<Record<BookCode, number>> {
  const rows = await sql.getRows<{ bookCode: BookCode; chapterCount: number }>(
    `SELECT bookCode, count(*) AS chapterCount FROM quizAttempts
     WHERE cycle = ? AND isReplay = 0 GROUP BY bookCode`,
    [cycle]
  );
  return Object.fromEntries(rows.map((row) => [row.bookCode, row.chapterCount]));
}

/** Of all cycles. */
export async function getAttemptTotals(sql: SqlConnection) {
  // In a subquery of its own, count(*) reads the page headers and not the rows.
  const [row] = await sql.getRows<{ attemptCount: number; totalPoints: number }>(
    `SELECT (SELECT count(*) FROM quizAttempts) AS attemptCount,
            (SELECT coalesce(sum(pointsAwarded), 0) FROM quizAttempts) AS totalPoints`
  );
  return row ?? { attemptCount: 0, totalPoints: 0 };
}

/**
 * The consecutive days with a finished round, replays included. A streak that ends yesterday
 * still counts, since it can be continued until midnight.
 */
export async function countStreakDays(sql: SqlConnection, today: IsoDate): Promise<number> {
  // Walks back to the first day without an attempt, 50 days at a time where all 50 have one.
  const [row] = await sql.getRows<{ dayCount: number }>(
    `WITH RECURSIVE walk (day) AS (
       SELECT iif(EXISTS (SELECT 1 FROM quizAttempts WHERE takenDate = ?), ?, date(?, '-1 day'))
       UNION ALL
       SELECT date(day, iif(
         (SELECT count(DISTINCT takenDate) FROM quizAttempts
          WHERE takenDate BETWEEN date(day, '-49 days') AND day) = 50, '-50 days', '-1 day'))
       FROM walk WHERE EXISTS (SELECT 1 FROM quizAttempts WHERE takenDate = day)
     )
     SELECT julianday(max(day)) - julianday(min(day)) AS dayCount FROM walk`,
    [today, today, today]
  );
  return row?.dayCount ?? 0;
}
