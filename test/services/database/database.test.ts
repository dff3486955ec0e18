import { createDatabase } from '@/services/database/database';
import { getSettings, updateSettings } from '@/services/settings/settings-repository';
import { createFakeDevice } from '@/test/fakes/device';
import { createFaultyConnection } from '@/test/fakes/faulty-connection';
import { openNodeSqliteConnection } from '@/test/fakes/node-sqlite-connection';
import { seedDay } from '@/test/support/seed';

test('keeps the data when an up-to-date database is opened again', async () => {
  const { database, connection } = await createFakeDevice();
  await database.write(['settings'], (sql) => updateSettings(sql, { name: 'Anna' }));
  const reopenedDatabase = await createDatabase(connection);
  expect((await reopenedDatabase.read(getSettings)).name).toBe('Anna');
});

test('refuses a database from a newer release', async () => {
  const { connection } = await createFakeDevice();
  await connection.executeScript('PRAGMA user_version = 99');
  await expect(createDatabase(connection)).rejects.toThrow('user_version 99 is newer');
});

test('leaves no table behind when a migration fails', async () => {
  const connection = createFaultyConnection(openNodeSqliteConnection());
  connection.shouldFail = (statement) => statement === 'COMMIT';
  await expect(createDatabase(connection)).rejects.toThrow('injected fault');
  expect(await connection.getRows('SELECT name FROM sqlite_schema')).toEqual([]);
});

test('rolls back a failed write without affecting the write queued behind it', async () => {
  const { database } = await createFakeDevice();
  await Promise.allSettled([
    database.write(['settings'], async (sql) => {
      await updateSettings(sql, { name: 'Anna' });
      throw new Error('task failed');
    }),
    database.write(['settings'], (sql) => updateSettings(sql, { roundingMinutes: 5 })),
  ]);
  expect(await database.read(getSettings)).toMatchObject({ name: '', roundingMinutes: 5 });
});

test('notifies subscribers of committed writes only', async () => {
  const { database } = await createFakeDevice();
  const listener = jest.fn();
  database.subscribeToChanges(listener);
  await Promise.allSettled([
    database.write(['timer'], () => Promise.reject(new Error('task failed'))),
    database.write(['settings'], (sql) => updateSettings(sql, { name: 'Anna' })),
  ]);
  expect(listener.mock.calls).toEqual([[['settings']]]);
});

test.each([
  { minutes: 1441 },
  { minutes: -1 },
  { minutes: 1.5 },
  { placements: 1000 },
  { studies: 100 },
  { creditMinutes: 1441 },
])('rejects a day entry with %j', async (values) => {
  await expect(seedDay(await createFakeDevice(), '2027-01-14', values)).rejects.toMatchObject({
    code: 'ERR_SQLITE_ERROR',
  });
});

test('rejects an impossible date', async () => {
  await expect(
    seedDay(await createFakeDevice(), '2027-02-30', { minutes: 60 })
  ).rejects.toMatchObject({ message: expect.stringContaining('CHECK constraint failed') });
});
