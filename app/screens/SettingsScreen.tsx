import { useTranslation } from 'react-i18next';
import { BackupSection } from '@/components/backup/BackupSection';
import { ReminderSection } from '@/components/notifications/ReminderSection';
import { AppIconSection } from '@/components/settings/AppIconSection';
import { PreferenceSections } from '@/components/settings/PreferenceSections';
import { ProfileSection } from '@/components/settings/ProfileSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useStagedItems } from '@/hooks/use-staged-items';

const SECTIONS = Object.entries({
  ProfileSection,
  ReminderSection,
  PreferenceSections,
  AppIconSection,
  BackupSection,
});
const SECTION_BATCH_SIZE = 3;

function SettingsSections() {
  return useStagedItems(SECTIONS, SECTION_BATCH_SIZE).map(([key, Section]) => (
    <Section key={key} />
  ));
}

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <SettingsSections />
    </Screen>
  );
}
