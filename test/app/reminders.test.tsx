import { act, cleanup, screen } from '@testing-library/react-native';
import { LONG_RUN_NOTICE_ID } from '@/services/notifications/notification-service';
import type { PermissionStatus } from '@/services/notifications/notifier';
import {
  bringToForeground,
  findControl,
  flushUpdates,
  launchApp,
  queryControl,
  tapControl,
  typeText,
} from '@/test/support/app-driver';
import { createReaderDevice } from '@/test/support/bible-driver';

const DENIED_HINT = 'Allow notifications in system settings';

async function switchRemindersOn(permissionAnswer: PermissionStatus) {
  const device = await createReaderDevice({ plan: {} });
  device.notifier.permissionAnswer = permissionAnswer;
  await launchApp(device);
  await tapControl('Settings');
  await tapControl(/^Daily reminder/);
  return device;
}

/** Reminders are on at 20:00, for a plan that starts today. */
async function launchWithReminders(permissionStatus: PermissionStatus = 'granted') {
  const settings = { reminderEnabled: true, reminderTime: '20:00' };
  const device = await createReaderDevice({ plan: {}, settings });
  device.notifier.permissionStatus = permissionStatus;
  await launchApp(device);
  return device;
}

const waitForDebounce = () => act(() => jest.advanceTimersByTimeAsync(1000));

test('switching reminders on asks for permission and schedules 14 days', async () => {
  const { notifier } = await switchRemindersOn('granted');
  expect(notifier.scheduled).toHaveLength(14);
});

test('a refusal schedules nothing and links to the system settings', async () => {
  const { notifier, links } = await switchRemindersOn('denied');
  await tapControl(DENIED_HINT);
  expect(links.openSystemSettings).toHaveBeenCalledTimes(1);
  expect(notifier.scheduled).toEqual([]);
});

test('permission that is granted in the system settings applies on return', async () => {
  const device = await switchRemindersOn('denied');
  device.notifier.permissionStatus = 'granted';
  await bringToForeground(device);
  expect(queryControl(DENIED_HINT)).toBeNull();
  expect(device.notifier.scheduled).toHaveLength(14);
});

test('reminders that a backup switched on offer the system’s question', async () => {
  const { notifier } = await launchWithReminders('undetermined');
  await tapControl('Settings');
  await tapControl('Allow notifications');
  expect(notifier.scheduled).toHaveLength(14);
});

test('a new time moves the reminders', async () => {
  const { notifier } = await switchRemindersOn('granted');
  await tapControl(/^Reminder time/);
  await typeText('Reminder time', '19:30');
  await flushUpdates();
  expect(notifier.scheduled[0]?.triggerAt).toEqual(new Date('2027-01-14T19:30'));
});

test('a run of ticks reschedules once', async () => {
  const { notifier } = await launchWithReminders();
  await tapControl('Bible');
  notifier.cancelCount = 0;
  for (const chapter of [1, 2, 3, 4]) await tapControl(`Genesis ${chapter}`);
  await waitForDebounce();
  expect(notifier.cancelCount).toBe(1);
  expect(notifier.scheduled[0]?.body).toBe('Genesis 5–8');
});

test('a failed reschedule leaves a tick in place and shows no error', async () => {
  const { notifier } = await launchWithReminders();
  jest.spyOn(notifier, 'cancelAllNotifications').mockRejectedValue(new Error('injected fault'));
  await tapControl('Bible');
  await tapControl('Genesis 1');
  await waitForDebounce();
  expect(await findControl('Genesis 1')).toBeChecked();
  expect(screen.queryByText(/could not be saved/)).toBeNull();
});

test('a tap on a reminder opens the Bible tab from another screen', async () => {
  const { notifier } = await launchWithReminders();
  await tapControl('Settings');
  await act(() => notifier.tapNotification('reading-2027-01-14'));
  expect(await findControl('Bible')).toBeSelected();
});

test('a tap on a reminder opens the Bible tab when it launches the app', async () => {
  const device = await launchWithReminders();
  await cleanup();
  device.notifier.tapNotification('reading-2027-01-14');
  await launchApp(device);
  expect(await findControl('Bible')).toBeSelected();
});

test('a tap on the timer notice opens the Timer', async () => {
  const { notifier } = await launchWithReminders();
  await act(() => notifier.tapNotification(LONG_RUN_NOTICE_ID));
  expect(await screen.findByRole('heading', { name: 'Timer' })).toBeOnTheScreen();
});
