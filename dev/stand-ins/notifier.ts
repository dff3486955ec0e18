import { previewOptions } from '@/dev/preview-options';
import type { Notifier } from '@/services/notifications/notifier';

const permissionStatus = previewOptions.get('notifications') === 'denied' ? 'denied' : 'granted';

/** Delivers nothing. `?notifications=denied` refuses the permission. */
export const previewNotifier: Notifier = {
  prepareChannel: async () => undefined,
  scheduleNotification: async () => undefined,
  cancelAllNotifications: async () => undefined,
  getPermissionStatus: async () => permissionStatus,
  requestPermission: async () => permissionStatus,
  subscribeToTaps: () => () => undefined,
};
