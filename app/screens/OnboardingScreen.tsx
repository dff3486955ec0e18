import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { LanguageStep } from '@/components/onboarding/LanguageStep';
import { NameStep } from '@/components/onboarding/NameStep';
import { OnboardingHeader } from '@/components/onboarding/OnboardingHeader';
import { RoleStep } from '@/components/onboarding/RoleStep';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useLocalization } from '@/contexts/app-contexts';
import { useCurrentMonth } from '@/hooks/ministry/use-summaries';
import { useCompleteOnboarding } from '@/hooks/settings/use-settings-mutations';
import { useAndroidBack } from '@/hooks/use-android-back';
import { getStandardRoleGoal } from '@/lib/ministry/roles';
import { getFirstMonth, getServiceYear } from '@/lib/ministry/service-year';

const STEPS = ['language', 'name', 'role'] as const;

export function OnboardingScreen() {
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

  const step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const showNextStep = () => setStepIndex(stepIndex + 1);
  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useAndroidBack(stepIndex > 0, showPreviousStep);

  const footer = isLastStep ? (
    <Button
      label={t('onboarding.finish')}
      isBusy={completeOnboarding.isPending}
      onPress={() => completeOnboarding.mutate({ locale, name, defaultRole })}
    />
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
    </Screen>
  );
}
