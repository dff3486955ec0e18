import {
  getChapter,
  longPress,
  openBibleTab,
  openBook,
  openChapterSheet,
  openReader,
} from '@/e2e/support/bible';
import { matchPrefix, type Preview } from '@/e2e/support/preview';
import type { Scene } from '@/e2e/support/scene';
import { getBookName } from '@/lib/reading/books';

const sample = 'bible-reading';

function createTabScene(state: string, tabSample = `bible-${state}`): Scene {
  return { name: `bible-tab-${state}`, sample: tabSample, prepare: openBibleTab };
}

function createFaultScene(state: string, fault: Window['databaseFault']): Scene {
  return {
    name: `bible-tab-${state}`,
    sample,
    async prepare(preview) {
      await preview.setDatabaseFault(fault);
      await openBibleTab(preview);
    },
  };
}

/** Continues on the chapter grid of Exodus, in which chapters 1 to 4 are read. */
function createBookScene(state: string, act: (preview: Preview) => Promise<unknown>): Scene {
  return {
    name: `bible-book-${state}`,
    sample,
    async prepare(preview) {
      await openBook(preview, 'EXO');
      await act(preview);
    },
  };
}

function createReaderScene(state: string, chapterSource?: string): Scene {
  return {
    name: `bible-reader-${state}`,
    sample: 'empty',
    parameters: chapterSource ? { chapterSource } : {},
    prepare: (preview) => openReader(preview, 'GEN', 1),
  };
}

export const READING_SCENES: Scene[] = [
  createTabScene('no-plan', 'empty'),
  ...['reading', 'today-done', 'free', '30-days', 'overdue', 'all-read'].map((state) =>
    createTabScene(state)
  ),
  createFaultScene('loading', 'slow'),
  createFaultScene('error', 'read'),
  {
    name: 'bible-tab-greek',
    sample: 'bible-one-unread',
    async prepare(preview) {
      await openBibleTab(preview);
      await preview
        .getControl(matchPrefix(getBookName('TIT', preview.locale)))
        .scrollIntoViewIfNeeded();
    },
  },
  { name: 'bible-book', sample, prepare: (preview) => openBook(preview, 'EXO') },
  {
    name: 'bible-book-psalms',
    sample: 'bible-overdue',
    prepare: (preview) => openBook(preview, 'PSA'),
  },
  createBookScene('undo', (preview) => getChapter(preview, 'EXO', 5).click()),
  createBookScene('hint', (preview) => longPress(getChapter(preview, 'EXO', 5))),
  createBookScene('mark-all', ({ t, tapControl }) => tapControl(t('reading.book.markWholeBook'))),
  { name: 'bible-sheet-read', sample, prepare: (preview) => openChapterSheet(preview, 'EXO', 3) },
  { name: 'bible-sheet-unread', sample, prepare: (preview) => openChapterSheet(preview, 'EXO', 5) },
  createReaderScene('prose'),
  createReaderScene('loading', 'slow'),
  createReaderScene('offline', 'unreachable'),
  {
    name: 'bible-reader-poetry',
    sample: 'bible-overdue',
    prepare: (preview) => openReader(preview, 'PSA', 23),
  },
  {
    name: 'bible-reader-options',
    sample,
    async prepare(preview) {
      await openReader(preview, 'GEN', 1);
      await preview.tapControl(preview.t('reading.reader.options'));
    },
  },
  {
    name: 'bible-new-cycle',
    sample: 'bible-one-unread',
    async prepare(preview) {
      await openBibleTab(preview);
      await getChapter(preview, 'REV', 22).click();
      await preview.getControl(preview.t('reading.cycle.decline')).waitFor();
    },
  },
];
