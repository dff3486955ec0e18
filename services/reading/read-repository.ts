import type { ChapterRead } from '@/lib/reading/assignment';
import type { ChapterReference } from '@/lib/reading/books';
import { getRowsInBulk } from '@/services/database/rows';
import type { SqlConnection } from '@/services/database/sql-connection';

export function listChapterReads(sql: SqlConnection, cycle: number): Promise<ChapterRead[]> {
  return getRowsInBulk<ChapterRead>(
    sql,
    ['bookCode', 'chapter', 'readAt'],
    'SELECT * FROM chapterReads WHERE cycle = ?',
    [cycle]
  );
}

export async function countChapterReads(sql: SqlConnection, cycle: number): Promise<number> {
  const [row] = await sql.getRows<{ readCount: number }>(
    'SELECT count(*) AS readCount FROM chapterReads WHERE cycle = ?',
    [cycle]
  );
  return row?.readCount ?? 0;
}

/** Returns the marks that were added. A chapter that is already marked keeps its `readAt`. */
export function insertChapterReads(
  sql: SqlConnection,
  cycle: number,
  reads: readonly ChapterRead[]
): Promise<ChapterRead[]> {
  return sql.getRows(
    `INSERT OR IGNORE INTO chapterReads (cycle, bookCode, chapter, readAt)
     SELECT ?, value ->> 'bookCode', value ->> 'chapter', value ->> 'readAt' FROM json_each(?)
     RETURNING bookCode, chapter, readAt`,
    [cycle, JSON.stringify(reads)]
  );
}

/** Returns the marks that were removed. */
export function deleteChapterReads(
  sql: SqlConnection,
  cycle: number,
  chapters: readonly ChapterReference[]
): Promise<ChapterRead[]> {
  return sql.getRows(
    `DELETE FROM chapterReads WHERE cycle = ? AND (bookCode, chapter) IN
       (SELECT value ->> 'bookCode', value ->> 'chapter' FROM json_each(?))
     RETURNING bookCode, chapter, readAt`,
    [cycle, JSON.stringify(chapters)]
  );
}
