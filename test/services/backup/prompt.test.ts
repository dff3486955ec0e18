import { exportBackup } from '@/services/backup/export-service';
import { dismissExportPrompt, isExportDue } from '@/services/backup/prompt-service';
import type { FakeDevice } from '@/test/fakes/device';
import { createOnboardedDevice, seedDay } from '@/test/support/seed';

async function createDeviceWithEntry() {
  const device = await createOnboardedDevice({ now: '2027-01-01T09:00' });
  await seedDay(device, '2026-12-01', { minutes: 60 });
  return device;
}

function isDueOn({ database }: FakeDevice, today: string) {
  return database.read((sql) => isExportDue(sql, today));
}

test('an app without records never asks for an export', async () => {
  expect(await isDueOn(await createOnboardedDevice({ role: 'regular' }), '2030-01-01')).toBe(false);
});

test('the first export is due 30 days after the first record was entered', async () => {
  const device = await createDeviceWithEntry();
  expect(await isDueOn(device, '2027-01-30')).toBe(false);
  expect(await isDueOn(device, '2027-01-31')).toBe(true);
});

test('no export is due without a change since the last one', async () => {
  const device = await createDeviceWithEntry();
  await exportBackup(device);
  expect(await isDueOn(device, '2030-01-01')).toBe(false);
});

test('a deletion makes an export due 30 days after the last one', async () => {
  const device = await createDeviceWithEntry();
  device.clock.setTime('2027-03-01T23:30');
  await exportBackup(device);
  await seedDay(device, '2026-12-01', {});
  expect(await isDueOn(device, '2027-03-30')).toBe(false);
  expect(await isDueOn(device, '2027-03-31')).toBe(true);
});

test('an edit while the share sheet is open counts as not exported', async () => {
  const device = await createDeviceWithEntry();
  device.shareSheet.shareFile = () => seedDay(device, '2027-01-01', { minutes: 15 });
  await exportBackup(device);
  expect(await isDueOn(device, '2027-01-31')).toBe(true);
});

test('a dismissed prompt returns after 30 days', async () => {
  const device = await createDeviceWithEntry();
  device.clock.setTime('2027-03-01T09:00');
  await dismissExportPrompt(device);
  expect(await isDueOn(device, '2027-03-30')).toBe(false);
  expect(await isDueOn(device, '2027-03-31')).toBe(true);
});
