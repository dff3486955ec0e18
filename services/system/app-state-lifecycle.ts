import { AppState } from 'react-native';
import type { Lifecycle } from './system-services';

export const appStateLifecycle: Lifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
