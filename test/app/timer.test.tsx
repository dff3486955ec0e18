import { fireEvent, screen } from '@testing-library/react-native';
import type { PagerProps } from '@/services/system/native-views';
import type { FakeDevice } from '@/test/fakes/device';
import { FakePager } from '@/test/fakes/FakePager';
import {
  advanceMinutes,
  findControl,
  launchApp,
  queryControl,
  tapControl,
} from '@/test/support/app-driver';
import { createOnboardedDevice, readDayMinutes, seedDay } from '@/test/support/seed';

const TODAY = '2027-01-14';

async function startTimer(device: FakeDevice) {
  await launchApp(device);
  await tapControl('Timer');
  await tapControl('Start');
}

async function runAndStopTimer(minutes: number, loggedMinutes = 0) {
  const device = await createOnboardedDevice();
  await seedDay(device, TODAY, { minutes: loggedMinutes });
  await startTimer(device);
  await advanceMinutes(device, minutes);
  await tapControl('Stop');
  return device;
}

test('acceptance 3: 52 minutes with a 10-minute pause add 0:45 to today', async () => {
  const device = await createOnboardedDevice();
  await startTimer(device);
  await advanceMinutes(device, 20);
  await tapControl('Pause');
  await advanceMinutes(device, 10);
  await tapControl('Resume');
  await advanceMinutes(device, 22);
  await tapControl('Stop');
  expect(queryControl('Time to add: 0:45')).toBeOnTheScreen();
  expect(screen.getByLabelText('On the timer: 0:42:00')).toBeOnTheScreen();
  await tapControl('Save');
  expect(await findControl('Thu 14: 0:45')).toBeOnTheScreen();
});

test('keeps running through an app kill after a one-tap start', async () => {
  const device = await createOnboardedDevice();
  await launchApp(device);
  await tapControl('Start timer');
  device.clock.advanceMinutes(95);
  await launchApp(device);
  expect(queryControl(/1:35:00.*Running/)).toBeOnTheScreen();
});

test('pauses from the bar above the tabs', async () => {
  const device = await createOnboardedDevice();
  await launchApp(device);
  await tapControl('Start timer');
  await advanceMinutes(device, 5);
  await tapControl('Pause');
  await advanceMinutes(device, 5);
  expect(queryControl(/0:05:00.*Paused/)).toBeOnTheScreen();
});

test('ticks without rendering Home again', async () => {
  const device = await createOnboardedDevice();
  const renderPager = jest.fn(FakePager);
  await launchApp(device, { Pager: (props: PagerProps) => renderPager(props) });
  await tapControl('Start timer');
  renderPager.mockClear();
  await advanceMinutes(device, 1);
  expect(screen.getByText('0:01:00')).toBeOnTheScreen();
  expect(renderPager).not.toHaveBeenCalled();
});

test('warns that 7:29 records no time', async () => {
  await runAndStopTimer(7 + 29 / 60);
  expect(screen.getByText(/no time is recorded/)).toBeOnTheScreen();
});

test('caps the day at 24:00 with a warning', async () => {
  await runAndStopTimer(60, 1410);
  await tapControl('Save');
  expect(screen.getByText(/only 0:30 counts/)).toBeOnTheScreen();
  expect(queryControl('Thu 14: 24:00')).toBeOnTheScreen();
});

test('commits the corrected result when the screen is left', async () => {
  const device = await runAndStopTimer(60);
  await tapControl('Decrease: Time to add');
  await tapControl('Close');
  expect(await readDayMinutes(device, TODAY)).toBe(45);
});

test('adds nothing after Discard', async () => {
  const device = await runAndStopTimer(60);
  await tapControl('Discard');
  await tapControl('Discard time');
  await tapControl('Close');
  expect(await readDayMinutes(device, TODAY)).toBe(0);
});

test('adds a result once when the app is killed on the result screen', async () => {
  const device = await runAndStopTimer(60);
  await launchApp(device);
  await launchApp(device);
  expect(screen.getByText('+1:00')).toBeOnTheScreen();
  expect(await readDayMinutes(device, TODAY)).toBe(60);
});

test('offers Discard for a result that was committed at launch', async () => {
  const device = await runAndStopTimer(60, 30);
  await launchApp(device);
  await tapControl('Discard');
  await tapControl('Discard time');
  expect(await findControl('Thu 14: 0:30')).toBeOnTheScreen();
});

test('keeps the result on screen when saving it fails', async () => {
  const device = await runAndStopTimer(60);
  device.connection.shouldFail = (statement) => statement === 'COMMIT';
  await tapControl('Save');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(queryControl('Time to add: 1:00')).toBeOnTheScreen();
});

test('schedules the notice for 12 hours of running time', async () => {
  const device = await createOnboardedDevice();
  await startTimer(device);
  await advanceMinutes(device, 60);
  await tapControl('Pause');
  await advanceMinutes(device, 30);
  await tapControl('Resume');
  expect(device.notifier.scheduled).toMatchObject([{ triggerAt: new Date('2027-01-14T21:45') }]);
});

test('runs although notifications are refused', async () => {
  const device = await createOnboardedDevice();
  device.notifier.permissionAnswer = 'denied';
  await startTimer(device);
  expect(queryControl('Stop')).toBeOnTheScreen();
  expect(device.notifier.scheduled).toEqual([]);
});

test('keeps running when a double tap on the play button lands on Pause', async () => {
  await launchApp(await createOnboardedDevice());
  await fireEvent.press(await findControl('Start timer'));
  await tapControl('Pause');
  expect(queryControl(/Running/)).toBeOnTheScreen();
});
