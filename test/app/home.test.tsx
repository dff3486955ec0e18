import { screen } from '@testing-library/react-native';
import {
  advanceMinutes,
  bringToForeground,
  launchApp,
  queryControl,
  tapControl,
  typeText,
} from '@/test/support/app-driver';
import { createOnboardedDevice, seedDay, seedMonth } from '@/test/support/seed';

async function swipeWeeks(direction: 'left' | 'right', weekCount: number) {
  for (let count = 0; count < weekCount; count += 1) await tapControl(`Swipe ${direction}`);
}

describe('week strip', () => {
  test('shows 4 to 10 January on a German device on Sunday 10 January', async () => {
    const preferences = { languageCodes: ['de'], regionCode: 'DE', firstWeekday: null };
    await launchApp(await createOnboardedDevice({ now: '2027-01-10T12:00', preferences }));
    expect(screen.getByText('4. – 10. Januar')).toBeOnTheScreen();
  });

  test('starts the week on Sunday where the device does', async () => {
    const preferences = { regionCode: 'US', firstWeekday: 0 };
    await launchApp(await createOnboardedDevice({ preferences }));
    expect(screen.getByText('January 10 – 16')).toBeOnTheScreen();
  });

  test.each([
    ['right', '6 – 12 July'],
    ['left', '19 – 25 July'],
  ] as const)('moves 27 weeks when swiped %s 27 times', async (direction, expected) => {
    await launchApp(await createOnboardedDevice());
    await swipeWeeks(direction, 27);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('shows the month of the visible week on the card', async () => {
    await launchApp(await createOnboardedDevice());
    await swipeWeeks('right', 2);
    expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
  });

  test('returns to today', async () => {
    await launchApp(await createOnboardedDevice());
    await tapControl('Next week');
    await tapControl('Today');
    expect(screen.getByText('11 – 17 January')).toBeOnTheScreen();
  });
});

describe('today', () => {
  test('moves to the new day, month and service year at midnight on 31 August', async () => {
    const device = await createOnboardedDevice({ now: '2027-08-31T23:59:59.500' });
    await launchApp(device);
    await advanceMinutes(device, 1);
    expect(await screen.findByText('Wednesday, 1 September')).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: 'September' })).toBeOnTheScreen();
    expect(screen.getByText('Service year 2027/2028')).toBeOnTheScreen();
  });

  test('catches up when the app returns to the foreground', async () => {
    const device = await createOnboardedDevice();
    await launchApp(device);
    device.clock.setTime('2027-01-19T08:00');
    await bringToForeground(device);
    expect(screen.getByHintText('Today, Tuesday, 19 January')).toBeOnTheScreen();
  });
});

describe('month card', () => {
  test('states the pace', async () => {
    const device = await createOnboardedDevice({ role: 'regular' });
    await seedMonth(device, '2027-01', '24:15');
    await launchApp(device);
    expect(screen.getByText('3:17 ahead')).toBeOnTheScreen();
    expect(screen.getByText('1:26 a day to finish')).toBeOnTheScreen();
  });

  test('does not celebrate on turning back to a month whose goal was reached', async () => {
    const device = await createOnboardedDevice({ role: 'auxiliary' });
    await seedMonth(device, '2026-12', '30:00');
    await launchApp(device);
    await swipeWeeks('right', 2);
    expect(screen.getByText('Goal reached')).toBeOnTheScreen();
    expect(device.haptics.playSuccess).not.toHaveBeenCalled();
  });

  test('celebrates once when a save reaches the goal', async () => {
    const device = await createOnboardedDevice({ role: 'auxiliary' });
    await seedMonth(device, '2027-01', '29:00');
    await launchApp(device);
    await tapControl('Add time');
    await tapControl('+1 h');
    await tapControl('Save');
    expect(screen.getByText('Goal reached')).toBeOnTheScreen();
    expect(device.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });
});

describe('earlier months', () => {
  test('shows the year pace only once the offer is answered', async () => {
    await launchApp(await createOnboardedDevice({ role: 'regular' }));
    expect(screen.queryByText(/220:58 behind/)).toBeNull();
    await tapControl('Dismiss');
    expect(screen.getByText(/220:58 behind/)).toBeOnTheScreen();
  });

  test('adds the entered totals to the year', async () => {
    await launchApp(await createOnboardedDevice({ role: 'regular' }));
    await tapControl('Add');
    await typeText('September 2026, Hours', '52');
    await typeText('October 2026, Hours', '48');
    await typeText('October 2026, Minutes', '30');
    await tapControl('Save');
    expect(screen.getByText('100:30 of 600 h')).toBeOnTheScreen();
  });

  test('does not save a total that is not a whole number', async () => {
    await launchApp(await createOnboardedDevice({ role: 'regular' }));
    await tapControl('Add');
    await typeText('September 2026, Hours', '52.5');
    expect(screen.getByText('Enter a whole number from 0 to 719.')).toBeOnTheScreen();
    expect(queryControl('Save')).toBeDisabled();
  });
});

test('opens an entry for editing from its note in the calendar', async () => {
  const device = await createOnboardedDevice();
  await seedDay(device, '2027-01-05', { minutes: 75, note: 'Territory 14' });
  await launchApp(device);
  await tapControl('Calendar');
  await tapControl(/Territory 14/);
  expect(queryControl('Hours: 1:15')).toBeOnTheScreen();
});
