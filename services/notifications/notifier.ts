export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  scheduleNotification(id: string, triggerAt: Date, title: string, body: string): Promise<void>;
  /** Cancels everything that is scheduled, reminders and the timer notice alike. */
  cancelAllNotifications(): Promise<void>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
