import type { PermissionStatus } from '@/services/notifications/notifier';

interface ScheduledNotification {
  id: string;
  triggerAt: Date;
  title: string;
  body: string;
}

export function createFakeNotifier() {
  const notifier = {
    scheduled: [] as ScheduledNotification[],
    permissionStatus: 'undetermined' as PermissionStatus,
    /** What the user answers when asked. */
    permissionAnswer: 'granted' as PermissionStatus,
    async scheduleNotification(id: string, triggerAt: Date, title: string, body: string) {
      notifier.scheduled.push({ id, triggerAt, title, body });
    },
    async cancelAllNotifications() {
      notifier.scheduled = [];
    },
    getPermissionStatus: async () => notifier.permissionStatus,
    async requestPermission() {
      if (notifier.permissionStatus === 'undetermined') {
        notifier.permissionStatus = notifier.permissionAnswer;
      }
      return notifier.permissionStatus;
    },
  };
  return notifier;
}
