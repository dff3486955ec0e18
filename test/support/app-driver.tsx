import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import type { AppServices } from '@/services/app-services';
import type { FakeDevice } from '@/test/fakes/device';
import { FakePager } from '@/test/fakes/FakePager';
import { FakeTimePicker } from '@/test/fakes/FakeTimePicker';

const CONTROL_ROLES = /^(button|radio|switch|checkbox|tab|link)$/;
const FLUSH_ROUND_COUNT = 5;

/** Lets queued database work finish and the screens render its result and accept taps. */
export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(90));
  }
}

/** Starts a new app instance on `device`. One that is running is killed first, without notice. */
export async function launchApp(device: FakeDevice, overrides: Partial<AppServices> = {}) {
  await cleanup();
  const services = { ...device, Pager: FakePager, TimePicker: FakeTimePicker, ...overrides };
  await render(<App services={services} />);
  await flushUpdates();
}

export async function bringToForeground(device: FakeDevice): Promise<void> {
  await act(() => device.lifecycle.emitForeground());
  await flushUpdates();
}

/** Moves the device's clock and lets the displays tick once. */
export async function advanceMinutes(device: FakeDevice, minutes: number): Promise<void> {
  device.clock.advanceMinutes(minutes);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

export function findControl(name: string | RegExp) {
  return screen.findByRole(CONTROL_ROLES, { name });
}

export function queryControl(name: string | RegExp) {
  return screen.queryByRole(CONTROL_ROLES, { name });
}

export async function tapControl(name: string | RegExp): Promise<void> {
  await fireEvent.press(await findControl(name));
  await flushUpdates();
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  // A dialog can have the same label as its field.
  const field = (await screen.findAllByLabelText(label)).find(({ type }) => type === 'TextInput');
  if (!field) throw new Error(`no text field has the label ${label}`);
  await fireEvent.changeText(field, text);
}
