import { screen } from '@testing-library/react-native';
import { listRoleSettings } from '@/services/ministry/role-repository';
import type { FakeDevice } from '@/test/fakes/device';
import {
  findControl,
  launchApp,
  queryControl,
  tapControl,
  typeText,
} from '@/test/support/app-driver';
import { createOnboardedDevice, seedDay, seedRole } from '@/test/support/seed';

async function openSettings(device: FakeDevice) {
  await launchApp(device);
  await tapControl('Settings');
}

const readRoles = (device: FakeDevice) => device.database.read(listRoleSettings);

describe('service year', () => {
  test('acceptance 5: an auxiliary March leaves the other months at 50 h and the year at 580 h', async () => {
    await launchApp(await createOnboardedDevice({ role: 'regular' }));
    await tapControl(/Service year 2026\/2027/);
    await tapControl(/^March/);
    await tapControl('Auxiliary Pioneer');
    await tapControl('Save');
    expect(await findControl(/^March 0h \/ 30 h Auxiliary Pioneer/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /0h \/ 50 h Regular Pioneer/ })).toHaveLength(11);
    expect(screen.getAllByText('0h of 580 h')).toHaveLength(2);
  });

  test('returns a month to the default role', async () => {
    const device = await createOnboardedDevice({ role: 'regular' });
    await seedRole(device, 'auxiliary', '2027-03', true);
    await launchApp(device);
    await tapControl(/Service year 2026\/2027/);
    await tapControl(/^March/);
    await tapControl('Use default role');
    expect(await findControl(/^March.*Regular Pioneer/)).toBeOnTheScreen();
  });

  test('shows an earlier year', async () => {
    const device = await createOnboardedDevice();
    await seedDay(device, '2026-08-31', { minutes: 90 });
    await launchApp(device);
    await tapControl(/Service year 2026\/2027/);
    await tapControl('Previous year');
    expect(await findControl(/^August 1:30/)).toBeOnTheScreen();
  });
});

describe('default role', () => {
  test('applies since September while no earlier month has activity', async () => {
    const device = await createOnboardedDevice();
    await openSettings(device);
    await tapControl(/^Default role/);
    await tapControl('Auxiliary Pioneer');
    await tapControl('15 h');
    await tapControl('Save');
    expect(await readRoles(device)).toMatchObject([{ fromMonth: '2026-09', monthlyGoalHours: 15 }]);
  });

  test('asks for the first month once an earlier month has activity', async () => {
    const device = await createOnboardedDevice();
    await seedDay(device, '2026-11-03', { minutes: 60 });
    await openSettings(device);
    await tapControl(/^Default role/);
    await tapControl('Regular Pioneer');
    expect(queryControl('Save')).toBeDisabled();
    await tapControl('From this month');
    await tapControl('Save');
    expect(await readRoles(device)).toMatchObject([{ fromMonth: '2027-01', role: 'regular' }]);
  });
});

describe('role history', () => {
  async function editRegularPioneerEntry() {
    const device = await createOnboardedDevice({ role: 'regular' });
    await openSettings(device);
    await tapControl('Role history');
    await tapControl(/^Regular Pioneer/);
    return device;
  }

  test('moves an entry to another month', async () => {
    const device = await editRegularPioneerEntry();
    await tapControl('Next month');
    await tapControl('Save');
    expect(await readRoles(device)).toMatchObject([{ fromMonth: '2026-10', role: 'regular' }]);
  });

  test('restores a removed entry on Undo', async () => {
    const device = await editRegularPioneerEntry();
    await tapControl('Remove');
    expect(await readRoles(device)).toEqual([]);
    await tapControl('Undo');
    expect(await readRoles(device)).toMatchObject([{ fromMonth: '2026-09', role: 'regular' }]);
  });
});

describe('preferences', () => {
  test('keeps the language after a restart', async () => {
    const device = await createOnboardedDevice();
    await openSettings(device);
    await tapControl('Français');
    await launchApp(device);
    expect(screen.getByText('Jeudi 14 janvier')).toBeOnTheScreen();
  });

  test('applies the dark appearance', async () => {
    const device = await createOnboardedDevice();
    await openSettings(device);
    await tapControl('Dark');
    expect(device.systemUi.applyAppearance).toHaveBeenLastCalledWith('dark', '#121211');
  });

  test('passes the rounding on to the timer', async () => {
    await openSettings(await createOnboardedDevice());
    await tapControl('5 min');
    await tapControl('Back');
    await tapControl('Timer');
    expect(screen.getByLabelText('Rounding: 5 min')).toBeOnTheScreen();
  });

  test('shows a choice before it is stored', async () => {
    const device = await createOnboardedDevice();
    await openSettings(device);
    device.database.read(() => new Promise(() => undefined));
    await tapControl('5 min');
    expect(await findControl('5 min')).toBeChecked();
  });

  test('takes back a choice that cannot be stored', async () => {
    const device = await createOnboardedDevice();
    await openSettings(device);
    device.connection.shouldFail = () => true;
    await tapControl('5 min');
    expect(await findControl('15 min')).toBeChecked();
  });

  test('keeps the typed name when saving it fails', async () => {
    const device = await createOnboardedDevice();
    await openSettings(device);
    await tapControl(/^Name/);
    await typeText('Shown on reports and PDFs', 'Anna');
    device.connection.shouldFail = (statement) => statement === 'COMMIT';
    await tapControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(screen.getByDisplayValue('Anna')).toBeOnTheScreen();
  });
});
