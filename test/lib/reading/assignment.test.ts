import { type ChapterRead, getAssignment } from '@/lib/reading/assignment';
import { ALL_CHAPTERS } from '@/lib/reading/books';
import { formatChapterRanges } from '@/lib/reading/chapter-ranges';
import { type ReadingPlan, restartPlan } from '@/lib/reading/plan';
import { createPlan, createReads, followPlan } from './plan-fixtures';

const GENESIS_1 = ALL_CHAPTERS.slice(0, 1);

function formatAssignment(plan: ReadingPlan, reads: ChapterRead[], date: string): string {
  return formatChapterRanges(getAssignment(plan, reads, date)?.chapters ?? [], 'en');
}

test('a continuous one-year plan starts with Genesis 1–4', () => {
  expect(formatAssignment(createPlan(), [], '2027-01-01')).toBe('Genesis 1–4');
});

test('ticking a chapter leaves the list unchanged', () => {
  const reads = createReads(GENESIS_1, '2027-01-01T09:00:00.000Z');
  expect(formatAssignment(createPlan(), reads, '2027-01-01')).toBe('Genesis 1–4');
});

test('only ticked chapters of the list count as its progress', () => {
  const chapters = [...GENESIS_1, { bookCode: 'JHN', chapter: 3 }];
  const reads = createReads(chapters, '2027-01-01T09:00:00.000Z');
  expect(getAssignment(createPlan(), reads, '2027-01-01')).toMatchObject({
    readCount: 1,
    isComplete: false,
  });
});

test('ticking every chapter completes the day', () => {
  const reads = createReads(ALL_CHAPTERS.slice(0, 4), '2027-01-01T09:00:00.000Z');
  expect(getAssignment(createPlan(), reads, '2027-01-01')?.isComplete).toBe(true);
});

test.each([
  ['Europe/Berlin', 'Genesis 1–4'],
  ['America/Los_Angeles', 'Genesis 2–5'],
])('the day starts at local midnight in %s', (timeZone, expected) => {
  setTimeZone(timeZone);
  const reads = createReads(GENESIS_1, '2027-01-01T23:30:00.000Z');
  expect(formatAssignment(createPlan(), reads, '2027-01-02')).toBe(expected);
});

test('following a one-year plan gives 94 days of 4 chapters and 271 of 3', () => {
  const chapterCounts = followPlan(createPlan()).map((chapters) => chapters.length);
  expect(chapterCounts).toEqual([...Array(94).fill(4), ...Array(271).fill(3)]);
});

test('a changed plan assigns none of the 200 chapters read earlier that day', () => {
  const reads = createReads(ALL_CHAPTERS.slice(0, 200), '2027-01-01T07:00:00.000Z');
  expect(formatAssignment(createPlan(), reads, '2027-01-01')).toBe('Joshua 14–16');
});

test('the end date is not overdue', () => {
  expect(getAssignment(createPlan(), [], '2027-12-31')?.isOverdue).toBe(false);
});

test('an overdue plan assigns every remaining chapter', () => {
  const reads = createReads(GENESIS_1, '2027-01-01T09:00:00.000Z');
  const assignment = getAssignment(createPlan(), reads, '2028-01-01');
  expect([assignment?.isOverdue, assignment?.chapters.length]).toEqual([true, 1188]);
});

test('a finished plan is not overdue after its end date', () => {
  const reads = createReads(ALL_CHAPTERS, '2027-06-01T09:00:00.000Z');
  expect(getAssignment(createPlan(), reads, '2028-01-01')?.isOverdue).toBe(false);
});

test('a new cycle after the end date lists 4 chapters', () => {
  const plan = restartPlan(createPlan(), new Date('2028-03-01T10:00:00Z'));
  expect(formatAssignment(plan, [], '2028-03-01')).toBe('Genesis 1–4');
});

test('a date before the start date counts as day 1', () => {
  expect(getAssignment(createPlan(), [], '2026-12-31')?.dayNumber).toBe(1);
});

test('free mode has no assignment', () => {
  expect(getAssignment(createPlan({ type: 'free' }), [], '2027-01-01')).toBeNull();
});
