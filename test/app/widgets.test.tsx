import { act, cleanup, screen } from '@testing-library/react-native';
import { createAndroidDevice } from '@/test/support/android-widgets';
import {
  advanceMinutes,
  bringToForeground,
  flushUpdates,
  launchApp,
  queryControl,
  tapControl,
} from '@/test/support/app-driver';
import { importText } from '@/test/support/backup';
import { createFileText } from '@/test/support/backup-records';
import { createIosDevice } from '@/test/support/ios-widgets';
import { readDayMinutes } from '@/test/support/seed';

async function expectRunningTimer(elapsedTime: string) {
  await tapControl('Timer');
  expect(screen.getByText('Running')).toBeOnTheScreen();
  expect(screen.getByText(elapsedTime)).toBeOnTheScreen();
}

describe('iOS widgets', () => {
  test('acceptance 4: a timer started from the widget is running when the app reopens', async () => {
    const device = await createIosDevice();
    await launchApp(device);
    await cleanup();
    device.bridge.pressButton('start');
    device.clock.advanceMinutes(42.3);
    await launchApp(device);
    await expectRunningTimer('0:42:18');
  });

  test('a command that is queued while the app is open takes effect at once', async () => {
    const device = await createIosDevice();
    await launchApp(device);
    await act(() => device.bridge.pressButton('start'));
    await flushUpdates();
    expect(queryControl('Pause')).toBeOnTheScreen();
  });

  test('the app shows the result of a session that was stopped from the widget', async () => {
    const device = await createIosDevice();
    device.bridge.pressButton('start');
    device.clock.advanceMinutes(42);
    device.bridge.pressButton('stop');
    await launchApp(device);
    expect(screen.getByText('Time added')).toBeOnTheScreen();
  });

  test('the widgets follow a day that is saved in the app', async () => {
    const device = await createIosDevice();
    await launchApp(device);
    await tapControl('Add time');
    await tapControl('+2 h');
    await tapControl('Save');
    expect(device.bridge.snapshot?.months[0]?.total).toBe('2:00');
  });

  test('the widgets follow a change of language', async () => {
    const device = await createIosDevice();
    await launchApp(device);
    await tapControl('Settings');
    await tapControl('Deutsch');
    expect(device.bridge.snapshot?.months[0]?.title).toBe('Januar');
  });

  test('the widgets follow an imported backup', async () => {
    const device = await createIosDevice();
    await launchApp(device);
    await act(() => importText(device, createFileText(), 'replace'));
    await flushUpdates();
    expect(device.bridge.snapshot?.months[0]?.total).toBe('2:30');
  });

  test('the widgets move to the new month while the app is open at midnight', async () => {
    const device = await createIosDevice({ now: '2027-01-31T23:59:59' });
    await launchApp(device);
    await advanceMinutes(device, 1);
    await flushUpdates();
    expect(device.bridge.snapshot?.months[0]?.title).toBe('February');
  });

  test('a failing acknowledgement is not retried in a loop', async () => {
    const device = await createIosDevice();
    device.bridge.pressButton('start');
    device.bridge.failingCall = 'publish';
    await launchApp(device);
    // One sync for the launch and one for the write of the imported command.
    expect(device.bridge.publishAttemptCount).toBe(2);
  });

  test("the app's timer works while the bridge is failing", async () => {
    const device = await createIosDevice();
    device.bridge.failingCall = 'read';
    await launchApp(device);
    await tapControl('Start timer');
    await tapControl('Timer');
    await advanceMinutes(device, 60);
    await tapControl('Stop');
    await tapControl('Save');
    expect(await readDayMinutes(device, '2027-01-14')).toBe(60);
  });
});

describe('Android widgets', () => {
  test('acceptance 4: a timer started from the widget is running when the app reopens', async () => {
    const device = await createAndroidDevice();
    await launchApp(device);
    await cleanup();
    await device.launcher.pressButton('Start');
    device.clock.advanceMinutes(42.3);
    await launchApp(device);
    await expectRunningTimer('0:42:18');
  });

  test('the widgets follow a timer that is started in the app', async () => {
    const device = await createAndroidDevice();
    await launchApp(device);
    await tapControl('Start timer');
    expect(device.launcher.listTexts('SmallTimerWidget')).toContain('since 9:15');
  });

  test('the notification appears once the permission dialog has closed', async () => {
    const device = await createAndroidDevice();
    device.notifier.permissionStatus = 'denied';
    await launchApp(device);
    await tapControl('Start timer');
    device.notifier.permissionStatus = 'granted';
    await bringToForeground(device);
    expect(device.shade.notification).toMatchObject({ title: 'In the ministry' });
  });

  test('the notification returns when the app opens after a reboot', async () => {
    const device = await createAndroidDevice();
    await device.launcher.pressButton('Start');
    device.shade.notification = null;
    await launchApp(device);
    expect(device.shade.notification).toMatchObject({ title: 'In the ministry' });
  });
});
