import type { AppIconSwitcher } from '@/services/settings/app-icon-switcher';

export function createFakeAppIconSwitcher(): AppIconSwitcher {
  return { setIcon: async () => undefined };
}
