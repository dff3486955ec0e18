import { saveSettings } from '@/services/settings/settings-service';
import { createAndroidDevice, listNodes } from '@/test/support/android-widgets';
import { seedDay } from '@/test/support/seed';

const WIDGET_NAMES = ['SmallTimerWidget', 'MediumTimerWidget'] as const;

/** A pioneer with 24:15 in January, 1:45 of it today. */
async function createPioneerDevice(widgetSize?: { width: number; height: number }) {
  const device = await createAndroidDevice({ role: 'regular' }, widgetSize);
  await seedDay(device, '2027-01-05', { minutes: 1350 });
  await seedDay(device, '2027-01-14', { minutes: 105 });
  await device.launcher.requestUpdate();
  return device;
}

describe.each(WIDGET_NAMES)('%s', (name) => {
  test.each([
    ['idle', [], ['Start']],
    ['running', ['Start'], ['Stop', 'Pause']],
    ['paused', ['Start', 'Pause'], ['Stop', 'Resume']],
  ])('has the labelled buttons of the %s state', async (_state, presses, expectedLabels) => {
    const { launcher } = await createPioneerDevice();
    for (const label of presses) await launcher.pressButton(label);
    const labels = launcher.listButtons(name).map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(expectedLabels);
  });

  test('is drawn for light and for dark mode', async () => {
    const { launcher } = await createPioneerDevice();
    expect(launcher.getWidget(name, 'light').props.backgroundColor).toBe('#FFFFFF');
    expect(launcher.getWidget(name, 'dark').props.backgroundColor).toBe('#1D1C1A');
  });

  test('opens the app on a tap outside its buttons', async () => {
    const { launcher } = await createPioneerDevice();
    expect(launcher.getWidget(name).props.clickAction).toBe('OPEN_APP');
  });

  test("shows the new month's figures after the month has changed", async () => {
    const { launcher, clock } = await createPioneerDevice();
    clock.setTime('2027-02-01T00:10');
    await launcher.requestUpdate();
    expect(launcher.listTexts(name).slice(0, 2)).toEqual(['February', '0h']);
  });

  test('has no negative length before the launcher has reported its size', async () => {
    const { launcher } = await createPioneerDevice({ width: 0, height: 0 });
    const lengths = listNodes(launcher.getWidget(name))
      .flatMap(({ props }) => [props.width, props.height])
      .filter((length) => typeof length === 'number');
    expect(Math.min(...lengths)).toBe(0);
  });
});

test('the idle small widget tells a screen reader the progress of the month', async () => {
  const { launcher } = await createPioneerDevice();
  expect(launcher.getWidget('SmallTimerWidget').props.accessibilityLabel).toBe(
    'January: 24:15 of 50\u00a0h'
  );
});

test("a publisher's small widget shows the days in the ministry in place of a bar", async () => {
  const device = await createAndroidDevice();
  await seedDay(device, '2027-01-05', { minutes: 90 });
  await device.launcher.requestUpdate();
  expect(device.launcher.listTexts('SmallTimerWidget')).toEqual([
    'January',
    '1:30',
    '1 day in the ministry',
    'Start',
  ]);
});

test('the idle medium widget shows the month, the day and the time still needed', async () => {
  const { launcher } = await createPioneerDevice();
  expect(launcher.listTexts('MediumTimerWidget')).toEqual([
    ...['January', '24:15', 'of 50\u00a0h'],
    ...['Logged today', '1:45', '25:45 still needed', 'Start'],
  ]);
});

test('the paused medium widget shows the month, the elapsed time and the day', async () => {
  const { launcher, clock } = await createPioneerDevice();
  await launcher.pressButton('Start');
  clock.advanceMinutes(42.3);
  await launcher.pressButton('Pause');
  expect(launcher.listTexts('MediumTimerWidget')).toEqual([
    ...['January', '24:15', 'of 50\u00a0h'],
    ...['Paused', '0:42:18', '1:45 logged today'],
  ]);
});

test('a resumed timer shows when it resumed and the time before the pause', async () => {
  const { launcher, clock } = await createPioneerDevice();
  await launcher.pressButton('Start');
  clock.advanceMinutes(42);
  await launcher.pressButton('Pause');
  clock.advanceMinutes(8);
  await launcher.pressButton('Resume');
  expect(launcher.listTexts('SmallTimerWidget')).toEqual([
    '• Running',
    'since 10:05',
    'plus 0:42 earlier',
  ]);
});

test('a timer that has run since an earlier day names that day', async () => {
  const { launcher, clock } = await createPioneerDevice();
  await launcher.pressButton('Start');
  clock.setTime('2027-01-15T08:00');
  await launcher.requestUpdate();
  expect(launcher.listTexts('SmallTimerWidget')).toEqual(['• Running', 'since 9:15', '14 Jan']);
});

test("the widgets use the app's language", async () => {
  const device = await createPioneerDevice();
  await saveSettings(device, { locale: 'fr' });
  await device.launcher.requestUpdate();
  expect(device.launcher.listTexts('SmallTimerWidget')).toEqual(['Janvier', '24:15', 'Démarrer']);
});
