import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLocalization, useServices, useSettings } from '@/contexts/app-contexts';
import { useNotificationPermission } from '@/hooks/notifications/use-notification-permission';
import { useSaveSettings } from '@/hooks/settings/use-settings-mutations';
import { useOverlay } from '@/hooks/use-overlay';
import { toTimeOfDayInstant } from '@/lib/notifications/time-of-day';

export function ReminderSection() {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { formatTime } = useLocalization();
  const { reminderEnabled, reminderTime } = useSettings();
  const { mutate: saveSettings } = useSaveSettings();
  const permission = useNotificationPermission();
  const picker = useOverlay();

  const toggleReminder = (isOn: boolean) => {
    picker.close();
    saveSettings({ reminderEnabled: isOn });
    if (isOn) permission.requestPermission();
  };
  // A restored backup can switch reminders on before the system has asked.
  const isQuestionOpen =
    reminderEnabled && permission.status === 'undetermined' && !permission.isRequesting;

  return (
    <ListSection title={t('notifications.settings.title')}>
      <SwitchRow
        icon={Bell}
        title={t('notifications.settings.reminder')}
        subtitle={t('notifications.settings.reminderDescription')}
        isOn={reminderEnabled}
        onToggle={toggleReminder}
      />
      {permission.status === 'denied' && (
        <ListRow
          role="link"
          icon={BellOff}
          title={t('notifications.settings.allowInSystemSettings')}
          onPress={permission.openSystemSettings}
        />
      )}
      {isQuestionOpen && (
        <ListRow
          icon={BellOff}
          title={t('notifications.settings.allow')}
          onPress={permission.requestPermission}
        />
      )}
      {reminderEnabled && (
        <>
          <ListRow
            icon={Clock}
            title={t('notifications.settings.time')}
            value={formatTime(toTimeOfDayInstant(reminderTime))}
            onPress={picker.isOpen ? picker.close : picker.open}
          />
          {picker.isOpen && (
            <TimePicker
              time={reminderTime}
              label={t('notifications.settings.time')}
              onTimeChange={(time) => saveSettings({ reminderTime: time })}
              onClose={picker.close}
            />
          )}
        </>
      )}
    </ListSection>
  );
}
