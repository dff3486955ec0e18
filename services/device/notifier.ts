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

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (Platform.OS !== 'android' || granted) return status;
  // Android answers alike before the first question and after one refusal. The channel tells the
  // two apart, as it is created just before asking.
  const wasAsked = (await Notifications.getNotificationChannelAsync(CHANNEL_ID)) !== null;
  return wasAsked || !canAskAgain ? 'denied' : 'undetermined';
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
  getPermissionStatus,
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,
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
