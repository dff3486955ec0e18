import { readFile } from 'node:fs/promises';
import { matchPrefix, type Preview } from './preview';

/** Taps Export backup in Settings and returns the downloaded file. */
export async function downloadBackup({ page, t, tapControl }: Preview) {
  const pendingDownload = page.waitForEvent('download');
  await tapControl(matchPrefix(t('backup.export.title')));
  const download = await pendingDownload;
  const path = await download.path();
  return { path, fileName: download.suggestedFilename(), text: await readFile(path, 'utf8') };
}

/** Taps `controlName` and answers the browser's file dialog with a path or with a file's text. */
export async function chooseFile(
  { page, tapControl }: Preview,
  controlName: string,
  file: { path: string } | { text: string }
) {
  const pendingChooser = page.waitForEvent('filechooser');
  await tapControl(controlName);
  const chooser = await pendingChooser;
  await chooser.setFiles(
    'path' in file
      ? file.path
      : { name: 'backup.txt', mimeType: 'text/plain', buffer: Buffer.from(file.text) }
  );
}
