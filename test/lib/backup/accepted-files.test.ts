import { parseBackup } from '@/lib/backup/backup-parser';
import { listDates } from '@/lib/dates/calendar';
import {
  createFileText,
  createPausedSession,
  createRecord,
  createUserData,
  EARLIER,
  SETTINGS,
} from '@/test/support/backup-records';

async function parseText(text: string) {
  return (await parseBackup(new TextEncoder().encode(text))).userData;
}

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each<[string, (text: string) => string]>([
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['CRLF line endings', (text) => `${text.replaceAll('\n', '\r\n')}\r\n`],
  ['tab indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
  ['no indentation', (text) => JSON.stringify(JSON.parse(text))],
  ['reversed key order', (text) => JSON.stringify(JSON.parse(text, reverseKeys))],
  ['unknown keys', (text) => text.replaceAll('{', '{"comment": "added",')],
  ['null for empty text', (text) => text.replaceAll('""', 'null')],
  ['a space in timestamps', (text) => text.replaceAll('T10:', ' 10:')],
  ['offsets without a colon', (text) => text.replaceAll('.000Z', '+0000')],
  ['offsets in timestamps', (text) => text.replaceAll('10:00:00.000Z', '11:00:00+01:00')],
])('a file with %s reads like the original', async (_name, editText) => {
  expect(await parseText(editText(createFileText()))).toEqual(createUserData());
});

test('a note of 500 emoji is within the limit', async () => {
  const dayEntries = [createRecord('dayEntries', { note: '🙂'.repeat(500) })];
  expect((await parseText(createFileText({ dayEntries }))).dayEntries).toEqual(dayEntries);
});

test('a running session is paused at the time of the export', async () => {
  const lastResumedAt = '2027-01-13T17:20:00.000Z';
  const timerSessions = [{ ...createPausedSession('open'), state: 'running', lastResumedAt }];
  expect((await parseText(createFileText({ timerSessions }))).timerSessions).toMatchObject([
    { state: 'paused', accumulatedMs: 3_120_000, lastResumedAt: null },
  ]);
});

test('validation reports its progress every 1,000 records', async () => {
  const dayEntries = listDates('2010-01-01', 1992).map((date) =>
    createRecord('dayEntries', { date })
  );
  const fractions: number[] = [];
  await parseBackup(new TextEncoder().encode(createFileText({ dayEntries })), (fraction) => {
    fractions.push(fraction);
  });
  expect([fractions[0], fractions[1], fractions.at(-1)]).toEqual([0.5, 0.996, 1]);
});

describe('a file without the optional fields', () => {
  function omitFields(record: object, ...fields: string[]) {
    return Object.fromEntries(Object.entries(record).filter(([field]) => !fields.includes(field)));
  }

  test('has default preferences and a completed onboarding', async () => {
    const settings = {
      name: 'Anna Keller',
      locale: 'en',
      reminderEnabled: false,
      reminderTime: '08:00',
      iconId: 'default',
      roundingMinutes: 15,
      currentCycle: 1,
      totalPoints: 30,
    };
    expect((await parseText(createFileText({ settings }))).settings).toEqual(SETTINGS);
  });

  test.each([
    ['dayEntries', 'creditMinutes', 0],
    ['roleSettings', 'updatedAt', '1970-01-01T00:00:00.000Z'],
    ['readingPlans', 'savedAt', '2027-01-03T23:00:00.000Z'],
    ['quizAttempts', 'takenDate', '2027-01-04'],
  ] as const)('gets %s.%s = %s', async (table, field, expectedValue) => {
    const text = createFileText({ [table]: [omitFields(createRecord(table), field)] });
    expect((await parseText(text))[table]).toMatchObject([{ [field]: expectedValue }]);
  });

  test('has stopped sessions that are not added to their day again', async () => {
    const session = createRecord('timerSessions');
    const timerSessions = [omitFields(session, 'committedAt', 'addedMinutes', 'needsReview')];
    expect((await parseText(createFileText({ timerSessions }))).timerSessions).toEqual([session]);
  });

  test('can name a Memorial passage by its reference', async () => {
    const memorialReads = [{ year: 2026, reference: 'John 11:55–12:1', readAt: EARLIER }];
    expect((await parseText(createFileText({ memorialReads }))).memorialReads).toEqual([
      { year: 2026, passageId: 'JHN-11-55', readAt: EARLIER },
    ]);
  });

  test.each([
    ['timerSessions', { id: 'idle', state: 'idle' }],
    ['badges', { code: 'streak7', earnedAt: null }],
    ['memorialReads', { year: 2026, passageId: 'JHN-11-55' }],
  ] as const)('stores no %s record for %j', async (table, record) => {
    expect((await parseText(createFileText({ [table]: [record] })))[table]).toEqual([]);
  });
});
