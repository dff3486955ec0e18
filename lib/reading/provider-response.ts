import { z } from 'zod';
import type { ChapterToken } from './chapter-tokens';

/** The placeholder for a verse that the translation omits, so that the numbering has no gap. */
const OMITTED_VERSE_TEXT = '—';

const inlineItemSchema = z.union([
  z.string().transform((text) => ({ text })),
  z.object({
    text: z.string().optional(),
    poem: z.int().positive().optional(),
    descriptive: z.boolean().optional(),
    heading: z.string().optional(),
    lineBreak: z.boolean().optional(),
  }),
]);

const knownItemSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('verse'),
    number: z.int().positive(),
    content: z.array(inlineItemSchema),
  }),
  z.object({ type: z.literal('heading'), content: z.array(inlineItemSchema) }),
  z.object({ type: z.literal('hebrew_subtitle'), content: z.array(inlineItemSchema) }),
  z.object({ type: z.literal('line_break') }),
]);

const KNOWN_TYPES: string[] = knownItemSchema.options.map((option) => option.shape.type.value);

/** The provider may add item types. A malformed item of a known type still fails. */
const unknownItemSchema = z
  .object({ type: z.string().refine((type) => !KNOWN_TYPES.includes(type)) })
  .transform(() => ({ type: 'unknown' as const }));

const contentItemSchema = z.union([knownItemSchema, unknownItemSchema]);

/** The fields that the app uses of a chapter response of the Free Use Bible API. */
export const providerResponseSchema = z.object({
  translation: z.object({ id: z.string() }),
  book: z.object({ id: z.string() }),
  chapter: z.object({
    number: z.int(),
    content: z
      .array(contentItemSchema)
      .refine((items) => items.some((item) => item.type === 'verse'), 'content has no verse'),
  }),
});

type InlineItem = z.infer<(typeof inlineItemSchema.options)[1]>;
type ContentItem = z.infer<typeof contentItemSchema>;

function joinText(items: readonly InlineItem[]): string {
  return items.flatMap((item) => item.text ?? []).join(' ');
}

function tokenizeVerse(verse: number, items: readonly InlineItem[]): ChapterToken[] {
  const tokens = items.flatMap((item, index): ChapterToken[] => {
    if (item.heading) return [{ type: 'heading', text: item.heading }];
    // A poetry line is a block of its own, so the break before it adds nothing.
    if (item.lineBreak) return items[index + 1]?.poem ? [] : [{ type: 'break' }];
    if (!item.text) return [];
    if (item.descriptive) return [{ type: 'title', text: item.text }];
    return [{ type: 'text', verse, text: item.text, indent: item.poem ? item.poem - 1 : null }];
  });
  if (tokens.some((token) => token.type === 'text')) return tokens;
  return [...tokens, { type: 'text', verse, text: OMITTED_VERSE_TEXT, indent: null }];
}

export function tokenizeContentItem(item: ContentItem): ChapterToken[] {
  switch (item.type) {
    case 'verse':
      return tokenizeVerse(item.number, item.content);
    case 'heading':
      return [{ type: 'heading', text: joinText(item.content) }];
    case 'hebrew_subtitle':
      return [{ type: 'title', text: joinText(item.content) }];
    case 'line_break':
      return [{ type: 'break' }];
    case 'unknown':
      return [];
  }
}
