import * as Notifications from 'expo-notifications';
import type { Notifier } from '@/services/notifications/notifier';

export const deviceNotifier: Notifier = {
  async scheduleNotification(id, triggerAt, title, body) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerAt },
    });
  },
  cancelAllNotifications: Notifications.cancelAllScheduledNotificationsAsync,
  getPermissionStatus: async () => (await Notifications.getPermissionsAsync()).status,
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,
};
