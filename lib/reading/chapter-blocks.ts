import type { ChapterBlock, ParagraphBlock, VerseSpan } from './chapter-text';
import type { ChapterToken } from './chapter-tokens';

/**
 * The provider marks almost no paragraphs. Past this many characters, a paragraph ends with the
 * next verse that ends a sentence, which keeps prose readable and lets the Reader scroll to a verse.
 */
const TARGET_PARAGRAPH_LENGTH = 500;
const SENTENCE_END = /[.!?][”’)\]]*( –)?$/;

function canAppendSpan({ spans }: ParagraphBlock, span: VerseSpan): boolean {
  if (!span.isVerseStart) return true;
  const paragraphText = spans.map(({ text }) => text).join(' ');
  return paragraphText.length < TARGET_PARAGRAPH_LENGTH || !SENTENCE_END.test(paragraphText);
}

function appendSpan({ spans }: ParagraphBlock, span: VerseSpan): void {
  const lastSpan = spans[spans.length - 1];
  if (lastSpan?.verse === span.verse) lastSpan.text += ` ${span.text}`;
  else spans.push(span);
}

export function buildChapterBlocks(tokens: readonly ChapterToken[]): ChapterBlock[] {
  const blocks: ChapterBlock[] = [];
  let previousVerse: number | null = null;
  let isAfterBreak = false;

  for (const token of tokens) {
    if (token.type === 'break') {
      isAfterBreak = true;
      continue;
    }
    const text = token.text.replace(/ +/g, ' ').trim();
    if (text === '') continue;

    const openBlock = isAfterBreak ? undefined : blocks[blocks.length - 1];
    isAfterBreak = false;
    if (token.type !== 'text') {
      blocks.push({ type: token.type, text });
      continue;
    }

    const span = { verse: token.verse, text, isVerseStart: token.verse !== previousVerse };
    previousVerse = token.verse;
    if (token.indent !== null) {
      const isStanzaStart = openBlock?.type !== 'poetryLine';
      blocks.push({ type: 'poetryLine', ...span, indent: token.indent, isStanzaStart });
    } else if (openBlock?.type === 'paragraph' && canAppendSpan(openBlock, span)) {
      appendSpan(openBlock, span);
    } else {
      blocks.push({ type: 'paragraph', spans: [span] });
    }
  }
  return blocks;
}
