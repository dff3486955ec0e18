import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/app-contexts';
import { useServiceMutation } from '@/hooks/use-database';
import { useForegroundEffect } from '@/hooks/use-foreground-effect';
import { requestPermissionOnce } from '@/services/notifications/notification-service';

/** `status` is read again after a request and on return from the system settings. */
export function useNotificationPermission() {
  const { t } = useTranslation();
  const { notifier, lifecycle } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.getPermissionStatus(),
    staleTime: 0,
  });
  useForegroundEffect(lifecycle, refetch);

  const errorMessage = t('notifications.settings.permissionFailed');
  const request = useServiceMutation(async (context) => {
    await requestPermissionOnce(context);
    await refetch();
  }, errorMessage);
  const openSettings = useServiceMutation(({ links }) => links.openSystemSettings(), errorMessage);

  return {
    status,
    isRequesting: request.isPending,
    requestPermission: () => request.mutate(),
    openSystemSettings: () => openSettings.mutate(),
  };
}
