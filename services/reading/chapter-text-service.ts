import type { ChapterReference } from '@/lib/reading/books';
import type { ChapterBlock } from '@/lib/reading/chapter-text';
import { TRANSLATIONS } from '@/lib/reading/translations';
import type { Locale } from '@/lib/settings/locale';
import type { AppContext } from '@/services/app-services';
import { upsertRow } from '@/services/database/rows';

/** Reads the cache first. Rejects when the chapter is not cached and cannot be fetched. */
export async function loadChapterBlocks(
  { database, network, chapterSource }: Pick<AppContext, 'database' | 'network' | 'chapterSource'>,
  locale: Locale,
  { bookCode, chapter }: ChapterReference
): Promise<ChapterBlock[]> {
  const translationId = TRANSLATIONS[locale].id;
  const [cachedRow] = await database.read((sql) =>
    sql.getRows<{ content: string }>(
      'SELECT content FROM cachedChapters WHERE translationId = ? AND bookCode = ? AND chapter = ?',
      [translationId, bookCode, chapter]
    )
  );
  if (cachedRow) return JSON.parse(cachedRow.content);
  if (await network.isOffline()) {
    throw new Error(
      `${translationId}/${bookCode}/${chapter} is not cached and the device is offline`
    );
  }

  const { blocks } = await chapterSource.fetchChapter(locale, { bookCode, chapter });
  const row = { translationId, bookCode, chapter, content: JSON.stringify(blocks) };
  // The cache is no user data, so it has no topic. If it cannot be written, the text still shows.
  await database
    .write([], (sql) =>
      upsertRow(sql, 'cachedChapters', ['translationId', 'bookCode', 'chapter'], row)
    )
    .catch(() => undefined);
  return blocks;
}
