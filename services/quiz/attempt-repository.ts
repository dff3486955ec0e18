import type { IsoDate } from '@/lib/dates/calendar';
import type { QuizAttempt } from '@/lib/quiz/attempt';
import type { BookCode, ChapterReference } from '@/lib/reading/books';
import type { Row } from '@/services/database/rows';
import type { SqlConnection } from '@/services/database/sql-connection';

/** `takenDate` in days since 1970, written exactly as in the index `attemptsByDay`. */
const TAKEN_DAY = 'unixepoch(takenDate) / 86400';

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
  // Steps back to the first day without an attempt, 50 days at a time where all 50 have one.
  const [row] = await sql.getRows<{ dayCount: number }>(
    `WITH RECURSIVE steps (day) AS (
       SELECT iif(EXISTS (SELECT 1 FROM quizAttempts WHERE ${TAKEN_DAY} = today), today, today - 1)
       FROM (SELECT unixepoch(?) / 86400 AS today)
       UNION ALL
       SELECT day - iif(
         (SELECT count(DISTINCT ${TAKEN_DAY}) FROM quizAttempts
          WHERE ${TAKEN_DAY} BETWEEN day - 49 AND day) = 50, 50, 1)
       FROM steps WHERE EXISTS (SELECT 1 FROM quizAttempts WHERE ${TAKEN_DAY} = day)
     )
     SELECT max(day) - min(day) AS dayCount FROM steps`,
    [today]
  );
  return row?.dayCount ?? 0;
}
