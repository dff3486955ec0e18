import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import { FailureScreen } from '@/app/screens/FailureScreen';
import { ToastHost } from '@/components/ui/ToastHost';
import { ServicesContext, SettingsContext, TodayContext } from '@/contexts/app-contexts';
import { invalidateTopics } from '@/hooks/query-client';
import { SETTINGS_QUERY_KEY } from '@/hooks/settings/use-settings-mutations';
import { useCurrentDate } from '@/hooks/use-current-date';
import { getSettings } from '@/services/settings/settings-repository';
import type { StartedApp } from '@/services/start-app';
import { PresentationProvider } from './PresentationProvider';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return <FailureScreen cause="crashed" onRetry={resetErrorBoundary} />;
}

export function LoadedApp({ context, settings: initialSettings }: StartedApp) {
  const { database } = context;
  const queryClient = useQueryClient();
  const today = useCurrentDate(context);
  const { data: settings } = useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: () => database.read(getSettings),
    initialData: initialSettings,
    meta: { topics: ['settings'] },
  });

  // Either one renders every screen anew, so it follows its control in a background render.
  const chosenLocale = useDeferredValue(settings.locale);
  const appearance = useDeferredValue(settings.appearance);

  useEffect(
    () => database.subscribeToChanges((topics) => invalidateTopics(queryClient, topics)),
    [database, queryClient]
  );

  return (
    <ServicesContext value={context}>
      <SettingsContext value={settings}>
        <TodayContext value={today}>
          <PresentationProvider
            services={context}
            chosenLocale={chosenLocale}
            appearance={appearance}
          >
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <RootNavigator />
              <ToastHost />
            </ErrorBoundary>
          </PresentationProvider>
        </TodayContext>
      </SettingsContext>
    </ServicesContext>
  );
}
