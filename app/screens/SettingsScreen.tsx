import { useTranslation } from 'react-i18next';
import { BackupSection } from '@/components/backup/BackupSection';
import { ReminderSection } from '@/components/notifications/ReminderSection';
import { AppIconSection } from '@/components/settings/AppIconSection';
import { PreferenceSections } from '@/components/settings/PreferenceSections';
import { ProfileSection } from '@/components/settings/ProfileSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ProfileSection />
      <ReminderSection />
      <PreferenceSections />
      <AppIconSection />
      <BackupSection />
    </Screen>
  );
}
