import { createBridgedWidgets } from '@/services/widgets/bridged-widgets';
import { createFakeWidgetBridge } from '@/test/fakes/widget-bridge';
import { createOnboardedDevice, type OnboardedOptions } from './seed';

/** A device with the real iOS widget sync in front of a fake bridge. */
export async function createIosDevice(options?: OnboardedOptions) {
  const device = await createOnboardedDevice(options);
  const bridge = createFakeWidgetBridge(device.clock);
  const createWidgets = () => createBridgedWidgets(bridge, device.getDevicePreferences);
  return {
    ...device,
    bridge,
    timerWidgets: createWidgets(),
    /** The sync of a newly started app, which has nothing in memory. */
    syncAfterRestart: () => createWidgets().syncWidgets(device),
  };
}
