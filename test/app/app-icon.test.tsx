import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '@/test/fakes/device';
import { findControl, launchApp, tapControl } from '@/test/support/app-driver';
import { createOnboardedDevice } from '@/test/support/seed';

async function openSettings(device: FakeDevice) {
  await launchApp(device);
  await tapControl('Settings');
}

test('switches to the chosen icon', async () => {
  const device = await createOnboardedDevice();
  await openSettings(device);
  await tapControl('Book');
  expect(device.appIconSwitcher.iconId).toBe('book');
});

test('remembers the choice when the switch closes the app', async () => {
  const device = await createOnboardedDevice();
  device.appIconSwitcher.setIcon = () => new Promise(() => undefined);
  await openSettings(device);
  await tapControl('Book');
  await openSettings(device);
  expect(await findControl('Book')).toBeChecked();
});

test('keeps the previous icon and says so when the system refuses', async () => {
  const device = await createOnboardedDevice();
  device.appIconSwitcher.isFailing = true;
  await openSettings(device);
  await tapControl('Book');
  expect(screen.getByText(/icon could not be changed/)).toBeOnTheScreen();
  expect(await findControl('Classic')).toBeChecked();
});

test('leaves the icon as it is when the choice cannot be stored', async () => {
  const device = await createOnboardedDevice();
  await openSettings(device);
  device.connection.shouldFail = (statement) => statement.startsWith('INSERT');
  await tapControl('Book');
  expect(device.appIconSwitcher.iconId).toBe('default');
});
