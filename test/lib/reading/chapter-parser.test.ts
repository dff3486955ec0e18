import { parseChapterResponse } from '@/lib/reading/chapter-parser';
import { createResponse, createVerse, JOHN_3, parseBlocks } from './response-fixtures';

test('consecutive prose verses share a paragraph', () => {
  expect(parseBlocks([createVerse(1, 'First.'), createVerse(2, 'Second.')])).toEqual([
    {
      type: 'paragraph',
      spans: [
        { verse: 1, text: 'First.', isVerseStart: true },
        { verse: 2, text: 'Second.', isVerseStart: true },
      ],
    },
  ]);
});

test('the fragments of a verse join with a space', () => {
  const verse = createVerse(1, 'He said:', { noteId: 0 }, { text: 'Come.', wordsOfJesus: true });
  expect(parseBlocks([verse])).toMatchObject([{ spans: [{ text: 'He said: Come.' }] }]);
});

test('a line break starts a new paragraph', () => {
  const content = [createVerse(1, 'First.'), { type: 'line_break' }, createVerse(2, 'Second.')];
  expect(parseBlocks(content)).toHaveLength(2);
});

test('a long paragraph ends with the next verse that ends a sentence', () => {
  const longClause = `${'word '.repeat(100)}and,`;
  const content = [createVerse(1, longClause), createVerse(2, 'end.'), createVerse(3, 'Next.')];
  expect(parseBlocks(content)).toMatchObject([
    { spans: [{ verse: 1 }, { verse: 2 }] },
    { spans: [{ verse: 3 }] },
  ]);
});

test('poetry lines keep their indent and number only the first line of a verse', () => {
  const lines = [{ text: 'Outer,', poem: 1 }, { lineBreak: true }, { text: 'Inner.', poem: 2 }];
  expect(parseBlocks([createVerse(1, ...lines)])).toMatchObject([
    { type: 'poetryLine', text: 'Outer,', indent: 0, isVerseStart: true },
    { type: 'poetryLine', text: 'Inner.', indent: 1, isVerseStart: false },
  ]);
});

test('only a break between verses starts a new stanza', () => {
  const line = { text: 'A line.', poem: 1 };
  const content = [
    createVerse(1, line),
    createVerse(2, { lineBreak: true }, line),
    { type: 'line_break' },
    createVerse(3, line),
  ];
  expect(parseBlocks(content)).toMatchObject([
    { isStanzaStart: true },
    { isStanzaStart: false },
    { isStanzaStart: true },
  ]);
});

test.each([
  ['heading', 'heading'],
  ['hebrew_subtitle', 'title'],
])('a %s item becomes a %s block', (itemType, expected) => {
  const content = [{ type: itemType, content: ['A song'] }, createVerse(1, 'First.')];
  expect(parseBlocks(content)[0]).toEqual({ type: expected, text: 'A song' });
});

test('descriptive text in a verse becomes a title block', () => {
  const verse = createVerse(1, 'First.', { text: 'For strings.', descriptive: true });
  expect(parseBlocks([verse])[1]).toEqual({ type: 'title', text: 'For strings.' });
});

test('a verse with only a footnote shows a dash', () => {
  expect(parseBlocks([createVerse(1, { noteId: 0 })])).toMatchObject([{ spans: [{ text: '—' }] }]);
});

test('an item of an unknown type is ignored', () => {
  expect(parseBlocks([{ type: 'figure', content: 7 }, createVerse(1, 'First.')])).toHaveLength(1);
});

test('a malformed verse fails the chapter', () => {
  const content = [createVerse(1, 'First.'), { type: 'verse', number: 'two', content: [] }];
  expect(() => parseBlocks(content)).toThrow();
});

test('a chapter without verses fails', () => {
  expect(() => parseBlocks([])).toThrow('content has no verse');
});

test('a response in another translation fails', () => {
  const response = createResponse([createVerse(1, 'Erster.')], 'de');
  expect(() => parseChapterResponse(response, 'en', JOHN_3)).toThrow(
    'Expected chapter eng_asv/JHN/3, received deu_elo/JHN/3'
  );
});
