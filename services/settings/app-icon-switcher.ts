import type { AppIconId } from '@/lib/settings/app-icons';

export interface AppIconSwitcher {
  /** Android may close the app in response. */
  setIcon(iconId: AppIconId): Promise<void>;
}
