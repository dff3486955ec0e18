import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListSection } from '@/components/ui/ListSection';
import { RadioRow } from '@/components/ui/RadioRow';
import { useSaveDefaultRole } from '@/hooks/ministry/use-roles';
import { useCurrentMonth } from '@/hooks/ministry/use-summaries';
import type { RoleGoal } from '@/lib/ministry/roles';
import { getFirstMonth } from '@/lib/ministry/service-year';
import { listEarlierMonths, type YearSummary } from '@/lib/ministry/year-summary';
import { MonthField } from './MonthField';
import { RoleGoalFields } from './RoleGoalFields';

const START_CHOICES = ['sinceSeptember', 'fromThisMonth', 'fromAnotherMonth'] as const;
type StartChoice = (typeof START_CHOICES)[number];

interface DefaultRoleFormProps {
  initialRoleGoal: RoleGoal;
  currentYear: YearSummary;
  onDone(): void;
}

export function DefaultRoleForm({ initialRoleGoal, currentYear, onDone }: DefaultRoleFormProps) {
  const { t } = useTranslation();
  const currentMonth = useCurrentMonth();
  const saveDefaultRole = useSaveDefaultRole();
  const september = getFirstMonth(currentYear.serviceYear);
  const [roleGoal, setRoleGoal] = useState(initialRoleGoal);
  const [fromMonth, setFromMonth] = useState(september);
  const [startChoice, setStartChoice] = useState<StartChoice | null>(null);

  // A preset of September would silently change the goals of months that are already logged.
  const mustChooseStart = listEarlierMonths(currentYear, currentMonth).some(
    (summary) => summary.hasActivity
  );
  const chooseStart = (choice: StartChoice) => {
    setStartChoice(choice);
    setFromMonth(choice === 'sinceSeptember' ? september : currentMonth);
  };

  return (
    <>
      <RoleGoalFields roleGoal={roleGoal} onChange={setRoleGoal} />
      {mustChooseStart && (
        <ListSection title={t('roles.appliesFrom')}>
          {START_CHOICES.map((choice) => (
            <RadioRow
              key={choice}
              title={t(`roles.${choice}`)}
              isSelected={choice === startChoice}
              onSelect={() => chooseStart(choice)}
            />
          ))}
        </ListSection>
      )}
      {(!mustChooseStart || startChoice === 'fromAnotherMonth') && (
        <MonthField month={fromMonth} onChange={setFromMonth} />
      )}
      <Button
        label={t('common.save')}
        disabled={mustChooseStart && startChoice === null}
        onPress={() => saveDefaultRole.mutate({ ...roleGoal, fromMonth }, { onSuccess: onDone })}
      />
    </>
  );
}
