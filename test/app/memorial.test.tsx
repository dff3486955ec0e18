import { screen } from '@testing-library/react-native';
import { bringToForeground, findControl, tapControl } from '@/test/support/app-driver';
import { openBibleTab } from '@/test/support/bible-driver';

async function openMemorial(now?: string) {
  const device = await openBibleTab({ now });
  await tapControl(/^Memorial reading/);
  return device;
}

test('the Bible tab counts the days to the Memorial', async () => {
  await openBibleTab();
  expect(screen.getByText('Monday, 22 March · in 67 days')).toBeOnTheScreen();
});

test('a tick shows before it is stored', async () => {
  const device = await openMemorial();
  device.database.read(() => new Promise(() => undefined));
  await tapControl('Mark 14:3-9');
  expect(await findControl('Mark 14:3-9')).toBeChecked();
});

test('a tick that cannot be stored is taken back', async () => {
  const device = await openMemorial();
  device.connection.shouldFail = (statement) => statement.includes('INTO memorialReads');
  await tapControl('Mark 14:3-9');
  expect(await findControl('Mark 14:3-9')).not.toBeChecked();
});

test('a ticked passage counts for its own year only', async () => {
  const device = await openMemorial();
  await tapControl('Mark 14:3-9');
  expect(screen.getByText(/1 of 39 passages read/)).toBeOnTheScreen();
  device.clock.setTime('2028-01-14T09:00');
  await bringToForeground(device);
  expect(await findControl('Mark 14:3-9')).not.toBeChecked();
});

test('a year that is not bundled shows the latest one with a notice', async () => {
  await openMemorial('2031-01-14T09:00');
  expect(screen.getByText(/you see the readings for 2029/)).toBeOnTheScreen();
});

test('the Reader sets off exactly the verses of a passage', async () => {
  await openMemorial();
  await tapControl('Open Mark 14:1-2');
  expect(screen.getByLabelText('Mark 14:1-2')).toHaveTextContent('¹ [en MRK 14:1] ² [en MRK 14:2]');
});

test('a passage continues into its next chapter and is marked there', async () => {
  await openMemorial();
  await tapControl('Open John 11:55–12:1');
  await tapControl('Continue with John 12');
  expect(screen.getByLabelText('John 11:55–12:1')).toHaveTextContent('¹ [en JHN 12:1]');
  await tapControl('Mark read');
  await tapControl('Back');
  expect(await findControl('John 11:55–12:1')).toBeChecked();
});
