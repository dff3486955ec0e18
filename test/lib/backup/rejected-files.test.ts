import { BackupError, type BackupProblem } from '@/lib/backup/backup-error';
import { parseBackup } from '@/lib/backup/backup-parser';
import { describeProblem } from '@/lib/backup/problem-text';
import { TABLE_NAMES, type TableName } from '@/lib/backup/tables';
import { listDates } from '@/lib/dates/calendar';
import { getI18n } from '@/locales/i18n';
import {
  createFileText,
  createPausedSession,
  createRecord,
  EARLIER,
  SETTINGS,
} from '@/test/support/backup-records';

async function getProblem(content: string | Uint8Array): Promise<BackupProblem> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const result = await parseBackup(bytes).catch((error: unknown) => error);
  if (result instanceof BackupError) return result.problem;
  throw new Error('parseBackup did not throw a BackupError', { cause: result });
}

test.each([
  ['no bytes', '', 'empty'],
  ['only white space', '\uFEFF \r\n', 'empty'],
  ['half a backup', createFileText().slice(0, 900), 'damaged'],
  ['a comment and a backup', `// copy\n${createFileText()}`, 'damaged'],
  ['CSV', 'date,minutes\n2027-01-11,150', 'foreign'],
  ['a JSON array', '[]', 'foreign'],
  ['JSON null', 'null', 'foreign'],
  ['another app’s export', '{"schemaVersion": 7, "settings": {}}', 'foreign'],
  ['a JPEG image', new Uint8Array([0xff, 0xd8, 0xff, 0xe0]), 'encoding'],
  ['Latin-1 text', Buffer.from(createFileText().replace('Keller', 'Köhler'), 'latin1'), 'encoding'],
  ['a newer backup', createFileText({ schemaVersion: 2, settings: undefined }), 'newer'],
])('a file of %s is rejected', async (_name, content, cause) => {
  expect(await getProblem(content)).toEqual({ cause });
});

test.each(['settings', ...TABLE_NAMES])('a file without %s is rejected', async (table) => {
  const text = createFileText({ [table]: undefined });
  expect(await getProblem(text)).toEqual({ cause: 'missingTable', table });
});

test.each([
  ['schemaVersion', undefined],
  ['schemaVersion', 0],
  ['exportedAt', 'yesterday'],
])('%s = %s is rejected', async (field, value) => {
  expect(await getProblem(createFileText({ [field]: value }))).toMatchObject({ field, value });
});

test.each([
  ['name', 'x'.repeat(61)],
  ['locale', 'es'],
  ['appearance', 'sepia'],
  ['roundingMinutes', 10],
  ['reminderEnabled', 'yes'],
  ['reminderTime', '24:00'],
  ['reminderTime', '08:00:00'],
  ['readerFontSize', 31],
  ['currentCycle', 0],
  ['earlierTotalsAnsweredYear', 2026.5],
])('settings.%s = %s is rejected', async (field, value) => {
  const text = createFileText({ settings: { ...SETTINGS, [field]: value } });
  expect(await getProblem(text)).toMatchObject({ field: `settings.${field}`, value });
});

test.each<[TableName, string, unknown, object?]>([
  ['dayEntries', 'date', '2027-02-29'],
  ['dayEntries', 'minutes', 1441],
  ['dayEntries', 'minutes', -1],
  ['dayEntries', 'minutes', 1.5],
  ['dayEntries', 'minutes', '150'],
  ['dayEntries', 'minutes', undefined],
  ['dayEntries', 'creditMinutes', 1441],
  ['dayEntries', 'placements', 1000],
  ['dayEntries', 'studies', 100],
  ['dayEntries', 'note', 'x'.repeat(501)],
  ['dayEntries', 'updatedAt', '2027-02-30T10:00:00Z'],
  ['monthlyReports', 'month', '2026-13'],
  ['monthlyReports', 'declaredMinutes', 44_641],
  ['monthlyReports', 'confirmedStudies', 1000],
  ['monthlyReports', 'remarks', 'x'.repeat(501)],
  ['monthlyReports', 'sentMinutes', -1],
  ['monthlyReports', 'sentCreditMinutes', -1],
  ['monthlyReports', 'sentPlacements', -1],
  ['monthlyReports', 'sentStudies', -1],
  ['roleSettings', 'role', 'elder'],
  ['roleSettings', 'fromMonth', '2026-9'],
  ['roleSettings', 'monthlyGoalHours', 301],
  ['roleSettings', 'monthlyGoalHours', 20, { role: 'auxiliary' }],
  ['roleSettings', 'monthlyGoalHours', 10, { role: 'publisher' }],
  ['timerSessions', 'state', 'lost'],
  ['timerSessions', 'accumulatedMs', -1],
  ['timerSessions', 'targetDate', '2027-04-31'],
  ['timerSessions', 'lastResumedAt', EARLIER],
  ['timerSessions', 'roundedMinutes', null],
  ['timerSessions', 'roundedMinutes', -1],
  ['timerSessions', 'addedMinutes', null],
  ['timerSessions', 'addedMinutes', 1441],
  ['timerSessions', 'committedAt', EARLIER, { state: 'paused', roundedMinutes: null }],
  ['readingPlans', 'type', 'random'],
  ['readingPlans', 'lengthDays', 29],
  ['readingPlans', 'lengthDays', 1826],
  ['readingPlans', 'startDate', '04.01.2027'],
  ['readingPlans', 'bookOrder', 'GEN'],
  ['chapterReads', 'cycle', 0],
  ['chapterReads', 'bookCode', 'TOB'],
  ['chapterReads', 'chapter', 51],
  ['quizAttempts', 'chapter', 0],
  ['quizAttempts', 'cycle', 0],
  ['quizAttempts', 'score', 5],
  ['quizAttempts', 'total', 6],
  ['quizAttempts', 'pointsAwarded', 40],
  ['quizAttempts', 'pointsAwarded', 30, { isReplay: true }],
  ['quizAttempts', 'takenDate', '2027-01-32'],
  ['badges', 'code', 'unknown'],
  ['memorialReads', 'passageId', 'GEN-1-1'],
])('%s.%s is named when it is invalid (case %#)', async (...[table, field, value, otherFields]) => {
  const record = { ...createRecord(table), ...otherFields, [field]: value };
  expect(await getProblem(createFileText({ [table]: [record] }))).toMatchObject({
    cause: 'invalidField',
    record: { table, recordNumber: 1 },
    field,
    value,
  });
});

test('an unknown book in a custom order is named with its index', async () => {
  const readingPlans = [createRecord('readingPlans', { bookOrder: ['GEN', 'TOB'] })];
  expect(await getProblem(createFileText({ readingPlans }))).toMatchObject({
    field: 'bookOrder.1',
    value: 'TOB',
  });
});

test('a record that is no object is rejected', async () => {
  expect(await getProblem(createFileText({ badges: [null] }))).toMatchObject({
    cause: 'invalidRecord',
    record: { table: 'badges', recordNumber: 1 },
  });
});

test.each(TABLE_NAMES)('a repeated key in %s is rejected', async (table) => {
  const text = createFileText({ [table]: [createRecord(table), createRecord(table)] });
  expect(await getProblem(text)).toMatchObject({
    cause: 'duplicateRecord',
    record: { table, recordNumber: 2 },
    otherNumber: 1,
  });
});

test.each([
  ['readingPlans', createRecord('readingPlans')],
  ['timerSessions', createPausedSession('first')],
  ['quizAttempts', createRecord('quizAttempts')],
])('two %s that exclude each other are rejected', async (table, record) => {
  const text = createFileText({ [table]: [record, { ...record, id: 'second' }] });
  expect(await getProblem(text)).toMatchObject({
    cause: 'conflictingRecord',
    record: { table, recordNumber: 2, recordKey: 'second' },
  });
});

test('one bad record among thousands is named in the user’s language', async () => {
  const dayEntries = listDates('2010-01-01', 3000).map((date) =>
    createRecord('dayEntries', { date, minutes: date === '2015-06-24' ? 2000 : 60 })
  );
  const problem = await getProblem(createFileText({ dayEntries }));
  expect(describeProblem(problem, getI18n('de').t)).toEqual({
    location: 'Tageseinträge, Datensatz 2.001 (2015-06-24)',
    cause: 'Das Feld „minutes“ hat einen ungültigen Wert: 2000',
  });
});
