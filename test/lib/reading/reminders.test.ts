import { ALL_CHAPTERS } from '@/lib/reading/books';
import { formatChapterRanges } from '@/lib/reading/chapter-ranges';
import { listReadingReminders, type ReminderInput } from '@/lib/reading/reminders';
import { createPlan, createReads } from './plan-fixtures';

function listReminders(overrides: Partial<ReminderInput> = {}) {
  const now = new Date('2027-01-01T12:00:00+01:00');
  const defaults = { plan: createPlan(), reads: [], reminderTime: '18:00', now };
  return listReadingReminders({ ...defaults, ...overrides });
}

test('reminders cover 14 days from today while the time is ahead', () => {
  const dates = listReminders().map((reminder) => reminder.date);
  expect([dates.length, dates[0], dates[13]]).toEqual([14, '2027-01-01', '2027-01-14']);
});

test('reminders start tomorrow once the time has passed', () => {
  const dates = listReminders({ reminderTime: '08:00' }).map((reminder) => reminder.date);
  expect([dates.length, dates[0]]).toEqual([14, '2027-01-02']);
});

test('each reminder lists what its day assigns if nothing more is marked', () => {
  const reads = createReads(ALL_CHAPTERS.slice(0, 1), '2027-01-01T09:00:00.000Z');
  const ranges = listReminders({ reads }).map(({ chapters }) =>
    formatChapterRanges(chapters, 'en')
  );
  expect(ranges.slice(0, 3)).toEqual(['Genesis 1–4', 'Genesis 2–5', 'Genesis 2–5']);
});

test('a finished day has no reminder', () => {
  const reads = createReads(ALL_CHAPTERS.slice(0, 4), '2027-01-01T09:00:00.000Z');
  expect(listReminders({ reads })[0]?.date).toBe('2027-01-02');
});

test('a finished plan has no reminders', () => {
  const reads = createReads(ALL_CHAPTERS, '2027-01-01T09:00:00.000Z');
  expect(listReminders({ reads })).toEqual([]);
});

test.each([
  ['free mode', createPlan({ type: 'free' })],
  ['no plan', null],
])('%s has reminders without chapters', (_name, plan) => {
  expect(listReminders({ plan }).map(({ chapters }) => chapters)).toEqual(Array(14).fill([]));
});

test('a reminder stays at 08:00 local across a daylight saving change', () => {
  const reminders = listReminders({ reminderTime: '08:00', now: new Date('2027-03-27T05:00:00Z') });
  expect(reminders.slice(0, 2).map(({ triggerAt }) => triggerAt.toISOString())).toEqual([
    '2027-03-27T07:00:00.000Z',
    '2027-03-28T06:00:00.000Z',
  ]);
});
