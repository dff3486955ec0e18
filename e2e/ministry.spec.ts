import { expect, test } from '@playwright/test';
import { openServiceYear } from './scenes/ministry';
import { openPreview } from './support/preview';
import { waitForTransitions } from './support/scene';

test('a new user finds time logged by hand and by timer after a reload', async ({ page }) => {
  const { tapControl, getControl, setElapsedMinutes } = await openPreview(page);
  await tapControl('Continue');
  await page.getByLabel('Name (optional)').fill('Anna');
  await tapControl('Continue');
  await tapControl(/^Regular Pioneer/);
  await tapControl('Continue');
  await tapControl('Get started');

  await tapControl('Add time');
  await tapControl(/^\+2\sh/);
  await tapControl('Save');

  await tapControl('Start timer');
  await tapControl(/Running/);
  await setElapsedMinutes(45);
  await tapControl('Stop');
  await tapControl('Save');
  await expect(page.getByText('0:45 added to 14 January')).toBeVisible();

  await page.reload();
  await expect(getControl('Thu 14: 2:45')).toBeVisible();
});

test('a swipe moves the week strip by one week', async ({ page }) => {
  const { getControl } = await openPreview(page, { sample: 'empty' });
  await getControl('Tue 12: 0h').dragTo(getControl('Sat 16: 0h'));
  await expect(page.getByText('4 – 10 January')).toBeVisible();
});

test('a sheet opens again after it was closed by its backdrop', async ({ page }) => {
  const preview = await openPreview(page, { sample: 'pioneer' });
  await openServiceYear(preview);
  await preview.tapControl(/^October/);
  await waitForTransitions(page);
  await page.mouse.click(195, 30);
  await expect(page.getByText('October 2026')).toHaveCount(0);

  await preview.tapControl(/^November/);
  await expect(page.getByRole('dialog', { name: 'November 2026' })).toBeInViewport();
  await preview.tapControl('Close');
  await expect(page.getByText('November 2026')).toHaveCount(0);
});
