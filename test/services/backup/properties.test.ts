import * as fc from 'fast-check';
import type { UserData } from '@/lib/backup/backup';
import { getRecordKey, TABLE_NAMES } from '@/lib/backup/tables';
import { undoImport } from '@/services/backup/import-service';
import { hasActivity } from '@/services/backup/user-data-repository';
import {
  createDeviceWith,
  dumpUserTables,
  exportText,
  importText,
  readDeviceData,
} from '@/test/support/backup';
import { userDataArbitrary } from '@/test/support/user-data-arbitrary';

type DeviceCheck = (source: UserData, target: UserData) => Promise<void>;

function assertForAnyTwoDevices(check: DeviceCheck) {
  const property = fc.asyncProperty(userDataArbitrary, userDataArbitrary, check);
  return fc.assert(property, { seed: 2027, numRuns: 100 });
}

function listRecordKeys(userData: UserData): string[] {
  return TABLE_NAMES.flatMap((table) =>
    userData[table].map((record) => `${table} ${getRecordKey(table, record)}`)
  );
}

test('storing and reading returns the same text in every note', () =>
  assertForAnyTwoDevices(async (source) => {
    const { dayEntries } = await readDeviceData(await createDeviceWith(source));
    const listNotes = (entries: UserData['dayEntries']) => entries.map(({ note }) => note).sort();
    expect(listNotes(dayEntries)).toEqual(listNotes(source.dayEntries));
  }));

test('export then Replace restores every table exactly', () =>
  assertForAnyTwoDevices(async (source, target) => {
    const sourceDevice = await createDeviceWith(source);
    const targetDevice = await createDeviceWith(target);
    await importText(targetDevice, await exportText(sourceDevice), 'replace');
    expect(await dumpUserTables(targetDevice)).toEqual(await dumpUserTables(sourceDevice));
  }));

test('merging a file twice equals merging it once', () =>
  assertForAnyTwoDevices(async (source, target) => {
    const text = await exportText(await createDeviceWith(source));
    const device = await createDeviceWith(target);
    await importText(device, text, 'merge');
    const expectedTables = await dumpUserTables(device);
    await importText(device, text, 'merge');
    expect(await dumpUserTables(device)).toEqual(expectedTables);
  }));

test('Merge keeps every record of both sides, apart from the file’s uncommitted session', () =>
  assertForAnyTwoDevices(async (source, target) => {
    const device = await createDeviceWith(target);
    fc.pre(await device.database.read(hasActivity));
    await importText(device, await exportText(await createDeviceWith(source)), 'merge');
    const timerSessions = source.timerSessions.filter(({ committedAt }) => committedAt !== null);
    const expectedKeys = [target, { ...source, timerSessions }].flatMap(listRecordKeys);
    expect(new Set(listRecordKeys(await readDeviceData(device)))).toEqual(new Set(expectedKeys));
  }));

test('Merge leaves a day that only one side has unchanged', () =>
  assertForAnyTwoDevices(async (source, target) => {
    const device = await createDeviceWith(target);
    await importText(device, await exportText(await createDeviceWith(source)), 'merge');
    const entries = [...source.dayEntries, ...target.dayEntries];
    const oneSidedEntries = entries.filter(
      (entry) => entries.filter(({ date }) => date === entry.date).length === 1
    );
    expect((await readDeviceData(device)).dayEntries).toEqual(
      expect.arrayContaining(oneSidedEntries)
    );
  }));

test.each(['merge', 'replace'] as const)('undoing a %s restores every table exactly', (mode) =>
  assertForAnyTwoDevices(async (source, target) => {
    const device = await createDeviceWith(target);
    const expectedTables = await dumpUserTables(device);
    await importText(device, await exportText(await createDeviceWith(source)), mode);
    await undoImport(device);
    expect(await dumpUserTables(device)).toEqual(expectedTables);
  })
);
