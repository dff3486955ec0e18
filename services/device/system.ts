import NetInfo from '@react-native-community/netinfo';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Haptics, Links, Network, SystemUi } from '@/services/system/system-services';

export const deviceSystemUi: SystemUi = {
  hideSplashScreen: SplashScreen.hide,
  applyAppearance(appearance, backgroundColor) {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
    setBackgroundColorAsync(backgroundColor);
  },
};

export const deviceHaptics: Haptics = {
  playSelection: () => selectionAsync(),
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
};

export const deviceLinks: Links = {
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
};

// NetInfo's reachability probe would contact a third party; the connection state is enough.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceNetwork: Network = {
  // `fetch` returns a cached state, which iOS does not update in the background.
  isOffline: async () => (await NetInfo.refresh()).isConnected === false,
};
