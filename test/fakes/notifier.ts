import type { ScheduledNotification } from '@/lib/notifications/schedule';
import type { PermissionStatus } from '@/services/notifications/notifier';

export function createFakeNotifier() {
  let tapListener: ((id: string) => void) | null = null;
  let launchingId: string | null = null;
  const notifier = {
    scheduled: [] as ScheduledNotification[],
    channelName: null as string | null,
    /** Each reschedule cancels once. */
    cancelCount: 0,
    permissionStatus: 'undetermined' as PermissionStatus,
    /** What the user answers when asked. */
    permissionAnswer: 'granted' as PermissionStatus,
    async prepareChannel(name: string) {
      notifier.channelName = name;
    },
    async scheduleNotification(id: string, triggerAt: Date, title: string, body: string) {
      notifier.scheduled.push({ id, triggerAt, title, body });
    },
    async cancelAllNotifications() {
      notifier.scheduled = [];
      notifier.cancelCount += 1;
    },
    getPermissionStatus: async () => notifier.permissionStatus,
    async requestPermission() {
      if (notifier.permissionStatus === 'undetermined') {
        notifier.permissionStatus = notifier.permissionAnswer;
      }
      return notifier.permissionStatus;
    },
    subscribeToTaps(listener: (id: string) => void) {
      tapListener = listener;
      if (launchingId !== null) listener(launchingId);
      launchingId = null;
      return () => {
        tapListener = null;
      };
    },
    /** While the app is not running, the tap is reported after its next launch. */
    tapNotification(id: string) {
      if (tapListener) tapListener(id);
      else launchingId = id;
    },
  };
  return notifier;
}
