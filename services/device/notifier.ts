import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier, PermissionStatus } from '@/services/notifications/notifier';

const CHANNEL_ID = 'reminders';

// Shows notifications that arrive while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 and later report the `status` `denied` also before the first permission request. */
function toPermissionStatus(
  response: Notifications.NotificationPermissionsStatus
): PermissionStatus {
  if (response.granted) return response.status;
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export const deviceNotifier: Notifier = {
  async prepareChannel(name) {
    if (Platform.OS !== 'android') return;
    const importance = Notifications.AndroidImportance.DEFAULT;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
  },
  async scheduleNotification(id, triggerAt, title, body) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: CHANNEL_ID,
      },
    });
  },
  cancelAllNotifications: Notifications.cancelAllScheduledNotificationsAsync,
  getPermissionStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Notifications.requestPermissionsAsync()),
  subscribeToTaps(listener) {
    const reportTap = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    };
    reportTap(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
