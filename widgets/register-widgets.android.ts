import { registerWidgetTaskHandler } from 'react-native-android-widget';
import notifee, { type Event, EventType } from 'react-native-notify-kit';
import { resolveLocale } from '@/lib/settings/locale';
import type { TimerAction } from '@/lib/timer/timer-command';
import { parseTimerAction } from '@/lib/widgets/timer-action';
import { getI18n } from '@/locales/i18n';
import type { AppServices } from '@/services/app-services';
import { syncNotifications } from '@/services/notifications/notification-service';
import type { ServiceContext } from '@/services/service-context';
import { coalesceCalls } from '@/services/task-queue';
import { issueTimerCommand } from '@/services/timer/timer-command-service';
import type { TimerWidgets } from '@/services/widgets/timer-widgets';
import { loadWidgetState } from '@/services/widgets/widget-state-service';
import { drawUnavailableWidgets, drawWidgets } from './android/draw-widgets';
import { updateTimerNotification } from './android/timer-notification';

type WidgetServices = Pick<
  AppServices,
  'openDatabase' | 'clock' | 'createId' | 'notifier' | 'getDevicePreferences'
>;

/** Android starts JavaScript without the app's screens to call the handlers registered here. */
export function registerWidgets(services: WidgetServices): TimerWidgets {
  const syncWidgets = coalesceCalls(async (context: ServiceContext) => {
    const state = await loadWidgetState(context, services.getDevicePreferences());
    await Promise.all([
      drawWidgets(state),
      // The widgets work without the notification.
      updateTimerNotification(state).catch(() => undefined),
    ]);
  });

  /** A null `action` only refreshes, which also restores the notification after a reboot. */
  async function runAction(action: TimerAction | null) {
    try {
      const context = { ...services, database: await services.openDatabase() };
      if (action) {
        await issueTimerCommand(context, action, 'external');
        await syncNotifications(context);
      }
      await syncWidgets(context);
    } catch {
      // A press that was not stored must not look accepted. The next sync restores the widgets.
      const { t } = getI18n(resolveLocale(null, services.getDevicePreferences().languageCodes));
      await drawUnavailableWidgets(t('widgets.unavailable'));
    }
  }

  async function handleNotificationEvent({ type, detail }: Event) {
    if (type !== EventType.ACTION_PRESS) return;
    const sessionId = detail.notification?.data?.sessionId;
    await runAction(parseTimerAction({ type: detail.pressAction?.id, sessionId }));
  }

  registerWidgetTaskHandler(async ({ widgetAction, clickActionData }) => {
    if (widgetAction !== 'WIDGET_DELETED') await runAction(parseTimerAction(clickActionData));
  });
  notifee.onBackgroundEvent(handleNotificationEvent);
  notifee.onForegroundEvent(handleNotificationEvent);
  return { syncWidgets };
}
