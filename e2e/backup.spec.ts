import { expect, test } from '@playwright/test';
import { chooseFile, downloadBackup } from './support/backup';
import { openPreview } from './support/preview';

function omitExportTime(text: string) {
  return { ...JSON.parse(text), exportedAt: null };
}

test('a downloaded backup restores everything in a new browser profile', async ({
  page,
  browser,
}) => {
  const oldPhone = await openPreview(page, { sample: '1-year' });
  await oldPhone.tapControl('Settings');
  const file = await downloadBackup(oldPhone);
  expect(file.fileName).toBe('ministry-time-backup-2027-01-14.json');

  const newPhone = await openPreview(await browser.newPage());
  await chooseFile(newPhone, 'Restore a backup', { path: file.path });
  await newPhone.tapControl('Restore');
  await expect(newPhone.page.getByText('Backup imported')).toBeVisible();
  await newPhone.tapControl('Settings');
  const restoredFile = await downloadBackup(newPhone);
  expect(omitExportTime(restoredFile.text)).toEqual(omitExportTime(file.text));
  await newPhone.page.close();
});

test('a backup that an editor saved restores the data after Delete all data', async ({ page }) => {
  const preview = await openPreview(page, { sample: 'pioneer' });
  await preview.tapControl('Settings');
  const { text } = await downloadBackup(preview);
  await preview.tapControl('Delete all data');
  await preview.tapControl('Delete everything');

  await chooseFile(preview, 'Restore a backup', { text: `\uFEFF${text.replaceAll('\n', '\r\n')}` });
  await preview.tapControl('Restore');
  await preview.tapControl('Settings');
  await expect(preview.getControl(/^Name/)).toContainText('Anna Keller');
});

test('the import sheet opens again after it was closed on a truncated file', async ({ page }) => {
  const preview = await openPreview(page, { sample: 'pioneer' });
  await preview.tapControl('Settings');
  const { text } = await downloadBackup(preview);
  await chooseFile(preview, 'Import backup', { text: text.slice(0, 5000) });
  await expect(page.getByText(/^It is incomplete or damaged/)).toBeVisible();
  await preview.tapControl('Close');
  await expect(page.getByText(/^It is incomplete or damaged/)).toBeHidden();

  await chooseFile(preview, 'Import backup', { text });
  await expect(preview.getControl(/^Merge/)).toBeChecked();
});
