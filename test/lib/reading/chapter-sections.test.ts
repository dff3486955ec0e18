import { splitChapterSections } from '@/lib/reading/chapter-sections';
import type { ChapterBlock } from '@/lib/reading/chapter-text';

function createParagraph(...verses: number[]): ChapterBlock {
  const spans = verses.map((verse) => ({ verse, text: `Verse ${verse}`, isVerseStart: true }));
  return { type: 'paragraph', spans };
}

test('a chapter without a passage is one section with its paragraphs unchanged', () => {
  const blocks = [createParagraph(1, 2), createParagraph(3)];
  expect(splitChapterSections(blocks, () => false)).toEqual([{ isInPassage: false, blocks }]);
});

test('a passage splits the paragraphs in which it starts and ends', () => {
  const blocks = [createParagraph(1, 2), createParagraph(3, 4)];
  expect(splitChapterSections(blocks, (verse) => verse === 2 || verse === 3)).toEqual([
    { isInPassage: false, blocks: [createParagraph(1)] },
    { isInPassage: true, blocks: [createParagraph(2), createParagraph(3)] },
    { isInPassage: false, blocks: [createParagraph(4)] },
  ]);
});

test('a heading does not interrupt a passage', () => {
  const blocks: ChapterBlock[] = [
    createParagraph(1),
    { type: 'heading', text: 'Beth' },
    createParagraph(2),
  ];
  expect(splitChapterSections(blocks, () => true)).toEqual([{ isInPassage: true, blocks }]);
});
