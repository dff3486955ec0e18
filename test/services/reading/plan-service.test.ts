import { ALL_CHAPTERS } from '@/lib/reading/books';
import { extendOverduePlan } from '@/services/reading/plan-service';
import { createFakeDevice } from '@/test/fakes/device';
import { readAssignment, readProgress, seedPlan, seedReads } from '@/test/support/bible-seed';

test('changing the plan keeps 200 read chapters and assigns none of them', async () => {
  const device = await createFakeDevice();
  await seedPlan(device);
  await seedReads(device, ALL_CHAPTERS.slice(0, 200));
  device.clock.advanceMinutes(1);
  await seedPlan(device, { lengthDays: 730 });
  expect((await readProgress(device)).reads).toHaveLength(200);
  expect(await readAssignment(device)).toBe('Joshua 14–15');
});

test('a custom plan follows its stored book order', async () => {
  const device = await createFakeDevice();
  await seedPlan(device, { type: 'custom', bookOrder: ['JUD', 'RUT'] });
  expect(await readAssignment(device)).toBe('Jude 1; Ruth 1–3');
});

test('extending an overdue plan returns to its pace', async () => {
  const device = await createFakeDevice();
  await seedPlan(device);
  await seedReads(device, ALL_CHAPTERS.slice(0, 929));
  device.clock.setTime('2028-02-01T10:00');
  await extendOverduePlan(device);
  expect((await readProgress(device)).plan).toMatchObject({
    startDate: '2027-01-14',
    lengthDays: 463,
  });
  expect(await readAssignment(device)).toBe('Matthew 1–4');
});

test('an extended plan is never longer than 1,825 days', async () => {
  const device = await createFakeDevice();
  await seedPlan(device, { lengthDays: 1825 });
  device.clock.setTime('2033-01-01T10:00');
  await extendOverduePlan(device);
  expect((await readProgress(device)).plan).toMatchObject({
    startDate: '2033-01-01',
    lengthDays: 1825,
  });
});

test('a plan on its last day is not extended', async () => {
  const device = await createFakeDevice();
  await seedPlan(device);
  device.clock.setTime('2028-01-13T10:00');
  await extendOverduePlan(device);
  expect((await readProgress(device)).plan?.lengthDays).toBe(365);
});
