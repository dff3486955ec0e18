import { screen } from '@testing-library/react-native';
import { launchApp, tapControl } from '@/test/support/app-driver';
import { createDeviceWith } from '@/test/support/backup';
import { readDayMinutes } from '@/test/support/seed';

const PROMPT = 'Time for a backup';

async function openSettings() {
  const device = await createDeviceWith({});
  await launchApp(device);
  await tapControl('Settings');
  return device;
}

async function launchWithOldRecords() {
  const device = await createDeviceWith({});
  device.clock.setTime('2027-02-20T09:00');
  await launchApp(device);
  expect(await screen.findByText(PROMPT)).toBeOnTheScreen();
  return device;
}

test('Settings shows when the last export was made', async () => {
  await openSettings();
  expect(screen.getByText('No export yet')).toBeOnTheScreen();
  await tapControl(/^Export backup/);
  expect(screen.getByText('Last export: 14 January 2027, 9:15')).toBeOnTheScreen();
});

test('a failed export says so', async () => {
  const device = await openSettings();
  device.shareSheet.isFailing = true;
  await tapControl(/^Export backup/);
  expect(screen.getByText(/^The backup could not be created/)).toBeOnTheScreen();
});

test('exporting from the prompt on Home removes the prompt', async () => {
  const device = await launchWithOldRecords();
  await tapControl('Export');
  expect(device.shareSheet.sharedFiles).toHaveLength(1);
  expect(screen.queryByText(PROMPT)).toBeNull();
});

test('a dismissed prompt stays away after a restart', async () => {
  const device = await createDeviceWith({ roleSettings: [] });
  device.clock.setTime('2027-02-20T09:00');
  await launchApp(device);
  await tapControl('Dismiss');
  await launchApp(device);
  expect(screen.queryByText(PROMPT)).toBeNull();
});

test('Delete all data returns to onboarding', async () => {
  const device = await openSettings();
  await tapControl('Delete all data');
  await tapControl('Delete everything');
  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
  expect(await readDayMinutes(device, '2027-01-11')).toBe(0);
});

test('cancelling Delete all data deletes nothing', async () => {
  const device = await openSettings();
  await tapControl('Delete all data');
  await tapControl('Cancel');
  expect(await readDayMinutes(device, '2027-01-11')).toBe(150);
});

test('About shows the version, the privacy statement and the credits', async () => {
  await openSettings();
  await tapControl('About');
  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Only the Reader and the links to jw\.org/)).toBeOnTheScreen();
  expect(screen.getByText(/from eBible\.org through the Free Use Bible API/)).toBeOnTheScreen();
});
