import { listDates } from '@/lib/dates/calendar';
import { ALL_CHAPTERS } from '@/lib/reading/books';
import { changeReadMarks, startNewCycle } from '@/services/reading/progress-service';
import { createFakeDevice } from '@/test/fakes/device';
import {
  readAchievements,
  readStoredBadgeCodes,
  seedReads,
  seedRound,
  toChapters,
} from '@/test/support/bible-seed';

/** A device with one round on Genesis 1 on each of `dates`. */
async function recordRoundsOnDates(dates: readonly string[]) {
  const device = await createFakeDevice();
  for (const date of dates) {
    device.clock.setTime(`${date}T23:30`);
    await seedRound(device, 'GEN', 1);
  }
  return device;
}

describe('the streak', () => {
  test.each([
    ['counts replays across a year boundary', ['2026-12-31', '2027-01-01', '2027-01-02'], 3],
    ['counts several rounds on one day once', ['2027-01-02', '2027-01-02'], 1],
    ['still counts when it ends yesterday', ['2026-12-31', '2027-01-01'], 2],
    ['is reset by a missed day', ['2026-12-30', '2026-12-31'], 0],
    ['ignores the days before a gap', ['2026-12-31', '2027-01-02'], 1],
    ['can last for years', ['2025-05-04', ...listDates('2025-05-06', 607)], 607],
  ])('%s', async (_name, dates, expectedDayCount) => {
    const device = await recordRoundsOnDates(dates);
    device.clock.setTime('2027-01-02T23:45');
    expect((await readAchievements(device)).streakDayCount).toBe(expectedDayCount);
  });
});

describe('badges', () => {
  test('the first round earns First quiz, even with a score of 0', async () => {
    const { newBadges } = await seedRound(await createFakeDevice(), 'GEN', 1, 0);
    expect(newBadges).toEqual(['firstQuiz']);
  });

  test.each([
    ['points100', 5],
    ['points500', 25],
    ['points1000', 50],
  ])('%s is earned once, by round %i of 20 points each', async (code, expectedRoundNumber) => {
    const device = await createFakeDevice();
    const earningRoundNumbers = [];
    for (let chapter = 1; chapter <= 51; chapter += 1) {
      const { newBadges } = await seedRound(device, 'PSA', chapter, 2);
      if (newBadges.some((newCode) => newCode === code)) earningRoundNumbers.push(chapter);
    }
    expect(earningRoundNumbers).toEqual([expectedRoundNumber]);
  });

  test('the last chapter of a book earns Whole book', async () => {
    const device = await createFakeDevice();
    await seedRound(device, 'HAG', 1);
    expect((await seedRound(device, 'HAG', 2)).newBadges).toEqual(['wholeBook']);
  });

  test('a book that is quizzed across two cycles does not earn Whole book', async () => {
    const device = await createFakeDevice();
    await seedRound(device, 'HAG', 1);
    await seedReads(device, ALL_CHAPTERS);
    await startNewCycle(device);
    expect((await seedRound(device, 'HAG', 2)).newBadges).toEqual([]);
  });

  test('the seventh day in a row earns the streak badge', async () => {
    const device = await recordRoundsOnDates(listDates('2027-01-01', 6));
    device.clock.setTime('2027-01-07T00:05');
    expect((await seedRound(device, 'GEN', 1)).newBadges).toEqual(['streak7']);
  });

  test('the streak badge outlasts the streak', async () => {
    const device = await recordRoundsOnDates(listDates('2027-01-01', 7));
    device.clock.setTime('2027-02-01T10:00');
    expect(await readStoredBadgeCodes(device)).toContain('streak7');
  });

  test('reading every chapter earns Whole Bible, and unticking one does not take it away', async () => {
    const device = await createFakeDevice();
    await seedReads(device, ALL_CHAPTERS);
    await changeReadMarks(device, { chapters: toChapters('GEN', 1), isRead: false });
    expect(await readStoredBadgeCodes(device)).toEqual(['cycleComplete']);
  });

  test('a badge that imported data has reached but does not list counts as earned', async () => {
    const device = await createFakeDevice();
    await seedReads(device, ALL_CHAPTERS);
    await startNewCycle(device);
    await device.database.write(['quiz'], (sql) => sql.runStatement('DELETE FROM badges'));
    const { badges } = await readAchievements(device);
    expect(badges.filter((badge) => badge.isEarned)).toMatchObject([
      { code: 'cycleComplete', earnedAt: null },
    ]);
  });
});
