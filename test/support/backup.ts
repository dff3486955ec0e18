import type { UserData } from '@/lib/backup/backup';
import { exportBackup } from '@/services/backup/export-service';
import { type ImportMode, importBackup, previewImport } from '@/services/backup/import-service';
import { readUserData, replaceUserData } from '@/services/backup/user-data-repository';
import { DATA_TOPICS } from '@/services/database/database';
import { createFakeDevice, type FakeDevice } from '@/test/fakes/device';
import { createPickedFile } from '@/test/fakes/file-picker';
import { createUserData } from './backup-records';

export const NON_USER_TABLES = [
  'backupState',
  'importUndo',
  'appliedTimerCommands',
  'cachedChapters',
];

export async function createDeviceWith(userData: Partial<UserData>): Promise<FakeDevice> {
  const device = await createFakeDevice();
  await device.database.write(DATA_TOPICS, (sql) => replaceUserData(sql, createUserData(userData)));
  return device;
}

export function readDeviceData(device: FakeDevice): Promise<UserData> {
  return device.database.read(readUserData);
}

export function getLastSharedText({ shareSheet }: FakeDevice): string {
  const source = shareSheet.sharedFiles.at(-1)?.source;
  if (!source || !('text' in source)) throw new Error('no text file has been shared');
  return source.text;
}

export async function exportText(device: FakeDevice): Promise<string> {
  await exportBackup(device);
  return getLastSharedText(device);
}

export async function importText(device: FakeDevice, text: string, mode: ImportMode) {
  const { backup } = await previewImport(device, createPickedFile(text));
  await importBackup(device, { backup, mode });
}

export async function listTableNames({ connection }: FakeDevice): Promise<string[]> {
  const rows = await connection.getRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%' ORDER BY name"
  );
  return rows.map((row) => row.name);
}

/** The raw rows of each table, read without the code under test, in a stable order. */
export async function dumpTables(device: FakeDevice, excludedTables: string[] = []) {
  const dump: Record<string, string[]> = {};
  for (const table of await listTableNames(device)) {
    if (excludedTables.includes(table)) continue;
    const rows = await device.connection.getRows(`SELECT * FROM ${table}`);
    dump[table] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return dump;
}

export async function dumpUserTables(device: FakeDevice) {
  const undoCopies = (await listTableNames(device)).filter((name) => name.startsWith('undo_'));
  return dumpTables(device, [...NON_USER_TABLES, ...undoCopies]);
}
