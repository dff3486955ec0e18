import type { AppServices } from '@/services/app-services';
import { openDeviceWidgetBridge } from '@/services/device/widget-bridge';
import { createBridgedWidgets } from '@/services/widgets/bridged-widgets';
import type { TimerWidgets } from '@/services/widgets/timer-widgets';

export function registerWidgets(services: Pick<AppServices, 'getDevicePreferences'>): TimerWidgets {
  const bridge = openDeviceWidgetBridge();
  // Without the bridge there are no widgets to sync, and the app's own timer still works.
  if (!bridge) return { syncWidgets: async () => undefined };
  return createBridgedWidgets(bridge, services.getDevicePreferences);
}
