import { ALL_CHAPTERS } from '@/lib/reading/books';
import { deleteAllData } from '@/services/backup/deletion-service';
import { undoImport } from '@/services/backup/import-service';
import { startNewCycle } from '@/services/reading/progress-service';
import { issueTimerCommand } from '@/services/timer/timer-command-service';
import { commitTimerResult } from '@/services/timer/timer-result-service';
import type { FakeDevice } from '@/test/fakes/device';
import { createDeviceWith, dumpTables, importText } from '@/test/support/backup';
import {
  createFileText,
  createPausedSession,
  createRecord,
  SETTINGS,
} from '@/test/support/backup-records';

const FILE_TEXT = createFileText({
  settings: { ...SETTINGS, name: 'From the file', currentCycle: 2 },
  dayEntries: [createRecord('dayEntries', { date: '2026-05-05' })],
});

/** Includes the schema, because an import drops and creates tables and triggers. */
async function dumpDatabase(device: FakeDevice) {
  const schema = await device.connection.getRows('SELECT sql FROM sqlite_schema ORDER BY name');
  return { schema, tables: await dumpTables(device) };
}

/**
 * Fails the first statement of `operation`, then the second, and so on until it completes.
 * Each failure must be reported and change no table; the complete run must change one.
 */
async function expectAtomicity(device: FakeDevice, operation: () => Promise<unknown>) {
  const initialDump = await dumpDatabase(device);
  for (let failingIndex = 0; ; failingIndex += 1) {
    let statementCount = 0;
    device.connection.shouldFail = () => statementCount++ === failingIndex;
    const [{ status }] = await Promise.allSettled([operation()]);
    device.connection.shouldFail = () => false;
    if (statementCount <= failingIndex) {
      expect(status).toBe('fulfilled');
      expect(await dumpDatabase(device)).not.toEqual(initialDump);
      return;
    }
    expect({ failingIndex, status }).toEqual({ failingIndex, status: 'rejected' });
    expect(await dumpDatabase(device)).toEqual(initialDump);
  }
}

test.each(['merge', 'replace'] as const)('a %s import is atomic', async (mode) => {
  const device = await createDeviceWith({});
  await expectAtomicity(device, () => importText(device, FILE_TEXT, mode));
});

test('undoing an import is atomic', async () => {
  const device = await createDeviceWith({});
  await importText(device, FILE_TEXT, 'replace');
  await expectAtomicity(device, () => undoImport(device));
});

test('deleting all data is atomic', async () => {
  const device = await createDeviceWith({});
  await expectAtomicity(device, () => deleteAllData(device));
});

test('saving a timer result is atomic', async () => {
  const device = await createDeviceWith({ timerSessions: [createPausedSession('session')] });
  await issueTimerCommand(device, { type: 'stop', sessionId: 'session' });
  await expectAtomicity(device, () => commitTimerResult(device, {}));
});

test('a timer stop from a widget is atomic', async () => {
  const device = await createDeviceWith({ timerSessions: [createPausedSession('session')] });
  await expectAtomicity(device, () =>
    issueTimerCommand(device, { type: 'stop', sessionId: 'session' }, 'external')
  );
});

test('starting a new cycle is atomic', async () => {
  const chapterReads = ALL_CHAPTERS.map((reference) => createRecord('chapterReads', reference));
  const device = await createDeviceWith({ chapterReads });
  await expectAtomicity(device, () => startNewCycle(device));
});
