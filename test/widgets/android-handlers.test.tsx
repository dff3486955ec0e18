import * as fc from 'fast-check';
import { getOpenSession } from '@/services/timer/timer-repository';
import { createAndroidDevice, type WidgetNode } from '@/test/support/android-widgets';
import { ACTION_TYPES, createTimerModel, readMinutesByDate } from '@/test/support/timer-model';

async function startTimer() {
  const device = await createAndroidDevice();
  await device.launcher.pressButton('Start');
  return device;
}

describe('widget buttons', () => {
  test('add sessions of several days to their own days', async () => {
    const device = await createAndroidDevice();
    for (const startTime of ['2027-01-30T09:00', '2027-01-31T23:30', '2027-02-02T10:00']) {
      device.clock.setTime(startTime);
      await device.launcher.pressButton('Start');
      device.clock.advanceMinutes(60);
      await device.launcher.pressButton('Stop');
    }
    expect(await readMinutesByDate(device)).toEqual({
      '2027-01-30': 60,
      '2027-01-31': 60,
      '2027-02-02': 60,
    });
  });

  test('count a session once on a double tap of Stop', async () => {
    const device = await startTimer();
    device.clock.advanceMinutes(60);
    await Promise.all([device.launcher.pressButton('Stop'), device.launcher.pressButton('Stop')]);
    expect(await readMinutesByDate(device)).toEqual({ '2027-01-14': 60 });
  });

  test('ignore a Stop that was drawn for an earlier session', async () => {
    const { launcher, database } = await startTimer();
    const staleButton = launcher.getButton('Stop');
    await launcher.pressButton('Stop');
    await launcher.pressButton('Start');
    await launcher.pressNode(staleButton);
    expect(await database.read(getOpenSession)).toMatchObject({ state: 'running' });
  });

  test('give way to a message when the press cannot be stored', async () => {
    const { launcher, connection } = await createAndroidDevice();
    connection.shouldFail = (statement) => statement.startsWith('INSERT');
    await launcher.pressButton('Start');
    expect(launcher.listTexts('SmallTimerWidget')).toEqual(['Open the app to use the timer']);
  });
});

describe('12-hour notice', () => {
  test('is scheduled by Start', async () => {
    const { notifier } = await startTimer();
    expect(notifier.scheduled).toMatchObject([{ triggerAt: new Date('2027-01-14T21:15') }]);
  });

  test.each(['Pause', 'Stop'])('is cancelled by %s', async (label) => {
    const { launcher, notifier } = await startTimer();
    await launcher.pressButton(label);
    expect(notifier.scheduled).toEqual([]);
  });

  test('moves by the length of a pause', async () => {
    const { shade, clock, notifier } = await startTimer();
    await shade.pressAction('Pause');
    clock.advanceMinutes(30);
    await shade.pressAction('Resume');
    expect(notifier.scheduled).toMatchObject([{ triggerAt: new Date('2027-01-14T21:45') }]);
  });
});

describe('timer notification', () => {
  test('has a chronometer that leaves out the pauses', async () => {
    const { shade, clock } = await startTimer();
    clock.advanceMinutes(20);
    await shade.pressAction('Pause');
    clock.advanceMinutes(10);
    await shade.pressAction('Resume');
    expect(shade.notification?.android).toMatchObject({
      ongoing: true,
      showChronometer: true,
      timestamp: new Date('2027-01-14T09:25').getTime(),
    });
  });

  test('shows the elapsed time in place of the chronometer while paused', async () => {
    const { shade, clock } = await startTimer();
    clock.advanceMinutes(42.3);
    await shade.pressAction('Pause');
    expect(shade.notification?.title).toBe('Paused at 0:42:18');
    expect(shade.notification?.android?.showChronometer).toBeUndefined();
  });

  test('is removed by Stop', async () => {
    const { shade } = await startTimer();
    await shade.pressAction('Stop');
    expect(shade.notification).toBeNull();
  });

  test('returns with the first widget update after a reboot', async () => {
    const { shade, launcher } = await startTimer();
    shade.notification = null;
    await launcher.requestUpdate();
    expect(shade.notification).toMatchObject({ title: 'In the ministry' });
  });

  test('opens the activity that no icon change disables', async () => {
    const { shade } = await startTimer();
    expect(shade.notification?.android?.pressAction?.launchActivity).toMatch(/\.MainActivity$/);
  });
});

test('no sequence of Android presses, stale presses and crashes loses or doubles a minute', async () => {
  const labels = { start: 'Start', pause: 'Pause', resume: 'Resume', stop: 'Stop' };
  const stepArbitrary = fc.record({
    delayMinutes: fc.integer({ min: 0, max: 400 }),
    type: fc.constantFrom(...ACTION_TYPES),
    source: fc.constantFrom('widget', 'notification'),
    /** A crashed task is run again, as WorkManager does. */
    crashStatementIndex: fc.option(fc.nat(15), { freq: 2 }),
  });
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const device = await createAndroidDevice({ settings: { roundingMinutes: 1 } });
    const { launcher, shade, connection } = device;
    const model = createTimerModel(device);
    const lastDrawnButtons = new Map<unknown, WidgetNode>();

    for (const { delayMinutes, type, source, crashStatementIndex } of steps) {
      model.advanceMinutes(delayMinutes);
      const drawnButtons = launcher.listButtons();
      for (const node of drawnButtons) lastDrawnButtons.set(node.props.accessibilityLabel, node);
      // A button that is no longer drawn is stale, and the model ignores its action as well.
      const button = lastDrawnButtons.get(labels[type]);
      if (!button) continue;
      model.applyAction(type);

      if (source === 'notification' && type !== 'start' && drawnButtons.includes(button)) {
        await shade.pressAction(labels[type]);
        continue;
      }
      let statementIndex = 0;
      connection.shouldFail = () => statementIndex++ === crashStatementIndex;
      await launcher.pressNode(button);
      connection.shouldFail = () => false;
      if (crashStatementIndex !== null) await launcher.pressNode(button);
    }

    expect(await readMinutesByDate(device)).toEqual(model.minutesByDate);
  });
  await fc.assert(property, { seed: 20270114, numRuns: 60 });
});
