import { useEffect } from 'react';
import { useServices } from '@/contexts/app-contexts';
import { syncNotifications } from '@/services/notifications/notification-service';

/** Keeps the scheduled notifications in step with the data. */
export function useNotificationSync(): void {
  const services = useServices();
  useEffect(() => {
    // A failed sync is repeated by the next change.
    const runSync = () => syncNotifications(services).catch(() => undefined);
    runSync();
    return services.database.subscribeToChanges(runSync);
  }, [services]);
}
