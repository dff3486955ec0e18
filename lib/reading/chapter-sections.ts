import type { ChapterBlock, VerseSpan } from './chapter-text';

/** Consecutive blocks that lie wholly inside or wholly outside a passage. */
interface ChapterSection {
  isInPassage: boolean;
  blocks: ChapterBlock[];
}

/** Splits `blocks` where `isVerseIncluded` changes, within a paragraph if need be. */
export function splitChapterSections(
  blocks: readonly ChapterBlock[],
  isVerseIncluded: (verse: number) => boolean
): ChapterSection[] {
  let openSection: ChapterSection = { isInPassage: false, blocks: [] };
  const sections = [openSection];

  function appendBlock(block: ChapterBlock, isInPassage: boolean) {
    if (isInPassage !== openSection.isInPassage) {
      openSection = { isInPassage, blocks: [] };
      sections.push(openSection);
    }
    openSection.blocks.push(block);
  }

  function appendParagraph(paragraphSpans: readonly VerseSpan[]) {
    let spans: VerseSpan[] = [];
    for (const span of paragraphSpans) {
      const isInPassage = isVerseIncluded(span.verse);
      if (spans.length === 0 || isInPassage !== openSection.isInPassage) {
        spans = [];
        appendBlock({ type: 'paragraph', spans }, isInPassage);
      }
      spans.push(span);
    }
  }

  for (const block of blocks) {
    if (block.type === 'paragraph') appendParagraph(block.spans);
    else if (block.type === 'poetryLine') appendBlock(block, isVerseIncluded(block.verse));
    else appendBlock(block, openSection.isInPassage);
  }
  return sections.filter((section) => section.blocks.length > 0);
}
