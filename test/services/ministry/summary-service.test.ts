import { getMonthPace, getYearPace } from '@/lib/ministry/pace';
import { needsEarlierTotals } from '@/lib/ministry/year-summary';
import { saveDefaultRole } from '@/services/ministry/role-service';
import { loadMonthSummary, loadYearSummary } from '@/services/ministry/summary-service';
import { saveMonthlyReport } from '@/services/reports/report-service';
import type { FakeDevice } from '@/test/fakes/device';
import { createOnboardedDevice, seedMonth, seedRole, toMinutes } from '@/test/support/seed';

const createPioneerDevice = () => createOnboardedDevice({ role: 'regular' });
const readYear = (device: FakeDevice) => device.database.read((sql) => loadYearSummary(sql, 2026));
const readJanuary = (device: FakeDevice) =>
  device.database.read((sql) => loadMonthSummary(sql, '2027-01'));

async function readGoals(device: FakeDevice) {
  return (await readYear(device)).months.map((month) => month.monthlyGoalHours);
}

describe('goals', () => {
  test('counts months before the first role as publisher months', async () => {
    const device = await createOnboardedDevice();
    await seedRole(device, 'special', '2027-06');
    expect(await readGoals(device)).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 100, 100, 100]);
  });

  test('takes the latest default role from before the service year', async () => {
    const device = await createOnboardedDevice();
    await seedRole(device, 'special', '2019-01');
    await seedRole(device, 'auxiliary', '2021-01');
    await seedRole(device, 'regular', '2026-08', true);
    expect((await readYear(device)).progress.goalHours).toBe(360);
  });

  test('prefers an override to a default role that starts in the same month', async () => {
    const device = await createPioneerDevice();
    await seedRole(device, 'auxiliary', '2026-09', true);
    expect((await readGoals(device)).slice(0, 2)).toEqual([30, 50]);
  });

  test('replaces past defaults and keeps planned ones when a role is set since September', async () => {
    const device = await createOnboardedDevice();
    await seedRole(device, 'auxiliary', '2026-11');
    await seedRole(device, 'special', '2027-08');
    await saveDefaultRole(device, { role: 'regular', monthlyGoalHours: 50, fromMonth: '2026-09' });
    expect(await readGoals(device)).toEqual([50, 50, 50, 50, 50, 50, 50, 50, 50, 50, 50, 100]);
  });

  test('has 0:03 remaining and is not reached at 599:57 of 600 hours', async () => {
    const device = await createPioneerDevice();
    await seedMonth(device, '2026-10', '599:57');
    expect((await readYear(device)).progress).toMatchObject({
      remainingMinutes: 3,
      isReached: false,
    });
  });

  test('shows the regular pioneer months alone in a mixed year', async () => {
    const device = await createOnboardedDevice();
    await seedRole(device, 'regular', '2027-03');
    await seedMonth(device, '2027-02', '40:00');
    await seedMonth(device, '2027-03', '20:00');
    expect(await readYear(device)).toMatchObject({
      progress: { countedMinutes: 3600, goalHours: 300 },
      regularPioneerProgress: { countedMinutes: 1200, goalHours: 300 },
    });
  });

  test('has no subtotal in a year of regular pioneer months only', async () => {
    expect((await readYear(await createPioneerDevice())).regularPioneerProgress).toBeNull();
  });
});

describe('hour credit', () => {
  test.each([
    ['40:00', '30:00', '55:00'],
    ['60:00', '10:00', '60:00'],
    ['0:00', '80:00', '55:00'],
    ['20:00', '10:00', '30:00'],
  ])('counts %s field time and %s credit as %s', async (fieldTime, creditTime, expected) => {
    const device = await createPioneerDevice();
    await seedMonth(device, '2027-01', fieldTime, creditTime);
    expect((await readJanuary(device)).progress.countedMinutes).toBe(toMinutes(expected));
  });

  test('counts all credit in a month that is marked so', async () => {
    const device = await createPioneerDevice();
    await seedMonth(device, '2027-01', '40:00', '30:00');
    await saveMonthlyReport(device, { month: '2027-01', changes: { creditCountsInFull: true } });
    expect((await readJanuary(device)).progress.countedMinutes).toBe(4200);
  });
});

describe('pace', () => {
  test('is 3:17 ahead and needs 1:26 a day with 24:15 of 50 hours on 14 January', async () => {
    const device = await createPioneerDevice();
    await seedMonth(device, '2027-01', '24:15');
    expect(getMonthPace(await readJanuary(device), '2027-01-14')).toEqual({
      aheadMinutes: 197,
      neededMinutes: 86,
    });
  });

  test('needs the remaining 3:00 on the last day of the month', async () => {
    const device = await createPioneerDevice();
    await seedMonth(device, '2027-01', '47:00');
    expect(getMonthPace(await readJanuary(device), '2027-01-31')?.neededMinutes).toBe(180);
  });

  test("expects the finished months' goals plus this month's share for the year", async () => {
    const device = await createPioneerDevice();
    await seedMonth(device, '2026-10', '200:00');
    expect(getYearPace(await readYear(device), '2027-01-14')).toEqual({
      aheadMinutes: -1258,
      neededMinutes: 3000,
    });
  });

  test('has no pace for a month that has ended', async () => {
    expect(getMonthPace(await readJanuary(await createPioneerDevice()), '2027-02-01')).toBeNull();
  });
});

describe('declared totals', () => {
  test.each([
    ['10:00', 3000],
    ['52:00', 3120],
  ])('takes the larger of 50:00 declared and %s logged', async (loggedTime, expected) => {
    const device = await createPioneerDevice();
    await saveMonthlyReport(device, { month: '2027-01', changes: { declaredMinutes: 3000 } });
    await seedMonth(device, '2027-01', loggedTime);
    expect((await readJanuary(device)).fieldMinutes).toBe(expected);
  });

  test('are not asked of a publisher', async () => {
    const year = await readYear(await createOnboardedDevice());
    expect(needsEarlierTotals(year, '2027-01', null)).toBe(false);
  });
});
