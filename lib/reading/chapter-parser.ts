import type { Locale } from '@/lib/settings/locale';
import type { ChapterReference } from './books';
import { buildChapterBlocks } from './chapter-blocks';
import type { ChapterText } from './chapter-text';
import { providerResponseSchema, tokenizeContentItem } from './provider-response';
import { correctTokens } from './translation-corrections';
import { TRANSLATIONS } from './translations';

/** Throws when `body` fails the schema, or is not `reference` in the translation for `locale`. */
export function parseChapterResponse(
  body: unknown,
  locale: Locale,
  reference: ChapterReference
): ChapterText {
  const response = providerResponseSchema.parse(body);
  const translationId = TRANSLATIONS[locale].id;
  const { bookCode, chapter } = reference;

  const expectedPath = `${translationId}/${bookCode}/${chapter}`;
  const actualPath = `${response.translation.id}/${response.book.id}/${response.chapter.number}`;
  if (actualPath !== expectedPath) {
    throw new Error(`Expected chapter ${expectedPath}, received ${actualPath}`);
  }

  const tokens = response.chapter.content.flatMap(tokenizeContentItem);
  const blocks = buildChapterBlocks(correctTokens(tokens, locale, reference));
  return { translationId, bookCode, chapter, blocks };
}
