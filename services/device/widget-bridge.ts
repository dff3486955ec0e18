import { requireOptionalNativeModule } from 'expo';
import type { WidgetBridge } from '@/services/widgets/widget-bridge';

/** modules/ios/TimerWidgetBridge.swift */
interface BridgeModule extends Omit<WidgetBridge, 'subscribeToCommands'> {
  addListener(event: 'onCommandQueued', listener: () => void): { remove(): void };
}

/** Null in a build that lacks the native module. */
export function openDeviceWidgetBridge(): WidgetBridge | null {
  const nativeModule = requireOptionalNativeModule<BridgeModule>('TimerWidgetBridge');
  if (!nativeModule) return null;
  return {
    readPendingCommands: () => nativeModule.readPendingCommands(),
    publishSnapshot: (snapshotJson, acknowledgedIds) =>
      nativeModule.publishSnapshot(snapshotJson, acknowledgedIds),
    subscribeToCommands(listener) {
      const subscription = nativeModule.addListener('onCommandQueued', listener);
      return () => subscription.remove();
    },
  };
}
