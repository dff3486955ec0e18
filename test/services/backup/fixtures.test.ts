import { readFileSync } from 'node:fs';
import { readUserData } from '@/services/backup/user-data-repository';
import { createDatabase } from '@/services/database/database';
import { createFakeDevice } from '@/test/fakes/device';
import { openNodeSqliteConnection } from '@/test/fakes/node-sqlite-connection';
import { importText, readDeviceData } from '@/test/support/backup';

// Both fixtures hold the same data, as version 1 wrote it. They never change.
const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const DATABASE_DUMP = readFileSync('test/fixtures/database-v1.sql', 'utf8');
const { schemaVersion: _version, exportedAt: _time, ...EXPECTED_DATA } = JSON.parse(BACKUP_TEXT);

test('a version 1 backup imports with all its data', async () => {
  const device = await createFakeDevice();
  await importText(device, BACKUP_TEXT, 'replace');
  expect(await readDeviceData(device)).toMatchObject(EXPECTED_DATA);
});

test('a version 1 database opens with all its data', async () => {
  const sql = openNodeSqliteConnection();
  await sql.executeScript(DATABASE_DUMP);
  const database = await createDatabase(sql);
  expect(await database.read(readUserData)).toMatchObject(EXPECTED_DATA);
});
