import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { RoleSettingForm } from '@/components/roles/RoleSettingForm';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Sheet } from '@/components/ui/Sheet';
import { StatusView } from '@/components/ui/StatusView';
import { useLocalization } from '@/contexts/app-contexts';
import { useRoleSettings } from '@/hooks/ministry/use-roles';
import { useOverlay } from '@/hooks/use-overlay';
import { isPioneer, type RoleSetting } from '@/lib/ministry/roles';

export function RoleHistoryScreen() {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const roleSettings = useRoleSettings();
  const sheet = useOverlay<RoleSetting | undefined>();

  const renderRow = (setting: RoleSetting) => (
    <ListRow
      key={`${setting.fromMonth}-${setting.isSingleMonthOverride}`}
      title={t(`roles.name.${setting.role}`)}
      subtitle={t(setting.isSingleMonthOverride ? 'roles.onlyIn' : 'roles.from', {
        month: formatDate(setting.fromMonth, 'monthYear'),
      })}
      value={
        isPioneer(setting.role)
          ? t('common.shortHours', { hours: setting.monthlyGoalHours })
          : undefined
      }
      onPress={() => sheet.open(setting)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('roles.history.title')} />}
      footer={
        <Button icon={Plus} label={t('roles.history.add')} onPress={() => sheet.open(undefined)} />
      }
    >
      <QueryContent query={roleSettings} skeletonHeights={[180]}>
        {(settings) =>
          settings.length === 0 ? (
            <StatusView
              icon={History}
              title={t('roles.history.emptyTitle')}
              message={t('roles.history.emptyMessage')}
            />
          ) : (
            <ListSection footnote={t('roles.history.footnote')}>
              {settings.map(renderRow).reverse()}
            </ListSection>
          )
        }
      </QueryContent>
      <Sheet
        isOpen={sheet.isOpen}
        title={t(sheet.value ? 'roles.history.edit' : 'roles.history.add')}
        onClose={sheet.close}
      >
        <RoleSettingForm
          key={sheet.value?.id}
          editedSetting={sheet.value}
          allSettings={roleSettings.data ?? []}
          onDone={sheet.close}
        />
      </Sheet>
    </Screen>
  );
}
