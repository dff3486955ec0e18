import { addDays } from '@/lib/dates/calendar';
import { getBackupState } from '@/services/backup/backup-state-repository';
import { deleteAllData } from '@/services/backup/deletion-service';
import { exportBackup } from '@/services/backup/export-service';
import { importBackup, previewImport, undoImport } from '@/services/backup/import-service';
import { dismissExportPrompt } from '@/services/backup/prompt-service';
import { saveSettings } from '@/services/settings/settings-service';
import { issueTimerCommand } from '@/services/timer/timer-command-service';
import { getOpenSession } from '@/services/timer/timer-repository';
import { finishTimerReview } from '@/services/timer/timer-result-service';
import { createFakeDevice, type FakeDevice } from '@/test/fakes/device';
import { createPickedFile } from '@/test/fakes/file-picker';
import {
  createDeviceWith,
  dumpTables,
  dumpUserTables,
  importText,
  readDeviceData,
} from '@/test/support/backup';
import {
  createFileText,
  createPausedSession,
  createRecord,
  EXPORTED_AT,
  SETTINGS,
} from '@/test/support/backup-records';
import { createOnboardedDevice, seedDay } from '@/test/support/seed';

function cacheChapter({ database }: FakeDevice) {
  return database.write(['reading'], (sql) =>
    sql.runStatement("INSERT INTO cachedChapters VALUES ('eng_asv', 'GEN', 1, '[]')")
  );
}

describe('import', () => {
  test('a file over 50 MB is refused before it is read', async () => {
    const file = { sizeBytes: 50 * 1024 * 1024 + 1, readBytes: jest.fn() };
    await expect(previewImport(await createFakeDevice(), file)).rejects.toMatchObject({
      problem: { cause: 'tooLarge' },
    });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('a file that cannot be read is named as unreadable', async () => {
    const file = { sizeBytes: 1, readBytes: () => Promise.reject(new Error('injected fault')) };
    await expect(previewImport(await createFakeDevice(), file)).rejects.toMatchObject({
      problem: { cause: 'unreadable' },
    });
  });

  test('Merge equals Replace on a device that has only been set up', async () => {
    const text = createFileText({ timerSessions: [createPausedSession('file-session')] });
    const options = { role: 'auxiliary', settings: { name: 'New phone' } } as const;
    const mergedDevice = await createOnboardedDevice(options);
    const replacedDevice = await createOnboardedDevice(options);
    await importText(mergedDevice, text, 'merge');
    await importText(replacedDevice, text, 'replace');
    expect(await dumpUserTables(mergedDevice)).toEqual(await dumpUserTables(replacedDevice));
  });

  test('Merge keeps an edit that was made after the preview', async () => {
    const device = await createFakeDevice();
    const { backup } = await previewImport(device, createPickedFile(createFileText()));
    await seedDay(device, '2027-01-14', { minutes: 45 });
    await importBackup(device, { backup, mode: 'merge' });
    expect((await readDeviceData(device)).dayEntries).toMatchObject([
      { minutes: 150 },
      { minutes: 45 },
    ]);
  });

  test('Replace keeps the device’s app icon', async () => {
    const device = await createOnboardedDevice({ settings: { iconId: 'night' } });
    await importText(device, createFileText(), 'replace');
    expect((await readDeviceData(device)).settings).toEqual({ ...SETTINGS, iconId: 'night' });
  });

  test('Replace takes the file’s time as the last export', async () => {
    const device = await createFakeDevice();
    await importText(device, createFileText(), 'replace');
    expect((await device.database.read(getBackupState)).lastExportedAt).toBe(EXPORTED_AT);
  });

  test('5,000 day entries are stored by three statements', async () => {
    const dayEntries = Array.from({ length: 5000 }, (_, index) =>
      createRecord('dayEntries', { date: addDays('2010-01-01', index) })
    );
    const device = await createFakeDevice();
    const runStatement = jest.spyOn(device.connection, 'runStatement');
    await importText(device, createFileText({ dayEntries }), 'replace');
    const inserts = runStatement.mock.calls.filter(([text]) => text.includes('INTO dayEntries'));
    expect(inserts).toHaveLength(3);
    expect((await readDeviceData(device)).dayEntries).toEqual(dayEntries);
  });
});

describe('undo', () => {
  async function createDeviceAfterImport() {
    const device = await createOnboardedDevice({ settings: { name: 'Before' } });
    const timerSessions = [createRecord('timerSessions', { needsReview: true })];
    await importText(device, createFileText({ timerSessions }), 'replace');
    return device;
  }

  test.each<[string, (device: FakeDevice) => Promise<unknown>]>([
    ['a day entry', (device) => seedDay(device, '2027-01-14', { minutes: 15 })],
    ['a cleared day', (device) => seedDay(device, '2027-01-11', {})],
    ['a preference', (device) => saveSettings(device, { roundingMinutes: 5 })],
    ['a timer start', (device) => issueTimerCommand(device, { type: 'start' })],
    ['an undo', undoImport],
    ['deleting all data', deleteAllData],
  ])('is ended by %s', async (_name, edit) => {
    const device = await createDeviceAfterImport();
    await edit(device);
    expect(await undoImport(device)).toBeNull();
  });

  test.each<[string, (device: FakeDevice) => Promise<unknown>]>([
    ['an export', exportBackup],
    ['a dismissed prompt', dismissExportPrompt],
    ['a cached chapter', cacheChapter],
    ['a closed timer review', (device) => finishTimerReview(device, ['session-1'])],
    [
      'an invalid timer command',
      (device) => issueTimerCommand(device, { type: 'stop', sessionId: 'x' }),
    ],
  ])('outlasts %s', async (_name, write) => {
    const device = await createDeviceAfterImport();
    await write(device);
    expect(await undoImport(device)).toMatchObject({ name: 'Before' });
  });

  test('restores the time of the last export', async () => {
    const device = await createDeviceAfterImport();
    await undoImport(device);
    expect((await device.database.read(getBackupState)).lastExportedAt).toBeNull();
  });

  test('brings back a running timer as running', async () => {
    const device = await createOnboardedDevice();
    await issueTimerCommand(device, { type: 'start' });
    await importText(device, createFileText(), 'replace');
    await undoImport(device);
    expect(await device.database.read(getOpenSession)).toMatchObject({
      state: 'running',
      lastResumedAt: '2027-01-14T08:15:00.000Z',
    });
  });
});

describe('deleting all data', () => {
  test('leaves the tables of a new install', async () => {
    const device = await createDeviceWith({});
    await cacheChapter(device);
    await importText(device, createFileText(), 'merge');
    await deleteAllData(device);
    const expectedTables = await dumpTables(await createFakeDevice(), ['backupState']);
    expect(await dumpTables(device, ['backupState'])).toEqual(expectedTables);
  });

  test('keeps the app icon', async () => {
    const device = await createOnboardedDevice({ settings: { iconId: 'night' } });
    await deleteAllData(device);
    expect((await readDeviceData(device)).settings.iconId).toBe('night');
  });

  test('leaves no trace of the last export', async () => {
    const device = await createDeviceWith({});
    await exportBackup(device);
    await deleteAllData(device);
    expect(device.filePicker.deleteSharedFiles).toHaveBeenCalledTimes(1);
    expect((await device.database.read(getBackupState)).lastExportedAt).toBeNull();
  });
});
