import { act, fireEvent, screen } from '@testing-library/react-native';
import { ALL_CHAPTERS } from '@/lib/reading/books';
import { DATA_TOPICS } from '@/services/database/database';
import { insertChapterReads } from '@/services/reading/read-repository';
import {
  bringToForeground,
  findControl,
  flushUpdates,
  launchApp,
  queryControl,
  tapControl,
} from '@/test/support/app-driver';
import { createReaderDevice, launchBibleTab, openBibleTab } from '@/test/support/bible-driver';
import { readProgress, seedRound, toChapters } from '@/test/support/bible-seed';

function listCheckboxLabels(): string[] {
  return screen.getAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}

describe('today’s reading', () => {
  test('ticking a chapter updates the progress and keeps the list', async () => {
    await openBibleTab({ plan: {} });
    await tapControl('Genesis 1');
    expect(await findControl('Genesis 1')).toBeChecked();
    expect(listCheckboxLabels()).toEqual(['Genesis 1', 'Genesis 2', 'Genesis 3', 'Genesis 4']);
    expect(screen.getByText('1 of 1,189 chapters')).toBeOnTheScreen();
  });

  test('a tick shows before it is stored', async () => {
    const device = await openBibleTab({ plan: {} });
    device.database.read(() => new Promise(() => undefined));
    await tapControl('Genesis 1');
    expect(await findControl('Genesis 1')).toBeChecked();
  });

  test('a tick that cannot be stored is taken back with a message', async () => {
    const device = await openBibleTab({ plan: {} });
    device.connection.shouldFail = (statement) => statement.includes('INTO chapterReads');
    await tapControl('Genesis 1');
    expect(await findControl('Genesis 1')).not.toBeChecked();
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  test('the next day brings the next chapters', async () => {
    const device = await openBibleTab({ plan: {}, reads: toChapters('GEN', 1, 2, 3, 4) });
    device.clock.setTime('2027-01-15T07:00');
    await bringToForeground(device);
    expect(screen.getByText('Genesis 5–8')).toBeOnTheScreen();
    expect(screen.getByText('Day 2 of 365')).toBeOnTheScreen();
  });

  test('free mode suggests the next chapter and has no assignment', async () => {
    await openBibleTab({ plan: { type: 'free' }, reads: toChapters('JHN', 3) });
    expect(await findControl('Continue with John 4')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  describe('of an overdue plan', () => {
    async function openOverduePlan() {
      const device = await createReaderDevice({ plan: {}, reads: ALL_CHAPTERS.slice(0, 929) });
      device.clock.setTime('2028-02-01T10:00');
      await launchBibleTab(device);
    }

    test('is shown as ranges', async () => {
      await openOverduePlan();
      expect(await findControl('Matthew 1–28: 0 of 28 chapters read')).toBeOnTheScreen();
      expect(screen.getByText('260 chapters')).toBeOnTheScreen();
    });

    test('is four chapters again once the plan is extended', async () => {
      await openOverduePlan();
      await tapControl('Extend plan');
      expect(screen.getByText('Matthew 1–4')).toBeOnTheScreen();
    });
  });
});

describe('a book', () => {
  test('Undo takes a tick back', async () => {
    await openBibleTab();
    await tapControl(/^Ruth:/);
    await tapControl('Ruth 2');
    await tapControl('Undo');
    expect(await findControl('Ruth 2')).not.toBeChecked();
  });

  test('Undo after an untick restores the time of reading', async () => {
    const device = await openBibleTab({ reads: toChapters('RUT', 2) });
    device.clock.advanceMinutes(60);
    await tapControl(/^Ruth:/);
    await tapControl('Ruth 2');
    await tapControl('Undo');
    expect((await readProgress(device)).reads).toEqual([
      { bookCode: 'RUT', chapter: 2, readAt: '2027-01-14T08:15:00.000Z' },
    ]);
  });

  test('is marked as a whole, which its tile then shows', async () => {
    await openBibleTab();
    await tapControl(/^Ruth:/);
    await tapControl('Mark the whole book');
    await tapControl('Mark all as read');
    await tapControl('Back');
    expect(await findControl('Ruth: 4 of 4 chapters read')).toBeOnTheScreen();
  });

  test('Undo after marking it as a whole keeps the earlier marks', async () => {
    await openBibleTab({ reads: toChapters('RUT', 1) });
    await tapControl(/^Ruth:/);
    await tapControl('Mark the whole book');
    await tapControl('Mark all as read');
    await tapControl('Undo');
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Ruth 1');
  });

  test('opens a chapter on jw.org in the user’s language', async () => {
    const device = await openBibleTab({ settings: { locale: 'de' } });
    await tapControl(/^Ruth:/);
    await tapControl('Öffnen');
    await tapControl('Ruth 2');
    await tapControl(/^Auf jw\.org lesen/);
    expect(device.links.openUrl).toHaveBeenCalledWith(
      'https://www.jw.org/finder?srcid=jwlshare&wtlocale=X&prefer=lang&bible=08002000'
    );
  });

  test('a toggle renders only its own tile among the 150 of Psalms', async () => {
    await openBibleTab({ plan: {}, reads: toChapters('PSA', 1, 2, 3) });
    await tapControl(/^Psalms:/);
    const tiles = screen.getAllByRole('checkbox');
    // A host element gets a new props object whenever its component renders it anew.
    const initialProps = tiles.map((tile) => tile.props);
    await fireEvent.press(screen.getByLabelText('Psalm 119'));
    await flushUpdates();

    const renderedTiles = tiles.filter((tile, index) => tile.props !== initialProps[index]);
    expect(tiles).toHaveLength(150);
    expect(renderedTiles.map((tile) => tile.props.accessibilityLabel)).toEqual(['Psalm 119']);
  });
});

describe('the end of a cycle', () => {
  async function markLastChapter() {
    const device = await createReaderDevice({ plan: {}, reads: ALL_CHAPTERS.slice(0, -1) });
    await seedRound(device, 'GEN', 1, 3);
    device.clock.setTime('2028-01-13T10:00');
    await launchBibleTab(device);
    await tapControl('Revelation 22');
  }

  test('a new cycle clears the marks, restarts the plan and keeps the points', async () => {
    await markLastChapter();
    await tapControl('Start cycle 2');
    expect(screen.getByText('0 of 1,189 chapters')).toBeOnTheScreen();
    expect(screen.getByText('Genesis 1–4')).toBeOnTheScreen();
    await tapControl('Achievements');
    expect(screen.getByLabelText('Reading cycle: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Points: 30')).toBeOnTheScreen();
    expect(await findControl('Earned: Whole Bible, 13 Jan 2028')).toBeOnTheScreen();
  });

  test('a declined offer stays available', async () => {
    await markLastChapter();
    await tapControl('Not now');
    await tapControl('Start a new cycle');
    expect(await findControl('Start cycle 2')).toBeOnTheScreen();
  });

  test('a cycle that an import completes is offered a successor', async () => {
    const { database } = await openBibleTab({ plan: {} });
    expect(queryControl('Start a new cycle')).toBeNull();
    const reads = ALL_CHAPTERS.map((chapter) => ({
      ...chapter,
      readAt: '2026-05-01T08:00:00.000Z',
    }));
    await act(() => database.write(DATA_TOPICS, (sql) => insertChapterReads(sql, 1, reads)));
    expect(await findControl('Start a new cycle')).toBeOnTheScreen();
  });
});

test('offers Retry when the reading progress cannot be read', async () => {
  const device = await createReaderDevice();
  await launchApp(device);
  device.connection.shouldFail = (statement) => statement.includes('FROM chapterReads');
  await tapControl('Bible');
  expect(queryControl('Retry')).toBeOnTheScreen();
});
