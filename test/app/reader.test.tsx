import { act, screen } from '@testing-library/react-native';
import type { ChapterBlock } from '@/lib/reading/chapter-text';
import { TRANSLATIONS } from '@/lib/reading/translations';
import type { FakeDevice } from '@/test/fakes/device';
import { findControl, flushUpdates, tapControl } from '@/test/support/app-driver';
import { launchBibleTab, openBibleTab } from '@/test/support/bible-driver';

const GENESIS_1_TEXT = /\[en GEN 1:1\]/;

async function readGenesis1() {
  await tapControl('Open Genesis 1');
  await tapControl(/^Read in the app/);
}

async function openReader(prepareDevice?: (device: FakeDevice) => void) {
  const device = await openBibleTab({ plan: {} });
  prepareDevice?.(device);
  await readGenesis1();
  return device;
}

function enableAirplaneMode(device: FakeDevice) {
  device.network.isConnected = false;
}

test('acceptance 11: an uncached chapter in airplane mode shows the message and Retry', async () => {
  await openReader(enableAirplaneMode);
  expect(screen.getByText('Text unavailable offline')).toBeOnTheScreen();
  expect(await findControl('Retry')).toBeOnTheScreen();
});

test('a long poem is shown down to its last line', async () => {
  const blocks = Array.from(
    { length: 176 },
    (_, index): ChapterBlock => ({
      type: 'poetryLine',
      verse: index + 1,
      text: `Line ${index + 1}`,
      indent: 0,
      isVerseStart: true,
      isStanzaStart: false,
    })
  );
  await openReader(({ chapterSource }) => {
    chapterSource.fetchChapter = async (locale, reference) => ({
      ...reference,
      translationId: TRANSLATIONS[locale].id,
      blocks,
    });
  });
  expect(screen.getByText(/Line 176$/)).toBeOnTheScreen();
});

test('Retry shows the text once the device is online', async () => {
  const device = await openReader(enableAirplaneMode);
  device.network.isConnected = true;
  await tapControl('Retry');
  expect(screen.getByText(GENESIS_1_TEXT)).toBeOnTheScreen();
});

test.each(['slow', 'unreachable', 'refusing', 'malformed'] as const)(
  'a source that is %s ends in the offline message',
  async (mode) => {
    await openReader(({ chapterSource }) => {
      chapterSource.mode = mode;
    });
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    await flushUpdates();
    expect(screen.getByText('Text unavailable offline')).toBeOnTheScreen();
  }
);

test('a chapter that was opened before is readable offline after a restart', async () => {
  const device = await openReader();
  enableAirplaneMode(device);
  await launchBibleTab(device);
  await readGenesis1();
  expect(screen.getByText(GENESIS_1_TEXT)).toBeOnTheScreen();
});

test('Mark read ticks the chapter in today’s list', async () => {
  await openReader();
  await tapControl('Mark read');
  await tapControl('Back');
  expect(await findControl('Genesis 1')).toBeChecked();
});

test('Next chapter shows the following chapter', async () => {
  await openReader();
  await tapControl('Next chapter');
  expect(screen.getByText(/\[en GEN 2:1\]/)).toBeOnTheScreen();
});

test('Genesis 1 has no previous chapter', async () => {
  await openReader();
  expect(await findControl('Previous chapter')).toBeDisabled();
});

test('a larger text size outlasts a restart', async () => {
  const device = await openReader();
  await tapControl('Reading options');
  await tapControl('Increase: Text size');
  await launchBibleTab(device);
  await readGenesis1();
  expect(screen.getByText(GENESIS_1_TEXT)).toHaveStyle({ fontSize: 19 });
});
