import { useServiceMutation } from '@/hooks/use-database';
import { completeOnboarding } from '@/services/settings/onboarding-service';
import { saveSettings } from '@/services/settings/settings-service';

export function useSaveSettings() {
  return useServiceMutation(saveSettings);
}

export function useCompleteOnboarding() {
  return useServiceMutation(completeOnboarding);
}
