import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoleGoalFields } from '@/components/roles/RoleGoalFields';
import { Button } from '@/components/ui/Button';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextButton } from '@/components/ui/TextButton';
import { useLocalization } from '@/contexts/app-contexts';
import { useRemoveRoleSetting, useSaveRoleSetting } from '@/hooks/ministry/use-roles';
import { useCurrentMonth } from '@/hooks/ministry/use-summaries';
import { useSaveMonthlyReport } from '@/hooks/reports/use-reports';
import { getCreditCapHours, type MonthSummary } from '@/lib/ministry/month-summary';
import { isPioneer, toRoleGoal } from '@/lib/ministry/roles';
import { layout } from '@/theme/layout';

function MonthSheetContent({ summary, onClose }: { summary: MonthSummary; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentMonth = useCurrentMonth();
  const saveSetting = useSaveRoleSetting();
  const removeSetting = useRemoveRoleSetting();
  const saveReport = useSaveMonthlyReport();
  const [roleGoal, setRoleGoal] = useState(toRoleGoal(summary));
  const { month } = summary;
  const overrideKey = { fromMonth: month, isSingleMonthOverride: true };

  const saveOverride = () => {
    const isUnchanged =
      roleGoal.role === summary.role && roleGoal.monthlyGoalHours === summary.monthlyGoalHours;
    if (isUnchanged) onClose();
    else saveSetting.mutate({ input: { ...roleGoal, ...overrideKey } }, { onSuccess: onClose });
  };
  const openScreen = (name: 'Calendar' | 'MonthlyReport') => {
    onClose();
    navigation.navigate(name, { month });
  };

  return (
    <>
      <RoleGoalFields roleGoal={roleGoal} onChange={setRoleGoal} />
      {summary.creditMinutes > 0 && isPioneer(summary.role) && (
        <ListSection>
          <SwitchRow
            title={t('ministry.year.creditInFull')}
            subtitle={t('ministry.year.creditCap', { hours: getCreditCapHours(summary.role) })}
            isOn={summary.report.creditCountsInFull}
            onToggle={(creditCountsInFull) =>
              saveReport.mutate({ month, changes: { creditCountsInFull } })
            }
          />
        </ListSection>
      )}
      <Button label={t('common.save')} onPress={saveOverride} />
      {summary.hasRoleOverride && (
        <Button
          label={t('roles.useDefault')}
          variant="secondary"
          onPress={() => removeSetting.mutate(overrideKey, { onSuccess: onClose })}
        />
      )}
      <View style={[layout.spreadRow, { justifyContent: 'space-evenly' }]}>
        <TextButton
          icon={CalendarDays}
          label={t('ministry.calendar.title')}
          onPress={() => openScreen('Calendar')}
        />
        {month <= currentMonth && (
          <TextButton
            icon={Send}
            label={t('reports.open')}
            onPress={() => openScreen('MonthlyReport')}
          />
        )}
      </View>
    </>
  );
}

interface MonthSheetProps {
  summary: MonthSummary | undefined;
  isOpen: boolean;
  onClose(): void;
}

/** Sets one month's role override, and leads to that month's days and report. */
export function MonthSheet({ summary, isOpen, onClose }: MonthSheetProps) {
  const { t } = useTranslation();
  const { formatDateTitle } = useLocalization();
  if (!summary) return null;
  return (
    <Sheet
      isOpen={isOpen}
      title={formatDateTitle(summary.month, 'monthYear')}
      subtitle={t('roles.overrideHint')}
      onClose={onClose}
    >
      <MonthSheetContent key={summary.month} summary={summary} onClose={onClose} />
    </Sheet>
  );
}
