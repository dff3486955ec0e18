export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  /** Creates or renames Android's notification channel. It precedes scheduling and asking. */
  prepareChannel(name: string): Promise<void>;
  scheduleNotification(id: string, triggerAt: Date, title: string, body: string): Promise<void>;
  /** Cancels everything that is scheduled, reminders and the timer notice alike. */
  cancelAllNotifications(): Promise<void>;
  /** `undetermined` until the user has answered the permission dialog once. */
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /**
   * Reports the id of each tapped notification, including the one that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: (id: string) => void): () => void;
}
