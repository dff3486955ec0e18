import { setAlternateAppIcon } from 'expo-alternate-app-icons';
import type { AppIconSwitcher } from '@/services/settings/app-icon-switcher';

export const deviceAppIconSwitcher: AppIconSwitcher = {
  async setIcon(iconId) {
    await setAlternateAppIcon(iconId === 'default' ? null : iconId);
  },
};
