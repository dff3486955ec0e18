import { useEffect } from 'react';
import { useServices, useToday } from '@/contexts/app-contexts';
import type { DataTopic } from '@/services/database/database';

const WIDGET_TOPICS: readonly DataTopic[] = ['timer', 'ministry', 'settings'];

/** Keeps the widgets in step with the app, and the app with the widgets' commands. */
export function useWidgetSync(): void {
  const services = useServices();
  const today = useToday();

  // `today` is a dependency so that a new day syncs too.
  useEffect(() => {
    const { database, lifecycle, timerWidgets } = services;
    // A failed sync loses nothing and is repeated by the next trigger; the app's timer goes on.
    const runSync = () => timerWidgets.syncWidgets(services).catch(() => undefined);
    const unsubscribers = [
      database.subscribeToChanges((topics) => {
        if (topics.some((topic) => WIDGET_TOPICS.includes(topic))) runSync();
      }),
      // Also follows Android's permission dialog, after which the timer notification can be posted.
      lifecycle.subscribeToForeground(runSync),
      timerWidgets.subscribeToCommands?.(runSync),
    ];
    runSync();
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe?.();
    };
  }, [services, today]);
}
