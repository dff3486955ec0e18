import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { LanguageStep } from '@/components/onboarding/LanguageStep';
import { NameStep } from '@/components/onboarding/NameStep';
import { OnboardingHeader } from '@/components/onboarding/OnboardingHeader';
import { PlanStep } from '@/components/onboarding/PlanStep';
import { RoleStep } from '@/components/onboarding/RoleStep';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { useLocalization } from '@/contexts/app-contexts';
import { useCurrentMonth } from '@/hooks/ministry/use-summaries';
import { usePlanDraft } from '@/hooks/reading/use-plan';
import { useCompleteOnboarding } from '@/hooks/settings/use-settings-mutations';
import { useAndroidBack } from '@/hooks/use-android-back';
import { getStandardRoleGoal } from '@/lib/ministry/roles';
import { getFirstMonth, getServiceYear } from '@/lib/ministry/service-year';
import { DEFAULT_PLAN_CHOICES, type PlanChoices } from '@/lib/reading/plan';

const STEPS = ['language', 'name', 'role', 'plan'] as const;

export function OnboardingScreen({ route }: ScreenProps<'Onboarding'>) {
  const { t } = useTranslation();
  const { locale } = useLocalization();
  const currentMonth = useCurrentMonth();
  const completeOnboarding = useCompleteOnboarding();
  const [stepIndex, setStepIndex] = useState(0);
  const [name, setName] = useState('');
  const [defaultRole, setDefaultRole] = useState({
    ...getStandardRoleGoal('publisher'),
    fromMonth: getFirstMonth(getServiceYear(currentMonth)),
  });
  const planDraft = usePlanDraft(DEFAULT_PLAN_CHOICES, route.params?.bookOrder);
  const isFocused = useIsFocused();

  const step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const showNextStep = () => setStepIndex(stepIndex + 1);
  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useAndroidBack(isFocused && stepIndex > 0, showPreviousStep);
  const finishOnboarding = (plan?: PlanChoices) =>
    completeOnboarding.mutate({ locale, name, defaultRole, plan });

  const footer = isLastStep ? (
    <>
      <Button
        label={t('onboarding.finish')}
        isBusy={completeOnboarding.isPending}
        onPress={() => finishOnboarding(planDraft.choices)}
      />
      <TextButton label={t('onboarding.plan.skip')} onPress={finishOnboarding} />
    </>
  ) : (
    <>
      <Button label={t('common.continue')} onPress={showNextStep} />
      {step === 'language' && <RestoreBackupButton />}
    </>
  );

  return (
    <Screen
      key={step}
      behavior="form"
      header={<OnboardingHeader steps={STEPS} stepIndex={stepIndex} onBack={showPreviousStep} />}
      footer={footer}
    >
      {step === 'language' && <LanguageStep />}
      {step === 'name' && <NameStep name={name} onChange={setName} onSubmit={showNextStep} />}
      {step === 'role' && <RoleStep defaultRole={defaultRole} onChange={setDefaultRole} />}
      {step === 'plan' && <PlanStep draft={planDraft} />}
    </Screen>
  );
}
