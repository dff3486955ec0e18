import Briefcase from 'lucide-react-native/icons/briefcase';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AuxiliaryGoalControl } from '@/components/roles/AuxiliaryGoalControl';
import { MonthField } from '@/components/roles/MonthField';
import { OptionCard } from '@/components/ui/OptionCard';
import { getStandardRoleGoal, isPioneer, ROLES } from '@/lib/ministry/roles';
import type { DefaultRoleInput } from '@/services/ministry/role-service';
import { layout } from '@/theme/layout';
import { StepIntroduction } from './StepIntroduction';

interface RoleStepProps {
  defaultRole: DefaultRoleInput;
  onChange(defaultRole: DefaultRoleInput): void;
}

export function RoleStep({ defaultRole, onChange }: RoleStepProps) {
  const { t } = useTranslation();
  return (
    <>
      <StepIntroduction
        icon={Briefcase}
        title={t('onboarding.role.title')}
        message={t('onboarding.role.message')}
      />
      {ROLES.map((role) => (
        <View key={role} style={layout.tightStack}>
          <OptionCard
            title={t(`roles.name.${role}`)}
            subtitle={t(`roles.description.${role}`)}
            isSelected={role === defaultRole.role}
            onSelect={() => onChange({ ...defaultRole, ...getStandardRoleGoal(role) })}
          />
          {role === defaultRole.role && role === 'auxiliary' && (
            <AuxiliaryGoalControl
              goalHours={defaultRole.monthlyGoalHours}
              onChange={(monthlyGoalHours) => onChange({ ...defaultRole, monthlyGoalHours })}
            />
          )}
          {role === defaultRole.role && isPioneer(role) && (
            <MonthField
              month={defaultRole.fromMonth}
              onChange={(fromMonth) => onChange({ ...defaultRole, fromMonth })}
            />
          )}
        </View>
      ))}
    </>
  );
}
