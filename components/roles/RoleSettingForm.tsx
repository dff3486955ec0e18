import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useRemoveRoleSetting, useSaveRoleSetting } from '@/hooks/ministry/use-roles';
import { useCurrentMonth } from '@/hooks/ministry/use-summaries';
import { showToast } from '@/hooks/show-toast';
import { getStandardRoleGoal, type RoleSetting } from '@/lib/ministry/roles';
import type { RoleSettingInput } from '@/services/ministry/role-service';
import { MonthField } from './MonthField';
import { RoleGoalFields } from './RoleGoalFields';

interface RoleSettingFormProps {
  /** Undefined for a new entry. */
  editedSetting: RoleSetting | undefined;
  allSettings: readonly RoleSetting[];
  onDone(): void;
}

/** Adds, edits or removes one entry of the role history. */
export function RoleSettingForm({ editedSetting, allSettings, onDone }: RoleSettingFormProps) {
  const { t } = useTranslation();
  const currentMonth = useCurrentMonth();
  const saveSetting = useSaveRoleSetting();
  const removeSetting = useRemoveRoleSetting();
  const [input, setInput] = useState<RoleSettingInput>(
    editedSetting ?? {
      ...getStandardRoleGoal('auxiliary'),
      fromMonth: currentMonth,
      isSingleMonthOverride: false,
    }
  );
  const conflictingSetting = allSettings.find(
    (setting) =>
      setting.id !== editedSetting?.id &&
      setting.fromMonth === input.fromMonth &&
      setting.isSingleMonthOverride === input.isSingleMonthOverride
  );

  const removeWithUndo = (setting: RoleSetting) =>
    removeSetting.mutate(setting, {
      onSuccess() {
        onDone();
        showToast({
          kind: 'success',
          message: t('roles.history.removed'),
          action: {
            label: t('common.undo'),
            onPress: () => saveSetting.mutate({ input: setting }),
          },
        });
      },
    });

  return (
    <>
      <RoleGoalFields roleGoal={input} onChange={(goal) => setInput({ ...input, ...goal })} />
      <MonthField
        month={input.fromMonth}
        isSingleMonth={input.isSingleMonthOverride}
        onChange={(fromMonth) => setInput({ ...input, fromMonth })}
      />
      <ListSection>
        <SwitchRow
          title={t('roles.singleMonth')}
          isOn={input.isSingleMonthOverride}
          onToggle={(isSingleMonthOverride) => setInput({ ...input, isSingleMonthOverride })}
        />
      </ListSection>
      {conflictingSetting && !saveSetting.isSuccess && (
        <Notice
          icon={TriangleAlert}
          iconColor="warning"
          message={t('roles.history.replaces', {
            role: t(`roles.name.${conflictingSetting.role}`),
          })}
        />
      )}
      <Button
        label={t('common.save')}
        onPress={() =>
          saveSetting.mutate({ input, replacedKey: editedSetting }, { onSuccess: onDone })
        }
      />
      {editedSetting && (
        <Button
          label={t('roles.history.remove')}
          variant="destructive"
          onPress={() => removeWithUndo(editedSetting)}
        />
      )}
    </>
  );
}
