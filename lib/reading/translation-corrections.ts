import type { Locale } from '@/lib/settings/locale';
import { type ChapterReference, isSameChapter } from './books';
import type { ChapterToken, TextToken } from './chapter-tokens';
import frenchWordPairs from './french-word-pairs.json';

const ACROSTIC_PSALM: ChapterReference = { bookCode: 'PSA', chapter: 119 };
/** "ב BETH.", which trails the last verse of the preceding stanza. */
const STANZA_LABEL = /^([\u05d0-\u05ea]) ([A-Z])([A-Z]+)\.$/;
/** The response has no verse for the first label to trail, and omits it. */
const FIRST_STANZA_HEADING: ChapterToken = { type: 'heading', text: 'Aleph \u05d0' };

/** "(022:44)": the verse's number in the Hebrew text. */
const ALTERNATE_VERSE_NUMBER = /\(\d+:\d+\)/g;
/** The German text marks no poetry, so these books get one line for each verse. */
const POETRY_BOOK_CODES = ['PSA', 'PRO', 'SNG', 'LAM'];

/** "V. 5-16: cf. Ge 10:1-20." It ends at the last digit, since the verses spell numbers out. */
const CROSS_REFERENCE = /V\. \d+-\d+: cf\. .*\d\.\)?/;
/** Jesus' words lack some spaces: "dumalin" for "du malin". No joined form occurs elsewhere. */
const WORD_PAIRS_BY_JOINED_FORM = new Map(
  frenchWordPairs.map((wordPair) => [wordPair.replace(' ', ''), wordPair])
);

function correctEnglishToken(token: TextToken): ChapterToken[] {
  const [, hebrewLetter, initial, remainder] = STANZA_LABEL.exec(token.text) ?? [];
  if (hebrewLetter && initial && remainder) {
    // A leading Hebrew letter would give the heading a right-to-left direction.
    return [{ type: 'heading', text: `${initial}${remainder.toLowerCase()} ${hebrewLetter}` }];
  }
  return [{ ...token, text: token.text.replace(/\[Selah$/, '[Selah]') }];
}

function correctGermanToken(token: TextToken, { bookCode }: ChapterReference): ChapterToken[] {
  const text = token.text
    .replace(ALTERNATE_VERSE_NUMBER, '')
    .replace(/\.\.\.(?=[A-Za-zÄÖÜäöü])/g, '... ')
    .replace(/(^| )-(?= |$)/g, '$1–');
  return [{ ...token, text, indent: POETRY_BOOK_CODES.includes(bookCode) ? 0 : token.indent }];
}

/**
 * A section that starts within a verse arrives inline: the verse's first sentence, the heading
 * (without a final period), the section's cross reference, then the rest of the verse.
 */
function extractFrenchHeading(token: TextToken): ChapterToken[] {
  const [prefix = '', suffix] = token.text.split(CROSS_REFERENCE).map((part) => part.trim());
  if (suffix === undefined) return [token];

  const sentenceLength = prefix.indexOf('.') + 1;
  return [
    { ...token, text: prefix.slice(0, sentenceLength) },
    { type: 'heading', text: prefix.slice(sentenceLength) },
    { ...token, text: suffix },
  ];
}

function correctFrenchToken(token: TextToken): ChapterToken[] {
  const text = token.text
    .replace(/([,.;:!?])(?=[A-Za-zÀ-ÿŒœ])/g, '$1 ')
    .replace(/([a-zà-ÿ])(?=[A-ZÀ-Ý])/g, '$1 ')
    .replace(/[A-Za-zÀ-ÿŒœ]+/g, (word) => WORD_PAIRS_BY_JOINED_FORM.get(word) ?? word);
  return extractFrenchHeading({ ...token, text });
}

type TokenCorrection = (token: TextToken, reference: ChapterReference) => ChapterToken[];

const CORRECTIONS: Record<Locale, TokenCorrection> = {
  en: correctEnglishToken,
  de: correctGermanToken,
  fr: correctFrenchToken,
};

/** Repairs the conversion defects in the provider's copy of the translation for `locale`. */
export function correctTokens(
  tokens: readonly ChapterToken[],
  locale: Locale,
  reference: ChapterReference
): ChapterToken[] {
  const correctedTokens = tokens.flatMap((token) =>
    token.type === 'text' ? CORRECTIONS[locale](token, reference) : [token]
  );
  const lacksFirstStanzaHeading =
    locale === 'en' && isSameChapter(reference, ACROSTIC_PSALM) && tokens[0]?.type === 'text';
  return lacksFirstStanzaHeading ? [FIRST_STANZA_HEADING, ...correctedTokens] : correctedTokens;
}
