import { requireNativeModule } from 'expo';
import { setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';
import { getNativeIconName } from '@/lib/settings/app-icons';
import type { AppIconSwitcher } from '@/services/settings/app-icon-switcher';

/** modules/android/LauncherIcon.kt */
interface LauncherIconModule {
  setIcon(iconName: string): Promise<void>;
}

export const deviceAppIconSwitcher: AppIconSwitcher = {
  async setIcon(iconId) {
    const iconName = getNativeIconName(iconId);
    if (Platform.OS === 'android') {
      await requireNativeModule<LauncherIconModule>('LauncherIcon').setIcon(iconName);
    } else {
      await setAlternateAppIcon(iconId === 'default' ? null : iconName);
    }
  },
};
