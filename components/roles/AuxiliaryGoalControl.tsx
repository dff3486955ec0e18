import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { AUXILIARY_GOAL_HOURS } from '@/lib/ministry/roles';

interface AuxiliaryGoalControlProps {
  goalHours: number;
  onChange(goalHours: number): void;
}

export function AuxiliaryGoalControl({ goalHours, onChange }: AuxiliaryGoalControlProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl<number>
      label={t('roles.monthlyGoal')}
      options={AUXILIARY_GOAL_HOURS.map((hours) => ({
        value: hours,
        label: t('common.shortHours', { hours }),
      }))}
      selectedValue={goalHours}
      onSelect={onChange}
    />
  );
}
