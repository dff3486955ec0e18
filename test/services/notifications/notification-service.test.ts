import {
  LONG_RUN_NOTICE_ID,
  requestPermissionOnce,
  syncNotifications,
} from '@/services/notifications/notification-service';
import { saveSettings } from '@/services/settings/settings-service';
import { issueTimerCommand } from '@/services/timer/timer-command-service';
import type { FakeDevice } from '@/test/fakes/device';
import { seedPlan, seedReads, toChapters } from '@/test/support/bible-seed';
import { createOnboardedDevice } from '@/test/support/seed';

/** A one-year plan that starts today, with reminders at 20:00. */
async function createRemindedDevice() {
  const settings = { reminderEnabled: true, reminderTime: '20:00' };
  const device = await createOnboardedDevice({ settings });
  device.notifier.permissionStatus = 'granted';
  await seedPlan(device);
  return device;
}

async function listSyncedIds(device: FakeDevice): Promise<string[]> {
  await syncNotifications(device);
  return device.notifier.scheduled.map(({ id }) => id);
}

test('schedules 14 reminders, the first with today’s chapters', async () => {
  const device = await createRemindedDevice();
  expect(await listSyncedIds(device)).toHaveLength(14);
  expect(device.notifier.scheduled[0]).toEqual({
    id: 'reading-2027-01-14',
    triggerAt: new Date('2027-01-14T20:00'),
    title: 'Today’s Bible reading',
    body: 'Genesis 1–4',
  });
});

test('a finished day gets no reminder', async () => {
  const device = await createRemindedDevice();
  await seedReads(device, toChapters('GEN', 1, 2, 3, 4));
  await syncNotifications(device);
  expect(device.notifier.scheduled[0]).toMatchObject({
    id: 'reading-2027-01-15',
    body: 'Genesis 5–8',
  });
});

test('a reminder in free mode names no chapters', async () => {
  const device = await createRemindedDevice();
  await seedPlan(device, { type: 'free' });
  await syncNotifications(device);
  expect(device.notifier.scheduled[0]?.body).toBe('Take a moment to read the Bible.');
});

test('reminders and the channel follow the language', async () => {
  const device = await createRemindedDevice();
  await saveSettings(device, { locale: 'de' });
  await syncNotifications(device);
  expect(device.notifier.scheduled[0]?.body).toBe('1. Mose 1–4');
  expect(device.notifier.channelName).toBe('Erinnerungen');
});

test('the timer notice is scheduled beside the reminders', async () => {
  const device = await createRemindedDevice();
  await issueTimerCommand(device, { type: 'start' });
  const ids = await listSyncedIds(device);
  expect(ids).toHaveLength(15);
  expect(ids).toContain(LONG_RUN_NOTICE_ID);
});

test('switching reminders off keeps the timer notice', async () => {
  const device = await createRemindedDevice();
  await issueTimerCommand(device, { type: 'start' });
  await syncNotifications(device);
  await saveSettings(device, { reminderEnabled: false });
  expect(await listSyncedIds(device)).toEqual([LONG_RUN_NOTICE_ID]);
});

test('nothing is scheduled while permission is denied', async () => {
  const device = await createRemindedDevice();
  device.notifier.permissionStatus = 'denied';
  expect(await listSyncedIds(device)).toEqual([]);
});

test('calls that arrive during a sync share one further sync', async () => {
  const device = await createRemindedDevice();
  const firstSync = syncNotifications(device);
  await Promise.resolve();
  await Promise.all([firstSync, ...Array.from({ length: 20 }, () => syncNotifications(device))]);
  expect(device.notifier.cancelCount).toBe(2);
});

test('a failed read keeps the previous schedule and does not reject', async () => {
  const device = await createRemindedDevice();
  await syncNotifications(device);
  device.connection.shouldFail = (statement) => statement.includes('chapterReads');
  expect(await listSyncedIds(device)).toHaveLength(14);
});

test('one refused notification does not cost the others', async () => {
  const device = await createRemindedDevice();
  jest.spyOn(device.notifier, 'scheduleNotification').mockRejectedValueOnce(new Error('refused'));
  expect(await listSyncedIds(device)).toHaveLength(13);
});

test('a granted request schedules what was waiting for the permission', async () => {
  const device = await createRemindedDevice();
  device.notifier.permissionStatus = 'undetermined';
  await requestPermissionOnce(device);
  expect(device.notifier.scheduled).toHaveLength(14);
});

test('the channel is prepared before the permission is requested', async () => {
  const device = await createOnboardedDevice();
  const channelNames: (string | null)[] = [];
  device.notifier.requestPermission = async () => {
    channelNames.push(device.notifier.channelName);
    return 'denied';
  };
  await requestPermissionOnce(device);
  expect(channelNames).toEqual(['Reminders']);
});
