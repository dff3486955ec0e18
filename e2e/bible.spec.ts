import { expect, test } from '@playwright/test';
import {
  getChapter,
  longPress,
  openBibleTab,
  openBook,
  openBookOrder,
  openChapterSheet,
  playRound,
} from './support/bible';
import { openPreview } from './support/preview';
import { waitForTransitions } from './support/scene';

const sample = 'bible-reading';

test('the chapter sheet closes with its button and opens again', async ({ page }) => {
  const preview = await openPreview(page, { sample });
  await openChapterSheet(preview, 'EXO', 5);
  await preview.tapControl('Close');
  await expect(page.getByText('Read in the app')).toHaveCount(0);
  await getChapter(preview, 'EXO', 6).click();
  await expect(page.getByRole('dialog', { name: 'Exodus 6' })).toBeVisible();
});

test('the chapter sheet closes with a tap on its backdrop', async ({ page }) => {
  await openChapterSheet(await openPreview(page, { sample }), 'EXO', 5);
  await expect(page.getByText('Read in the app')).toBeInViewport();
  await waitForTransitions(page);
  await page.mouse.click(195, 100);
  await expect(page.getByText('Read in the app')).toHaveCount(0);
});

test('the chapter sheet closes when it opens the Reader', async ({ page }) => {
  const preview = await openPreview(page, { sample });
  await openChapterSheet(preview, 'GEN', 1);
  await preview.tapControl(/^Read in the app/);
  await expect(page.getByText(/In the beginning God created/)).toBeVisible();
  await expect(page.getByText('Read in the app')).toHaveCount(0);
});

test('a long press on a read chapter plays its bundled quiz and keeps its mark', async ({
  page,
}) => {
  const preview = await openPreview(page, { sample });
  await openBibleTab(preview);
  await longPress(getChapter(preview, 'EXO', 3));
  await playRound(preview, 'EXO', 3);
  await expect(page.getByText('+30 points')).toBeVisible();
  await preview.tapControl('Done');
  await expect(getChapter(preview, 'EXO', 3)).toBeChecked();
});

test('a long press on an unread chapter shows the hint and does not tick it', async ({ page }) => {
  const preview = await openPreview(page, { sample });
  await openBook(preview, 'EXO');
  await longPress(getChapter(preview, 'EXO', 5));
  await expect(page.getByText('Read Exodus 5 first to unlock its quiz.')).toBeVisible();
  await expect(getChapter(preview, 'EXO', 5)).not.toBeChecked();
});

test('a book that is dragged to the top is read first', async ({ page }) => {
  const preview = await openPreview(page, { sample: 'empty' });
  await openBookOrder(preview);
  await waitForTransitions(page);
  const source = await preview.getControl('Position 3: Leviticus').boundingBox();
  const target = await preview.getControl('Position 1: Genesis').boundingBox();
  if (!source || !target) throw new Error('the source or target row has no bounding box');

  const handleX = source.x + source.width + 26;
  await page.mouse.move(handleX, source.y + source.height / 2);
  await page.mouse.down();
  await waitForTransitions(page);
  await page.mouse.move(handleX, target.y + 10, { steps: 20 });
  await waitForTransitions(page);
  await page.mouse.up();

  await expect(preview.getControl('Position 1: Leviticus')).toBeVisible();
  await preview.tapControl('Done');
  await preview.tapControl('Save');
  await expect(page.getByRole('heading', { name: 'Leviticus 1–4' })).toBeVisible();
});

test('a Memorial passage opens scrolled to its first verse', async ({ page }) => {
  const preview = await openPreview(page, { sample: 'empty' });
  await openBibleTab(preview);
  await preview.tapControl(/^Memorial reading/);
  await preview.tapControl('Open Matthew 21:18-19');
  await expect(page.getByRole('group', { name: 'Matthew 21:18-19' })).toBeInViewport({ ratio: 1 });
});
