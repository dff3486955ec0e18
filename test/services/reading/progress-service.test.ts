import { ALL_CHAPTERS, listBookChapters } from '@/lib/reading/books';
import { changeReadMarks, startNewCycle } from '@/services/reading/progress-service';
import { createFakeDevice } from '@/test/fakes/device';
import {
  readAchievements,
  readAssignment,
  readProgress,
  readStoredBadgeCodes,
  seedPlan,
  seedReads,
  seedRound,
  toChapters,
} from '@/test/support/bible-seed';

const GENESIS_1 = toChapters('GEN', 1);

/** Day 2 of a one-year plan. Genesis 1 was read on day 1 and has just been unticked. */
async function unmarkEarlierChapter() {
  const device = await createFakeDevice();
  await seedPlan(device);
  await seedReads(device, toChapters('GEN', 1, 2, 3, 4));
  device.clock.setTime('2027-01-15T09:00');
  const { changedReads } = await changeReadMarks(device, { chapters: GENESIS_1, isRead: false });
  return { device, changedReads };
}

describe('read marks', () => {
  test('ticking Genesis 1 leaves the list at Genesis 1–4', async () => {
    const device = await createFakeDevice();
    await seedPlan(device);
    device.clock.advanceMinutes(5);
    await seedReads(device, GENESIS_1);
    expect(await readAssignment(device)).toBe('Genesis 1–4');
  });

  test('marking a whole book reports only the chapters that were unread', async () => {
    const device = await createFakeDevice();
    await seedReads(device, toChapters('RUT', 1, 2));
    const { changedReads } = await seedReads(device, listBookChapters('RUT'));
    expect(changedReads.map((read) => read.chapter)).toEqual([3, 4]);
  });

  test('ticking again right after an untick restores the assignment', async () => {
    const { device } = await unmarkEarlierChapter();
    device.clock.advanceMinutes(1);
    await seedReads(device, GENESIS_1);
    expect(await readAssignment(device)).toBe('Genesis 5–8');
  });

  test('a chapter that is ticked long after its untick counts as read today', async () => {
    const { device } = await unmarkEarlierChapter();
    device.clock.advanceMinutes(10);
    await seedReads(device, GENESIS_1);
    expect(await readAssignment(device)).toBe('Genesis 1; Genesis 5–7');
  });

  test('an undo restores readAt at any later time', async () => {
    const { device, changedReads } = await unmarkEarlierChapter();
    device.clock.advanceMinutes(60);
    await changeReadMarks(device, { chapters: changedReads, isRead: true });
    expect((await readProgress(device)).reads[0]?.readAt).toBe('2027-01-14T08:15:00.000Z');
  });

  test('only the mark on the last unread chapter completes the cycle', async () => {
    const device = await createFakeDevice();
    const results = [
      await seedReads(device, ALL_CHAPTERS.slice(1)),
      await seedReads(device, GENESIS_1),
      await seedReads(device, GENESIS_1),
    ];
    expect(results.map((result) => result.hasCompletedCycle)).toEqual([false, true, false]);
  });
});

describe('a new cycle', () => {
  async function createFinishedDevice() {
    const device = await createFakeDevice();
    await seedPlan(device);
    await seedRound(device, 'GEN', 1, 3);
    await seedReads(device, ALL_CHAPTERS);
    return device;
  }

  test('raises the cycle and clears the read marks', async () => {
    const device = await createFinishedDevice();
    await startNewCycle(device);
    expect(await readProgress(device)).toMatchObject({ cycle: 2, reads: [] });
  });

  test('keeps points and badges', async () => {
    const device = await createFinishedDevice();
    await startNewCycle(device);
    expect((await readAchievements(device)).totalPoints).toBe(30);
    expect(await readStoredBadgeCodes(device)).toEqual(['firstQuiz', 'cycleComplete']);
  });

  test('lets a chapter award points again', async () => {
    const device = await createFinishedDevice();
    await startNewCycle(device);
    expect((await seedRound(device, 'GEN', 1, 2)).attempt.pointsAwarded).toBe(20);
  });

  test('after the plan’s end date lists 4 chapters, not 1,189', async () => {
    const device = await createFinishedDevice();
    device.clock.setTime('2028-06-01T10:00');
    await startNewCycle(device);
    expect(await readAssignment(device)).toBe('Genesis 1–4');
  });

  test('starts once when it is confirmed twice', async () => {
    const device = await createFinishedDevice();
    await Promise.all([startNewCycle(device), startNewCycle(device)]);
    expect((await readProgress(device)).cycle).toBe(2);
  });

  test('does not start while a chapter is unread', async () => {
    const device = await createFakeDevice();
    await seedReads(device, ALL_CHAPTERS.slice(1));
    await startNewCycle(device);
    expect((await readProgress(device)).cycle).toBe(1);
  });

  test('stores the badges that an imported cycle lacks', async () => {
    const device = await createFinishedDevice();
    await device.database.write(['quiz'], (sql) => sql.runStatement('DELETE FROM badges'));
    await startNewCycle(device);
    expect(await readStoredBadgeCodes(device)).toEqual(['firstQuiz', 'cycleComplete']);
  });

  test('changes nothing when the plan cannot be restarted', async () => {
    const device = await createFinishedDevice();
    device.connection.shouldFail = (statement) => statement.includes('INSERT INTO readingPlans');
    await expect(startNewCycle(device)).rejects.toThrow('injected fault');
    expect(await readProgress(device)).toMatchObject({ cycle: 1, plan: { active: true } });
  });
});
