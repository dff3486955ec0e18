import { screen } from '@testing-library/react-native';
import { getSettings } from '@/services/settings/settings-repository';
import { createFakeDevice } from '@/test/fakes/device';
import { FakePager } from '@/test/fakes/FakePager';
import {
  findControl,
  launchApp,
  queryControl,
  tapControl,
  typeText,
} from '@/test/support/app-driver';
import { createOnboardedDevice, seedDay } from '@/test/support/seed';

async function finishOnboarding(name: string, role: RegExp) {
  await tapControl('Continue');
  await typeText('Name (optional)', name);
  await tapControl('Continue');
  await tapControl(role);
  await tapControl('Continue');
  await tapControl('Get started');
}

test('acceptance 1: a fresh install shows 0h for each day and no goal for a publisher', async () => {
  await launchApp(await createFakeDevice());
  await finishOnboarding('', /^Publisher/);
  expect(screen.getAllByRole('button', { name: /^\w+ \d+: 0h$/ })).toHaveLength(7);
  expect(screen.getByText('no goal').parent).toHaveTextContent('0hno goal');
});

test('applies the role from onboarding since September', async () => {
  await launchApp(await createFakeDevice());
  await finishOnboarding('', /^Regular Pioneer/);
  expect(screen.getByText('0h of 600 h')).toBeOnTheScreen();
});

test('stores the name from onboarding without surrounding spaces', async () => {
  const device = await createFakeDevice();
  await launchApp(device);
  await finishOnboarding(' Anna Keller ', /^Publisher/);
  expect((await device.database.read(getSettings)).name).toBe('Anna Keller');
});

test("starts in the first of the device's languages that it supports", async () => {
  await launchApp(await createFakeDevice({ preferences: { languageCodes: ['it', 'fr', 'de'] } }));
  expect(screen.getByText('Bienvenue')).toBeOnTheScreen();
});

test('switches language as soon as one is chosen', async () => {
  await launchApp(await createFakeDevice());
  await tapControl('Deutsch');
  expect(screen.getByText('Willkommen')).toBeOnTheScreen();
});

test('opens with the data intact on Retry after the database failed to open', async () => {
  const device = await createOnboardedDevice();
  await seedDay(device, '2027-01-14', { minutes: 90 });
  const openDatabase = jest.fn(device.openDatabase).mockRejectedValueOnce(new Error('disk I/O'));
  await launchApp(device, { openDatabase });
  expect(screen.getByText('Your records could not be opened')).toBeOnTheScreen();
  await tapControl('Retry');
  expect(await findControl('Thu 14: 1:30')).toBeOnTheScreen();
});

test('hides the splash screen when the database fails to open', async () => {
  const device = await createFakeDevice();
  await launchApp(device, { openDatabase: () => Promise.reject(new Error('disk I/O')) });
  expect(device.systemUi.hideSplashScreen).toHaveBeenCalled();
});

test('recovers on Retry from an error while rendering', async () => {
  // React reports the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Pager = jest.fn(FakePager).mockImplementation(() => {
    throw new Error('render failed');
  });
  await launchApp(await createOnboardedDevice(), { Pager: (props) => Pager(props) });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  Pager.mockImplementation(FakePager);
  await tapControl('Retry');
  expect(queryControl('Add time')).toBeOnTheScreen();
});
