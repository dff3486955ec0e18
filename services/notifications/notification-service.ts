import { resolveLocale } from '@/lib/settings/locale';
import { getLongRunInstant } from '@/lib/timer/timer-session';
import { getI18n } from '@/locales/i18n';
import type { AppContext } from '@/services/app-services';
import { getSettings } from '@/services/settings/settings-repository';
import { createTaskQueue } from '@/services/task-queue';
import { getOpenSession } from '@/services/timer/timer-repository';

/** The iOS widget schedules and cancels the notice under this id too. */
export const LONG_RUN_NOTICE_ID = 'timer-long-run';

export type NotificationContext = Pick<
  AppContext,
  'database' | 'clock' | 'notifier' | 'getDevicePreferences'
>;

const enqueueSync = createTaskQueue();

/** Replaces everything that is scheduled with what the current state calls for. */
export function syncNotifications(context: NotificationContext): Promise<void> {
  const { database, clock, notifier } = context;
  return enqueueSync(async () => {
    const settings = await database.read(getSettings);
    const session = await database.read(getOpenSession);
    await notifier.cancelAllNotifications();
    if ((await notifier.getPermissionStatus()) !== 'granted') return;
    const { t } = getI18n(
      resolveLocale(settings.locale, context.getDevicePreferences().languageCodes)
    );
    const triggerAt = session && getLongRunInstant(session);
    if (triggerAt && triggerAt > clock.getNow()) {
      await notifier.scheduleNotification(
        LONG_RUN_NOTICE_ID,
        triggerAt,
        t('timer.longRun.title'),
        t('timer.longRun.body')
      );
    }
  });
}

/** Shows the system's question if it has never been answered. */
export async function requestPermissionOnce(context: NotificationContext): Promise<void> {
  if ((await context.notifier.getPermissionStatus()) !== 'undetermined') return;
  await context.notifier.requestPermission();
  await syncNotifications(context);
}
