import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
} from 'react-native-notify-kit';
import appConfig from '@/app.json';
import { formatElapsedTime } from '@/lib/dates/duration';
import { listTimerActions } from '@/lib/timer/timer-command';
import type { WidgetState } from '@/lib/widgets/widget-state';
import { THEMES } from '@/theme/tokens';

const NOTIFICATION_ID = 'timer';
const CHANNEL_ID = 'timer';
/** The launcher's alias would be valid only until the next icon change disables it. */
const LAUNCH_ACTIVITY = `${appConfig.expo.android.package}.MainActivity`;

/** Android's counterpart of the Live Activity. The system updates its chronometer. */
export async function updateTimerNotification({ session, t, dates }: WidgetState): Promise<void> {
  if (!session) return notifee.cancelNotification(NOTIFICATION_ID);

  // No sound is set. A lower importance would hide the notification from the lock screen.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: t('widgets.channelName'),
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false,
  });

  const { lastResumedAt, accumulatedMs } = session;
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: lastResumedAt
      ? t('widgets.inMinistry')
      : t('widgets.pausedAt', { duration: formatElapsedTime(accumulatedMs) }),
    body: t('timer.startedAt', { time: dates.formatTime(session.startedAt) }),
    data: { sessionId: session.id },
    android: {
      channelId: CHANNEL_ID,
      // The expo-notifications plugin generates this drawable.
      smallIcon: 'notification_icon',
      color: THEMES.light.colors.progress,
      category: AndroidCategory.STATUS,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      ...(lastResumedAt && {
        showChronometer: true,
        timestamp: Date.parse(lastResumedAt) - accumulatedMs,
      }),
      pressAction: { id: 'default', launchActivity: LAUNCH_ACTIVITY },
      actions: listTimerActions(session).map(({ type }) => ({
        title: t(`timer.${type}`),
        pressAction: { id: type },
      })),
    },
  });
}
