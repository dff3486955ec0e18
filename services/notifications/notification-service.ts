import {
  createReminderNotification,
  type ScheduledNotification,
} from '@/lib/notifications/schedule';
import { listReadingReminders } from '@/lib/reading/reminders';
import { type Locale, resolveLocale } from '@/lib/settings/locale';
import type { Settings } from '@/lib/settings/settings';
import { getLongRunInstant } from '@/lib/timer/timer-session';
import { getI18n } from '@/locales/i18n';
import type { AppContext } from '@/services/app-services';
import { loadReadingProgress } from '@/services/reading/progress-service';
import { getSettings } from '@/services/settings/settings-repository';
import { coalesceCalls } from '@/services/task-queue';
import { getOpenSession } from '@/services/timer/timer-repository';
import type { Notifier } from './notifier';

/** The iOS widget schedules and cancels the notice under this id too. */
export const LONG_RUN_NOTICE_ID = 'timer-long-run';

type NotificationContext = Pick<
  AppContext,
  'database' | 'clock' | 'notifier' | 'getDevicePreferences'
>;

const syncsByNotifier = new WeakMap<Notifier, (context: NotificationContext) => Promise<void>>();

function getLocale(context: NotificationContext, settings: Settings): Locale {
  return resolveLocale(settings.locale, context.getDevicePreferences().languageCodes);
}

function prepareChannel({ notifier }: NotificationContext, locale: Locale): Promise<void> {
  return notifier.prepareChannel(getI18n(locale).t('notifications.channelName'));
}

async function listTimerNotices(
  { database, clock }: NotificationContext,
  locale: Locale
): Promise<ScheduledNotification[]> {
  const session = await database.read(getOpenSession);
  const triggerAt = session && getLongRunInstant(session);
  if (!triggerAt || triggerAt <= clock.getNow()) return [];
  const { t } = getI18n(locale);
  const text = { title: t('timer.longRun.title'), body: t('timer.longRun.body') };
  return [{ id: LONG_RUN_NOTICE_ID, triggerAt, ...text }];
}

async function listReminders(
  { database, clock }: NotificationContext,
  { reminderEnabled, reminderTime }: Settings,
  locale: Locale
): Promise<ScheduledNotification[]> {
  if (!reminderEnabled) return [];
  const { plan, reads } = await database.read(loadReadingProgress);
  return listReadingReminders({ plan, reads, reminderTime, now: clock.getNow() }).map((reminder) =>
    createReminderNotification(reminder, locale, getI18n(locale).t)
  );
}

async function replaceSchedule(context: NotificationContext): Promise<void> {
  const { database, notifier } = context;
  if ((await notifier.getPermissionStatus()) !== 'granted') {
    return notifier.cancelAllNotifications();
  }
  const settings = await database.read(getSettings);
  const locale = getLocale(context, settings);
  const notifications = [
    ...(await listTimerNotices(context, locale)),
    ...(await listReminders(context, settings, locale)),
  ];
  await prepareChannel(context, locale);
  await notifier.cancelAllNotifications();
  await Promise.allSettled(
    notifications.map(({ id, triggerAt, title, body }) =>
      notifier.scheduleNotification(id, triggerAt, title, body)
    )
  );
}

/**
 * Replaces everything that is scheduled with what the current state requires. Calls made while
 * a sync is waiting share it. Never rejects: the next change or foreground repeats a failed sync.
 */
export function syncNotifications(context: NotificationContext): Promise<void> {
  const sync = syncsByNotifier.get(context.notifier) ?? coalesceCalls(replaceSchedule);
  syncsByNotifier.set(context.notifier, sync);
  return sync(context).catch(() => undefined);
}

/** Shows the system's permission dialog while the status is `undetermined`. */
export async function requestPermissionOnce(context: NotificationContext): Promise<void> {
  const { database, notifier } = context;
  if ((await notifier.getPermissionStatus()) !== 'undetermined') return;
  await prepareChannel(context, getLocale(context, await database.read(getSettings)));
  await notifier.requestPermission();
  await syncNotifications(context);
}
