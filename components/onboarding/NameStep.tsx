import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';
import { MAX_NAME_LENGTH } from '@/lib/settings/settings';
import { StepIntroduction } from './StepIntroduction';

interface NameStepProps {
  name: string;
  onChange(name: string): void;
  onSubmit(): void;
}

export function NameStep({ name, onChange, onSubmit }: NameStepProps) {
  const { t } = useTranslation();
  return (
    <>
      <StepIntroduction
        icon={UserRound}
        title={t('onboarding.name.title')}
        message={t('onboarding.name.message')}
      />
      <TextField
        label={t('onboarding.name.label')}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
