import type { AppIconSwitcher } from '@/services/settings/app-icon-switcher';

export const previewAppIconSwitcher: AppIconSwitcher = { setIcon: async () => undefined };
