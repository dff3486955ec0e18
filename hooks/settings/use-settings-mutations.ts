import { useServiceMutation } from '@/hooks/use-database';
import { useOptimisticMutation } from '@/hooks/use-optimistic-mutation';
import type { Settings } from '@/lib/settings/settings';
import { completeOnboarding } from '@/services/settings/onboarding-service';
import { saveSettings } from '@/services/settings/settings-service';

export const SETTINGS_QUERY_KEY = ['settings'];

export function useSaveSettings() {
  return useOptimisticMutation({
    queryKey: SETTINGS_QUERY_KEY,
    predict: (settings: Settings, changes: Partial<Settings>) => ({ ...settings, ...changes }),
    run: saveSettings,
  });
}

export function useCompleteOnboarding() {
  return useServiceMutation(completeOnboarding);
}
