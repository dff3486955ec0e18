import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import History from 'lucide-react-native/icons/history';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { DefaultRoleForm } from '@/components/roles/DefaultRoleForm';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { QueryContent } from '@/components/ui/QueryContent';
import { Sheet } from '@/components/ui/Sheet';
import { TextDialog } from '@/components/ui/TextDialog';
import { useLocalization, useSettings } from '@/contexts/app-contexts';
import { useRoleSettings } from '@/hooks/ministry/use-roles';
import { useCurrentMonth, useMonthOverview } from '@/hooks/ministry/use-summaries';
import { useSaveSettings } from '@/hooks/settings/use-settings-mutations';
import { useOverlay } from '@/hooks/use-overlay';
import { findDefaultSetting, toRoleGoal } from '@/lib/ministry/roles';
import { MAX_NAME_LENGTH } from '@/lib/settings/settings';

export function ProfileSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useSettings();
  const { formatDate } = useLocalization();
  const currentMonth = useCurrentMonth();
  const overview = useMonthOverview(currentMonth);
  const roleSettings = useRoleSettings();
  const saveSettings = useSaveSettings();
  const nameDialog = useOverlay();
  const roleSheet = useOverlay();

  const defaultSetting = findDefaultSetting(roleSettings.data ?? [], currentMonth);
  const roleGoal = toRoleGoal(defaultSetting);
  const roleName = roleSettings.isSuccess ? t(`roles.name.${roleGoal.role}`) : '';
  const roleStart =
    defaultSetting && t('roles.from', { month: formatDate(defaultSetting.fromMonth, 'monthYear') });

  return (
    <>
      <ListSection>
        <ListRow
          icon={UserRound}
          title={t('settings.name')}
          subtitle={name || t('settings.noName')}
          onPress={nameDialog.open}
        />
        <ListRow
          icon={Briefcase}
          title={t('roles.defaultRole')}
          subtitle={roleStart ? `${roleName} · ${roleStart}` : roleName}
          onPress={roleSheet.open}
        />
        <ListRow
          icon={History}
          title={t('roles.history.title')}
          onPress={() => navigation.navigate('RoleHistory')}
        />
      </ListSection>
      {nameDialog.isOpen && (
        <TextDialog
          title={t('settings.name')}
          label={t('settings.nameLabel')}
          initialText={name}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="name"
          onSave={(text) => saveSettings.mutateAsync({ name: text })}
          onClose={nameDialog.close}
        />
      )}
      <Sheet isOpen={roleSheet.isOpen} title={t('roles.defaultRole')} onClose={roleSheet.close}>
        <QueryContent query={overview} skeletonHeights={[210, 56]}>
          {({ year }) => (
            <DefaultRoleForm
              initialRoleGoal={roleGoal}
              currentYear={year}
              onDone={roleSheet.close}
            />
          )}
        </QueryContent>
      </Sheet>
    </>
  );
}
