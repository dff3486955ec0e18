import { saveSettings } from '@/services/settings/settings-service';
import { issueTimerCommand } from '@/services/timer/timer-command-service';
import { getOpenSession } from '@/services/timer/timer-repository';
import { createIosDevice } from '@/test/support/ios-widgets';
import { seedDay, seedMonth, seedRole } from '@/test/support/seed';
import { readMinutesByDate } from '@/test/support/timer-model';

type IosDevice = Awaited<ReturnType<typeof createIosDevice>>;

function runSession({ bridge, clock }: IosDevice, minutes: number): string {
  const sessionId = bridge.pressButton('start');
  clock.advanceMinutes(minutes);
  bridge.pressButton('stop');
  return sessionId;
}

describe('command import', () => {
  test('adds sessions of several days to their own days', async () => {
    const device = await createIosDevice({ now: '2027-01-30T09:00' });
    runSession(device, 60);
    runSession(device, 30);
    device.clock.setTime('2027-01-31T23:30');
    runSession(device, 120);
    device.clock.setTime('2027-02-02T10:00');
    runSession(device, 45);
    device.clock.setTime('2027-02-05T08:00');
    await device.syncAfterRestart();
    expect(await readMinutesByDate(device)).toEqual({
      '2027-01-30': 90,
      '2027-01-31': 120,
      '2027-02-02': 45,
    });
  });

  test('keeps the date of the press after a change of time zone', async () => {
    const device = await createIosDevice({ now: '2027-03-01T00:30' });
    runSession(device, 60);
    setTimeZone('America/Los_Angeles');
    await device.syncAfterRestart();
    expect(await readMinutesByDate(device)).toEqual({ '2027-03-01': 60 });
  });

  test('acknowledges the commands that it has imported', async () => {
    const device = await createIosDevice();
    runSession(device, 60);
    await device.syncAfterRestart();
    expect(device.bridge.pendingCommands).toEqual([]);
  });

  test('counts a session once after a crash between commit and acknowledgement', async () => {
    const device = await createIosDevice();
    runSession(device, 60);
    device.bridge.failingCall = 'publish';
    await expect(device.syncAfterRestart()).rejects.toThrow('injected bridge publish fault');
    device.bridge.failingCall = null;
    await device.syncAfterRestart();
    expect(await readMinutesByDate(device)).toEqual({ '2027-01-14': 60 });
  });

  test('leaves the commands pending when their transaction fails', async () => {
    const device = await createIosDevice();
    runSession(device, 60);
    device.connection.shouldFail = (statement) => statement.includes('INTO dayEntries');
    await expect(device.syncAfterRestart()).rejects.toThrow('injected fault');
    expect(device.bridge.pendingCommands.map(({ type }) => type)).toEqual(['start', 'stop']);
  });

  test('leaves pending a command that is queued during the import', async () => {
    const device = await createIosDevice();
    device.bridge.pressButton('start');
    device.database.subscribeToChanges(() => device.bridge.pressButton('pause'));
    await device.syncAfterRestart();
    expect(device.bridge.pendingCommands.map(({ type }) => type)).toEqual(['pause']);
  });

  test('ignores the second press of a double tap on Start', async () => {
    const device = await createIosDevice();
    const sessionId = device.bridge.pressButton('start');
    device.bridge.pressButton('start');
    await device.syncAfterRestart();
    expect(device.bridge.snapshot?.session?.id).toBe(sessionId);
  });

  test('ignores a Stop from the Live Activity of an earlier session', async () => {
    const device = await createIosDevice();
    const earlierSessionId = runSession(device, 60);
    device.bridge.pressButton('start');
    device.bridge.pressButton('stop', earlierSessionId);
    await device.syncAfterRestart();
    expect(await device.database.read(getOpenSession)).toMatchObject({ state: 'running' });
  });

  test('continues in the widget a session that the app started', async () => {
    const device = await createIosDevice();
    await issueTimerCommand(device, { type: 'start' });
    await device.syncAfterRestart();
    device.clock.advanceMinutes(20);
    device.bridge.pressButton('pause');
    device.clock.advanceMinutes(10);
    device.bridge.pressButton('resume');
    device.clock.advanceMinutes(22);
    device.bridge.pressButton('stop');
    await device.syncAfterRestart();
    expect(await readMinutesByDate(device)).toEqual({ '2027-01-14': 45 });
  });

  test('publishes nothing when the queue cannot be read', async () => {
    const device = await createIosDevice();
    device.bridge.failingCall = 'read';
    await expect(device.syncAfterRestart()).rejects.toThrow('injected bridge read fault');
    expect(device.bridge.publishAttemptCount).toBe(0);
  });

  test('shares one run among the syncs that are requested together', async () => {
    const device = await createIosDevice();
    await Promise.all([1, 2, 3].map(() => device.timerWidgets.syncWidgets(device)));
    expect(device.bridge.publishAttemptCount).toBe(1);
  });
});

describe('snapshot', () => {
  test("has a pioneer's progress for this month", async () => {
    const device = await createIosDevice({ role: 'regular' });
    await seedMonth(device, '2027-01', '24:15');
    await device.syncAfterRestart();
    expect(device.bridge.snapshot?.months[0]).toEqual({
      month: '2027-01',
      title: 'January',
      total: '24:15',
      goal: 'of 50\u00a0h',
      fraction: 0.485,
      status: '25:45 still needed',
      accessibilityLabel: 'January: 24:15 of 50\u00a0h',
    });
  });

  test('has no fraction for a publisher', async () => {
    const device = await createIosDevice();
    await device.syncAfterRestart();
    expect(device.bridge.snapshot?.months[0]).toMatchObject({ goal: 'no goal', fraction: null });
  });

  test("has next month's own figures, across the end of the service year", async () => {
    const device = await createIosDevice({ role: 'regular', now: '2027-08-31T20:00' });
    await seedMonth(device, '2027-08', '48:00');
    await seedRole(device, 'auxiliary', '2027-09', true);
    await device.syncAfterRestart();
    expect(device.bridge.snapshot?.months[1]).toMatchObject({
      month: '2027-09',
      total: '0h',
      goal: 'of 30\u00a0h',
    });
  });

  test("names the date of today's figure", async () => {
    const device = await createIosDevice();
    await seedDay(device, '2027-01-14', { minutes: 105 });
    await device.syncAfterRestart();
    expect(device.bridge.snapshot?.today).toEqual({
      date: '2027-01-14',
      text: '1:45 logged today',
    });
  });

  test("is in the app's language", async () => {
    const device = await createIosDevice();
    await saveSettings(device, { locale: 'de' });
    await device.syncAfterRestart();
    expect(device.bridge.snapshot?.labels).toMatchObject({ stop: 'Stopp', sinceFormat: 'seit %@' });
  });

  test('is idle while a stopped session awaits its Save in the app', async () => {
    const device = await createIosDevice();
    const sessionId = device.bridge.pressButton('start');
    await device.syncAfterRestart();
    await issueTimerCommand(device, { type: 'stop', sessionId });
    await device.syncAfterRestart();
    expect(device.bridge.snapshot?.session).toBeNull();
  });

  test('gives the widget the id and threshold of the 12-hour notice', async () => {
    const device = await createIosDevice();
    await device.syncAfterRestart();
    expect(device.bridge.snapshot?.longRunNotice).toMatchObject({
      id: 'timer-long-run',
      thresholdMs: 43_200_000,
    });
  });
});
