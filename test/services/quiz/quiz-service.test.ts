import { recordRound } from '@/services/quiz/quiz-service';
import { changeReadMarks } from '@/services/reading/progress-service';
import { createFakeDevice } from '@/test/fakes/device';
import { readAchievements, seedReads, seedRound, toChapters } from '@/test/support/bible-seed';

test('the first round on a chapter awards 10 points for each correct answer', async () => {
  const { attempt } = await seedRound(await createFakeDevice(), 'GEN', 1, 3);
  expect(attempt).toMatchObject({ pointsAwarded: 30, isReplay: false, cycle: 1 });
});

test('a round after one that scored 0 is a replay', async () => {
  const device = await createFakeDevice();
  await seedRound(device, 'GEN', 1, 0);
  const { attempt } = await seedRound(device, 'GEN', 1, 4);
  expect(attempt).toMatchObject({ pointsAwarded: 0, isReplay: true });
});

test('a round that is submitted twice is stored once', async () => {
  const device = await createFakeDevice();
  const round = { id: 'round-1', bookCode: 'GEN', chapter: 1, score: 3, total: 4 };
  await Promise.all([recordRound(device, round), recordRound(device, round)]);
  const rows = await device.connection.getRows('SELECT pointsAwarded FROM quizAttempts');
  expect(rows).toEqual([{ pointsAwarded: 30 }]);
});

test('of two concurrent rounds on one chapter only the first awards points', async () => {
  const device = await createFakeDevice();
  await Promise.all([seedRound(device, 'GEN', 1, 2), seedRound(device, 'GEN', 1, 4)]);
  expect((await readAchievements(device)).totalPoints).toBe(20);
});

test('unticking and ticking a chapter does not let it award points again', async () => {
  const device = await createFakeDevice();
  const chapters = toChapters('GEN', 1);
  await seedReads(device, chapters);
  await seedRound(device, 'GEN', 1, 3);
  await changeReadMarks(device, { chapters, isRead: false });
  await seedReads(device, chapters);
  await seedRound(device, 'GEN', 1, 4);
  expect((await readAchievements(device)).totalPoints).toBe(30);
});

test('no attempt is stored when its badge cannot be', async () => {
  const device = await createFakeDevice();
  device.connection.shouldFail = (statement) => statement.includes('INSERT INTO badges');
  await expect(seedRound(device, 'GEN', 1)).rejects.toThrow('injected fault');
  expect((await readAchievements(device)).totalPoints).toBe(0);
});
