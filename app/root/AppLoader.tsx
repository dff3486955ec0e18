import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { FailureScreen } from '@/app/screens/FailureScreen';
import type { AppServices } from '@/services/app-services';
import { startApp } from '@/services/start-app';
import { FONT_ASSETS } from '@/theme/fonts';
import { LoadedApp } from './LoadedApp';
import { PresentationProvider } from './PresentationProvider';

/** Keeps the splash screen up until the fonts and the database are ready, or have failed. */
export function AppLoader({ services }: { services: AppServices }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const startup = useQuery({
    queryKey: ['startup'],
    queryFn: () => startApp(services),
    structuralSharing: false,
  });
  const isReady = (areFontsLoaded || fontError !== null) && startup.isFetched;

  useEffect(() => {
    if (isReady) services.systemUi.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  if (startup.data) return <LoadedApp {...startup.data} />;
  return (
    <PresentationProvider services={services} chosenLocale={null} appearance="system">
      <FailureScreen cause="startupFailed" onRetry={startup.refetch} />
    </PresentationProvider>
  );
}
