import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { listDates } from '@/lib/dates/calendar';
import { ALL_CHAPTERS } from '@/lib/reading/books';
import { createFakeDevice } from '@/test/fakes/device';
import { createPickedFile } from '@/test/fakes/file-picker';
import { findControl, launchApp, queryControl, tapControl } from '@/test/support/app-driver';
import {
  createDeviceWith,
  dumpTables,
  dumpUserTables,
  getLastSharedText,
  importText,
} from '@/test/support/backup';
import { pickFileInSettings, restoreInOnboarding } from '@/test/support/backup-driver';
import { createFileText, createRecord, LATER, SETTINGS } from '@/test/support/backup-records';
import { readDayMinutes } from '@/test/support/seed';

const GERMAN_FILE = createFileText({ settings: { ...SETTINGS, locale: 'de' } });
const NEWER_DAY_FILE = createFileText({
  dayEntries: [createRecord('dayEntries', { minutes: 180, studies: 2, updatedAt: LATER })],
});

test('acceptance 10: the last chapter of a restored backup leads to cycle 2', async () => {
  const chapterReads = ALL_CHAPTERS.slice(0, -1).map((reference) =>
    createRecord('chapterReads', reference)
  );
  await restoreInOnboarding(await createFakeDevice(), createFileText({ chapterReads }));
  await tapControl('Bible');
  await tapControl('Revelation 22');
  await tapControl('Start cycle 2');

  expect(screen.getByText('0 of 1,189 chapters')).toBeOnTheScreen();
  await tapControl('Achievements');
  expect(screen.getByLabelText('Reading cycle: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Points: 30')).toBeOnTheScreen();
});

test('a screen reader is told that a slow file is being checked', async () => {
  const device = await createDeviceWith({});
  device.filePicker.selectedFile = { sizeBytes: 1, readBytes: () => new Promise(() => undefined) };
  await launchApp(device);
  await tapControl('Settings');
  await tapControl('Import backup');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Checking the file…');
});

test('acceptance 12: an export restores entries, plans and points after a reinstall', async () => {
  const oldDevice = await createDeviceWith({});
  await launchApp(oldDevice);
  await tapControl('Settings');
  await tapControl(/^Export backup/);

  const newDevice = await createFakeDevice();
  await restoreInOnboarding(newDevice, getLastSharedText(oldDevice));

  expect(await findControl('Mon 11: 2:30')).toBeOnTheScreen();
  await tapControl('Bible');
  expect(screen.getByText('Day 11 of 365')).toBeOnTheScreen();
  await tapControl('Achievements');
  expect(screen.getByLabelText('Points: 30')).toBeOnTheScreen();
  expect(await dumpUserTables(newDevice)).toEqual(await dumpUserTables(oldDevice));
});

test('acceptance 12: a file with a broken schema changes nothing and shows an error', async () => {
  const device = await createDeviceWith({});
  const expectedTables = await dumpTables(device);
  await pickFileInSettings(device, createFileText().replace('"minutes": 150', '"minutes": "x"'));

  expect(await screen.findByText('Day entries, record 1 (2027-01-11)')).toBeOnTheScreen();
  expect(screen.getByText('The field “minutes” has an invalid value: "x"')).toBeOnTheScreen();
  expect(await dumpTables(device)).toEqual(expectedTables);
});

test('the preview shows what the file holds', async () => {
  await pickFileInSettings(await createDeviceWith({}), createFileText());
  expect(await screen.findByText('Exported 13 January 2027, 18:30')).toBeOnTheScreen();
  expect(screen.getByLabelText('Days logged: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quiz points: 30')).toBeOnTheScreen();
});

test('progress shows until the file is checked', async () => {
  const device = await createDeviceWith({});
  await launchApp(device);
  await tapControl('Settings');
  device.filePicker.selectedFile = { sizeBytes: 1, readBytes: () => new Promise(() => undefined) };
  await tapControl('Import backup');
  expect(await screen.findByText('Checking the file…')).toBeOnTheScreen();
});

test('cancelling the file picker opens no sheet', async () => {
  await launchApp(await createFakeDevice());
  await tapControl('Restore a backup');
  expect(screen.queryByText('Import backup')).toBeNull();
});

test('another file can be chosen after a rejected one', async () => {
  const device = await createDeviceWith({});
  await pickFileInSettings(device, '');
  device.filePicker.selectedFile = createPickedFile(createFileText());
  await tapControl('Choose another file');
  expect(await findControl('Continue')).toBeOnTheScreen();
});

test.each([
  ['valid', createFileText()],
  ['rejected', '{'],
])('the cached copy of a %s file is deleted', async (_name, text) => {
  const device = await createDeviceWith({});
  await pickFileInSettings(device, text);
  expect(device.filePicker.pickedCopyCount).toBe(0);
});

test('Merge lists a differing day with the value that then stays', async () => {
  const device = await createDeviceWith({});
  await pickFileInSettings(device, NEWER_DAY_FILE);
  await tapControl('Continue');
  expect(screen.getByText('Stays: 3:00 · 2 studies')).toBeOnTheScreen();
  expect(screen.getByText('Instead of: 2:30 · 1 study')).toBeOnTheScreen();
  await tapControl('Merge backup');
  expect(await readDayMinutes(device, '2027-01-11')).toBe(180);
});

test('Merge shows further differing days on request', async () => {
  const createDays = (minutes: number) =>
    listDates('2027-01-01', 5).map((date) => createRecord('dayEntries', { date, minutes }));
  const device = await createDeviceWith({ dayEntries: createDays(60) });
  await pickFileInSettings(device, createFileText({ dayEntries: createDays(90) }));
  await tapControl('Continue');
  expect(screen.getAllByText('Stays: 1:00')).toHaveLength(3);
  await tapControl('Show more days');
  expect(screen.getAllByText('Stays: 1:00')).toHaveLength(5);
});

test('Replace warns about the days that it deletes', async () => {
  await pickFileInSettings(await createDeviceWith({}), createFileText({ dayEntries: [] }));
  await tapControl(/^Replace/);
  await tapControl('Continue');
  expect(screen.getByText('1 day is only on this device and will be deleted.')).toBeOnTheScreen();
});

test('Replace switches the language without a restart', async () => {
  await pickFileInSettings(await createDeviceWith({}), GERMAN_FILE);
  await tapControl(/^Replace/);
  await tapControl('Continue');
  await tapControl('Replace everything');
  expect(await screen.findByText('Sicherung importiert')).toBeOnTheScreen();
  expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
});

test('a failed import says so and can be tried again', async () => {
  const device = await createDeviceWith({});
  await pickFileInSettings(device, NEWER_DAY_FILE);
  await tapControl('Continue');
  device.connection.shouldFail = (statement) => statement === 'COMMIT';
  await tapControl('Merge backup');
  expect(await screen.findByText(/^The import failed and nothing was changed/)).toBeOnTheScreen();

  device.connection.shouldFail = () => false;
  await tapControl('Continue');
  await tapControl('Merge backup');
  expect(await readDayMinutes(device, '2027-01-11')).toBe(180);
});

test('restored reminders are scheduled on a device that has not been asked for permission', async () => {
  const device = await createFakeDevice();
  const settings = { ...SETTINGS, reminderEnabled: true };
  await restoreInOnboarding(device, createFileText({ settings }));
  expect(device.notifier.scheduled[0]?.triggerAt).toEqual(new Date('2027-01-15T08:00'));
});

test('undoing a restore from onboarding returns to onboarding', async () => {
  await restoreInOnboarding(await createFakeDevice(), GERMAN_FILE);
  await tapControl('Rückgängig');
  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
  expect(screen.getByText('Import undone')).toBeOnTheScreen();
});

test('an import can be undone in Settings after a restart', async () => {
  const device = await createDeviceWith({});
  await importText(device, NEWER_DAY_FILE, 'replace');
  await launchApp(device);
  await tapControl('Settings');
  await tapControl(/^Undo import/);
  expect(await readDayMinutes(device, '2027-01-11')).toBe(150);
});

test('an edit removes the offer to undo', async () => {
  const device = await createDeviceWith({});
  await importText(device, NEWER_DAY_FILE, 'replace');
  await launchApp(device);
  await tapControl('Settings');
  await tapControl('5 min');
  expect(queryControl(/^Undo import/)).toBeNull();
});
