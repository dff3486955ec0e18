import { useTranslation } from 'react-i18next';
import { ListSection } from '@/components/ui/ListSection';
import { RadioRow } from '@/components/ui/RadioRow';
import { StepperRow } from '@/components/ui/StepperRow';
import { GOAL_HOURS_RANGE, getStandardRoleGoal, ROLES, type RoleGoal } from '@/lib/ministry/roles';
import { AuxiliaryGoalControl } from './AuxiliaryGoalControl';

interface RoleGoalFieldsProps {
  roleGoal: RoleGoal;
  onChange(roleGoal: RoleGoal): void;
}

export function RoleGoalFields({ roleGoal, onChange }: RoleGoalFieldsProps) {
  const { t } = useTranslation();
  const { role: selectedRole, monthlyGoalHours } = roleGoal;
  const setGoalHours = (hours: number) => onChange({ role: selectedRole, monthlyGoalHours: hours });
  return (
    <>
      <ListSection>
        {ROLES.map((role) => (
          <RadioRow
            key={role}
            title={t(`roles.name.${role}`)}
            isSelected={role === selectedRole}
            onSelect={() => role !== selectedRole && onChange(getStandardRoleGoal(role))}
          />
        ))}
      </ListSection>
      {selectedRole === 'auxiliary' && (
        <AuxiliaryGoalControl goalHours={monthlyGoalHours} onChange={setGoalHours} />
      )}
      {(selectedRole === 'regular' || selectedRole === 'special') && (
        <ListSection>
          <StepperRow
            label={t('roles.monthlyGoal')}
            value={monthlyGoalHours}
            range={GOAL_HOURS_RANGE}
            onChange={setGoalHours}
          />
        </ListSection>
      )}
    </>
  );
}
