import frenchVerseOffsets from '@/assets/data/french-verse-offsets.json';
import type { Locale } from '@/lib/settings/locale';
import type { VerseReference } from './passage';

/** English verses `first` to `last` are `offset` higher in French, in `chapter` when it differs. */
interface VerseOffset {
  first: number;
  last: number;
  offset: number;
  chapter?: number;
}

/** Keyed by the English chapter: `PSA 3`. */
const FRENCH_OFFSETS: Record<string, VerseOffset[]> = frenchVerseOffsets;

/**
 * Converts `reference` from English numbering to that of the translation for `locale`. Only French
 * differs: it numbers Psalm titles and divides some chapters elsewhere, so the chapter can change.
 */
export function localizeVerse(reference: VerseReference, locale: Locale): VerseReference {
  if (locale !== 'fr') return reference;
  const { bookCode, chapter, verse } = reference;
  const range = FRENCH_OFFSETS[`${bookCode} ${chapter}`]?.find(
    ({ first, last }) => first <= verse && verse <= last
  );
  if (!range) return reference;
  return { bookCode, chapter: range.chapter ?? chapter, verse: verse + range.offset };
}
