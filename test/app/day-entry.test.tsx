import { act, fireEvent, screen } from '@testing-library/react-native';
import { issueTimerCommand } from '@/services/timer/timer-command-service';
import { getOpenSession } from '@/services/timer/timer-repository';
import {
  findControl,
  flushUpdates,
  launchApp,
  queryControl,
  tapControl,
  typeText,
} from '@/test/support/app-driver';
import {
  createOnboardedDevice,
  type OnboardedOptions,
  readDayMinutes,
  seedDay,
} from '@/test/support/seed';

const TODAY = '2027-01-14';

async function openToday(options?: OnboardedOptions, minutes = 0) {
  const device = await createOnboardedDevice(options);
  await seedDay(device, TODAY, { minutes });
  await launchApp(device);
  await tapControl('Add time');
  return device;
}

async function typeDuration(hours: string, minutes: string) {
  await tapControl(/^Hours: /);
  await typeText('Hours', hours);
  await typeText('Minutes', minutes);
  await tapControl('Done');
}

test('acceptance 2: a saved day shows in its cell, the month total and the remaining hours', async () => {
  await launchApp(await createOnboardedDevice({ role: 'regular' }));
  await tapControl('Thu 14: 0h');
  await typeDuration('2', '30');
  for (let count = 0; count < 3; count += 1) await tapControl('Increase: Placements');
  await tapControl('Increase: Bible studies');
  await tapControl('Save');

  expect(await findControl('Thu 14: 2:30')).toBeOnTheScreen();
  expect(screen.getByText('47:30')).toBeOnTheScreen();
  expect(screen.getByText('2:30 of 600 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Placements: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Studies: 1')).toBeOnTheScreen();
});

test('logs a preset duration in three taps from Home', async () => {
  const device = await openToday();
  await tapControl('+2 h');
  await tapControl('Save');
  expect(await readDayMinutes(device, TODAY)).toBe(120);
});

test('repeats the 15-minute step while the button is held', async () => {
  await openToday();
  const button = await findControl('Increase: Hours');
  await fireEvent(button, 'longPress');
  for (let repeat = 0; repeat < 3; repeat += 1) await act(() => jest.advanceTimersByTime(120));
  await fireEvent(button, 'pressOut');
  await act(() => jest.advanceTimersByTime(1000));
  expect(queryControl('Hours: 1:00')).toBeOnTheScreen();
});

test.each(['-1', '2.5', '2,5', '25', 'two'])(
  'rejects %s as hours with a message',
  async (hours) => {
    await openToday();
    await typeDuration(hours, '0');
    expect(screen.getByText('Enter a whole number from 0 to 24.')).toBeOnTheScreen();
  }
);

test('rejects 24:01 as longer than a day', async () => {
  await openToday();
  await typeDuration('24', '1');
  expect(screen.getByText('A day has 24 hours at most.')).toBeOnTheScreen();
});

test('caps a quick addition at 24 hours with a warning', async () => {
  await openToday({}, 1410);
  await tapControl('+1 h');
  expect(queryControl('Hours: 24:00')).toBeOnTheScreen();
  expect(screen.getByText('The day was capped at 24 hours.')).toBeOnTheScreen();
});

test('keeps unsaved changes when the user declines to leave', async () => {
  await openToday();
  await tapControl('+1 h');
  await tapControl('Close');
  await tapControl('Keep editing');
  expect(queryControl('Hours: 1:00')).toBeOnTheScreen();
});

test('drops unsaved changes when the user confirms leaving', async () => {
  await openToday();
  await tapControl('+1 h');
  await tapControl('Close');
  await tapControl('Discard changes');
  expect(await findControl('Thu 14: 0h')).toBeOnTheScreen();
});

test('clears a day only after confirmation', async () => {
  const device = await openToday({}, 90);
  await tapControl('Clear day');
  expect(await readDayMinutes(device, TODAY)).toBe(90);
  await tapControl('Clear');
  expect(await findControl('Thu 14: 0h')).toBeOnTheScreen();
});

test('keeps the input and says so when the write fails', async () => {
  const device = await openToday();
  await typeText('Note', 'Territory 14');
  device.connection.shouldFail = (statement) => statement.startsWith('INSERT');
  await tapControl('Save');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Territory 14')).toBeOnTheScreen();
});

test('keeps timer minutes that land on the day while the form is open', async () => {
  const device = await openToday({}, 60);
  await tapControl('+30 min');
  await issueTimerCommand(device, { type: 'start' }, 'external');
  const sessionId = (await device.database.read(getOpenSession))?.id ?? '';
  device.clock.advanceMinutes(45);
  await issueTimerCommand(device, { type: 'stop', sessionId }, 'external');
  await flushUpdates();
  await tapControl('Done');
  await tapControl('Save');
  expect(await readDayMinutes(device, TODAY)).toBe(135);
});

test('offers hour credit to a regular pioneer', async () => {
  await openToday({ role: 'regular' });
  expect(queryControl(/Hour credit/)).toBeOnTheScreen();
});

test('offers no hour credit to a publisher', async () => {
  await openToday();
  expect(queryControl(/Hour credit/)).toBeNull();
});
