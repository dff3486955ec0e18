import { getBackupState } from '@/services/backup/backup-state-repository';
import { exportBackup } from '@/services/backup/export-service';
import { previewImport } from '@/services/backup/import-service';
import { issueTimerCommand } from '@/services/timer/timer-command-service';
import { getOpenSession } from '@/services/timer/timer-repository';
import { createFakeDevice } from '@/test/fakes/device';
import { createPickedFile } from '@/test/fakes/file-picker';
import {
  createDeviceWith,
  dumpUserTables,
  exportText,
  importText,
  listTableNames,
  NON_USER_TABLES,
} from '@/test/support/backup';
import { createFileText } from '@/test/support/backup-records';
import { seedDay } from '@/test/support/seed';

test('the file has every table that is not listed as holding no user data', async () => {
  const device = await createFakeDevice();
  const {
    schemaVersion: _version,
    exportedAt: _time,
    ...tables
  } = JSON.parse(await exportText(device));
  expect([...Object.keys(tables), ...NON_USER_TABLES].sort()).toEqual(await listTableNames(device));
});

test('validation keeps every column of every user table', async () => {
  const text = await exportText(await createDeviceWith({}));
  const exported = JSON.parse(text);
  const { backup } = await previewImport(await createFakeDevice(), createPickedFile(text));
  expect({ schemaVersion: 1, exportedAt: backup.exportedAt, ...backup.userData }).toEqual(exported);
});

test('every user table has its three edit triggers', async () => {
  const device = await createFakeDevice();
  const rows = await device.connection.getRows<{ name: string }>(
    `SELECT tbl_name AS name FROM sqlite_schema WHERE type = 'trigger'
     GROUP BY tbl_name HAVING count(*) = 3 ORDER BY tbl_name`
  );
  expect(rows.map((row) => row.name)).toEqual(Object.keys(await dumpUserTables(device)));
});

test('the file is named after the local date', async () => {
  setTimeZone('America/Los_Angeles');
  const device = await createFakeDevice({ now: '2027-01-14T23:30' });
  await exportBackup(device);
  expect(device.shareSheet.sharedFiles).toMatchObject([
    { fileName: 'ministry-time-backup-2027-01-14.json', mimeType: 'application/json' },
  ]);
});

test('a running session is exported as paused and keeps running on the device', async () => {
  const device = await createFakeDevice();
  await issueTimerCommand(device, { type: 'start' });
  device.clock.advanceMinutes(42);
  expect(JSON.parse(await exportText(device)).timerSessions).toMatchObject([
    { state: 'paused', accumulatedMs: 2_520_000, lastResumedAt: null },
  ]);
  expect(await device.database.read(getOpenSession)).toMatchObject({ state: 'running' });
});

test('time that a widget has queued is in the file', async () => {
  const device = await createFakeDevice();
  device.timerWidgets.syncWidgets = () => seedDay(device, '2027-01-14', { minutes: 45 });
  expect(JSON.parse(await exportText(device)).dayEntries).toMatchObject([{ minutes: 45 }]);
});

test('a failing widget sync blocks neither import nor export', async () => {
  const device = await createFakeDevice();
  device.timerWidgets.syncWidgets = () => Promise.reject(new Error('injected widget fault'));
  await importText(device, createFileText(), 'replace');
  expect(JSON.parse(await exportText(device)).dayEntries).toMatchObject([{ minutes: 150 }]);
});

test('a failed share is not recorded as an export', async () => {
  const device = await createFakeDevice();
  device.shareSheet.isFailing = true;
  await expect(exportBackup(device)).rejects.toThrow('injected share sheet fault');
  expect((await device.database.read(getBackupState)).lastExportedAt).toBeNull();
});

test('a database that can no longer be written is still exported', async () => {
  const device = await createDeviceWith({});
  device.connection.shouldFail = (statement) => statement.startsWith('BEGIN');
  expect(JSON.parse(await exportText(device)).dayEntries).toHaveLength(1);
});
