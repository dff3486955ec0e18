import type { Notifier } from '@/services/notifications/notifier';

export const previewNotifier: Notifier = {
  scheduleNotification: async () => undefined,
  cancelAllNotifications: async () => undefined,
  getPermissionStatus: async () => 'granted',
  requestPermission: async () => 'granted',
};
