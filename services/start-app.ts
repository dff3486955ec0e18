import type { Settings } from '@/lib/settings/settings';
import type { AppContext, AppServices } from './app-services';
import { getSettings } from './settings/settings-repository';
import { recoverTimerResult } from './timer/timer-result-service';

export interface StartedApp {
  context: AppContext;
  settings: Settings;
}

/** Everything that has to happen before the first screen. */
export async function startApp(services: AppServices): Promise<StartedApp> {
  const context = { ...services, database: await services.openDatabase() };
  // If this write fails, the result stays open on the Timer screen and the app remains readable.
  await recoverTimerResult(context).catch(() => undefined);
  return { context, settings: await context.database.read(getSettings) };
}
