import { expect } from '@playwright/test';
import { chooseFile, downloadBackup } from '@/e2e/support/backup';
import { matchPrefix, type Preview } from '@/e2e/support/preview';
import { type Scene, waitForTransitions } from '@/e2e/support/scene';
import type { UserData } from '@/lib/backup/backup';
import { createFileText } from '@/test/support/backup-records';
import { openSettings } from './settings';

async function scrollToBackupSection(preview: Preview) {
  await openSettings(preview);
  await preview.getControl(preview.t('backup.deletion.title')).scrollIntoViewIfNeeded();
}

async function pickText(preview: Preview, text: string) {
  await chooseFile(preview, preview.t('backup.import.title'), { text });
}

/** Exports the sample and picks that file, with `editData` applied to it. */
async function pickOwnBackup(preview: Preview, editData?: (userData: UserData) => void) {
  const { page, t, getControl } = preview;
  await openSettings(preview);
  const userData = JSON.parse((await downloadBackup(preview)).text);
  // The export's toast would cover the top of the sheet.
  await page.getByText(t('backup.export.created')).waitFor();
  await page.reload();
  await openSettings(preview);
  editData?.(userData);
  await pickText(preview, JSON.stringify(userData));
  await getControl(t('common.continue'))
    .or(getControl(t('backup.problem.pickAnother')))
    .waitFor();
  await waitForTransitions(page);
}

/** Drops the last two days and changes the five before them, every second one more recently. */
function divergeDays({ dayEntries }: UserData) {
  dayEntries.splice(-2);
  for (const [index, entry] of dayEntries.slice(-5).entries()) {
    entry.minutes += 45;
    entry.studies = index % 3;
    if (index % 2 === 0) entry.updatedAt = '2027-01-14T08:00:00.000Z';
  }
}

async function openMergeDialog(preview: Preview) {
  await pickOwnBackup(preview, divergeDays);
  await preview.tapControl(preview.t('common.continue'));
}

async function openAbout(preview: Preview) {
  await openSettings(preview);
  await preview.tapControl(preview.t('backup.about.title'));
}

export const BACKUP_SCENES: Scene[] = [
  { name: 'backup-section', sample: 'pioneer', prepare: scrollToBackupSection },
  {
    name: 'backup-exporting',
    sample: 'pioneer',
    async prepare(preview) {
      await scrollToBackupSection(preview);
      await preview.setDatabaseFault('slow');
      await preview.tapControl(matchPrefix(preview.t('backup.export.title')));
    },
  },
  {
    name: 'backup-prompt',
    sample: 'publisher',
    prepare: ({ t, getControl }) => getControl(t('backup.prompt.action')).scrollIntoViewIfNeeded(),
  },
  {
    name: 'backup-checking',
    sample: 'pioneer',
    async prepare(preview) {
      await scrollToBackupSection(preview);
      await preview.setDatabaseFault('slow');
      await pickText(preview, createFileText());
    },
  },
  { name: 'backup-preview', sample: '1-year', prepare: pickOwnBackup },
  { name: 'backup-preview-extreme', sample: 'extreme', prepare: pickOwnBackup },
  { name: 'backup-merge', sample: 'pioneer', prepare: openMergeDialog },
  {
    name: 'backup-replace',
    sample: 'pioneer',
    async prepare(preview) {
      await pickOwnBackup(preview, divergeDays);
      await preview.tapControl(matchPrefix(preview.t('backup.replace.title')));
      await preview.tapControl(preview.t('common.continue'));
    },
  },
  {
    name: 'backup-imported',
    sample: 'pioneer',
    async prepare(preview) {
      await openMergeDialog(preview);
      await preview.tapControl(preview.t('backup.merge.confirm'));
      await preview.getControl(matchPrefix(preview.t('backup.undo.title'))).waitFor();
    },
  },
  {
    name: 'backup-bad-record',
    sample: 'pioneer',
    prepare: (preview) =>
      pickOwnBackup(preview, ({ dayEntries }) => {
        for (const entry of dayEntries.slice(-1)) entry.minutes = 2000;
      }),
  },
  {
    name: 'backup-foreign-file',
    prepare: (preview) => chooseFile(preview, preview.t('backup.restore'), { text: 'date,hours' }),
  },
  {
    name: 'backup-onboarding',
    async prepare(preview) {
      await chooseFile(preview, preview.t('backup.restore'), { text: createFileText() });
      await expect(preview.getControl(preview.t('backup.import.restore'))).toBeInViewport();
    },
  },
  {
    name: 'backup-delete-all',
    sample: 'pioneer',
    async prepare(preview) {
      await openSettings(preview);
      await preview.tapControl(preview.t('backup.deletion.title'));
    },
  },
  { name: 'backup-about', sample: 'empty', prepare: openAbout },
  {
    name: 'backup-credits',
    sample: 'empty',
    async prepare(preview) {
      await openAbout(preview);
      await preview.page.getByText(preview.t('backup.about.design.text')).scrollIntoViewIfNeeded();
    },
  },
];
