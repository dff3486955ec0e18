import { useEffect } from 'react';
import { useServices } from '@/contexts/app-contexts';
import { useForegroundEffect } from '@/hooks/use-foreground-effect';
import { syncNotifications } from '@/services/notifications/notification-service';

/** Long enough to span a run of ticks, and short enough to end before the app is suspended. */
const READ_MARK_DEBOUNCE_MS = 500;

/** Keeps the scheduled notifications in step with the data, the date and the permission. */
export function useNotificationSync(): void {
  const services = useServices();
  useForegroundEffect(services.lifecycle, () => syncNotifications(services));

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const runSync = () => syncNotifications(services);
    runSync();
    const unsubscribe = services.database.subscribeToChanges((topics) => {
      if (topics.includes('timer') || topics.includes('settings')) {
        runSync();
      } else if (topics.includes('reading')) {
        clearTimeout(timeout);
        timeout = setTimeout(runSync, READ_MARK_DEBOUNCE_MS);
      }
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [services]);
}
