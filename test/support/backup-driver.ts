import type { FakeDevice } from '@/test/fakes/device';
import { createPickedFile } from '@/test/fakes/file-picker';
import { launchApp, tapControl } from './app-driver';

/** Launches the app on an onboarded `device` and picks a file with `text` in Settings. */
export async function pickFileInSettings(device: FakeDevice, text: string): Promise<void> {
  device.filePicker.selectedFile = createPickedFile(text);
  await launchApp(device);
  await tapControl('Settings');
  await tapControl('Import backup');
}

/** Launches the app on a new `device` and restores a file with `text` from onboarding. */
export async function restoreInOnboarding(device: FakeDevice, text: string): Promise<void> {
  device.filePicker.selectedFile = createPickedFile(text);
  await launchApp(device);
  await tapControl('Restore a backup');
  await tapControl('Restore');
}
