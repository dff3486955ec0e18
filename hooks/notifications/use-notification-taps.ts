import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '@/contexts/app-contexts';
import { isReminderId } from '@/lib/notifications/schedule';
import { LONG_RUN_NOTICE_ID } from '@/services/notifications/notification-service';

/** A tap on a reminder opens the Bible tab, and one on the timer notice opens the Timer. */
export function useNotificationTaps(): void {
  const { notifier } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      notifier.subscribeToTaps((id) => {
        if (isReminderId(id)) navigation.navigate('Tabs', { screen: 'Bible' }, { pop: true });
        if (id === LONG_RUN_NOTICE_ID) navigation.navigate('Timer');
      }),
    [notifier, navigation]
  );
}
