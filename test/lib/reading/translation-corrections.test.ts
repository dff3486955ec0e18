import { createVerse, parseBlocks } from './response-fixtures';

const PSALM_119 = { bookCode: 'PSA', chapter: 119 };

test.each([
  ['en', 'closes the bracket of Selah', 'Be still. [Selah', 'Be still. [Selah]'],
  ['de', 'drops an alternate verse number', '(02:1) Er kam (022:44) heim.', 'Er kam heim.'],
  ['de', 'adds a space after an ellipsis', '...Wenn aber', '... Wenn aber'],
  ['de', 'sets a detached hyphen as a dash', 'Beth-El - dort. -', 'Beth-El – dort. –'],
  ['fr', 'adds a space after punctuation', 'Viens,écoute.Il parle', 'Viens, écoute. Il parle'],
  ['fr', 'adds a space before a joined name', 'le livre deJonas', 'le livre de Jonas'],
  ['fr', 'separates known joined words', 'loin dumalin', 'loin du malin'],
  [
    'fr',
    'drops a cross reference',
    'Il part. V. 2-9: cf. (És 4:1-4.) Il dort.',
    'Il part. Il dort.',
  ],
] as const)('the %s correction %s', (locale, _behaviour, text, expected) => {
  expect(parseBlocks([createVerse(1, text)], locale)).toMatchObject([
    { spans: [{ text: expected }] },
  ]);
});

test('the English stanza labels of Psalm 119 precede their stanzas', () => {
  const line = { text: 'A line.', poem: 1 };
  const content = [createVerse(8, line, 'ב BETH.'), createVerse(9, line)];
  expect(parseBlocks(content, 'en', PSALM_119)).toMatchObject([
    { type: 'heading', text: 'Aleph א' },
    { verse: 8 },
    { type: 'heading', text: 'Beth ב' },
    { verse: 9 },
  ]);
});

test('a German Psalm has one line for each verse', () => {
  const content = [createVerse(1, 'Eins.'), createVerse(2, 'Zwei.')];
  expect(parseBlocks(content, 'de', PSALM_119)).toMatchObject([
    { type: 'poetryLine', text: 'Eins.' },
    { type: 'poetryLine', text: 'Zwei.' },
  ]);
});

test('a French heading within a verse becomes a heading block', () => {
  const verse = createVerse(1, 'Il part. Le retour V. 2-9: cf. Ge 1:1-2. 1 S 2:3. Il revient.');
  expect(parseBlocks([verse], 'fr')).toEqual([
    { type: 'paragraph', spans: [{ verse: 1, text: 'Il part.', isVerseStart: true }] },
    { type: 'heading', text: 'Le retour' },
    { type: 'paragraph', spans: [{ verse: 1, text: 'Il revient.', isVerseStart: false }] },
  ]);
});
