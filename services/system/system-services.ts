import type { Weekday } from '@/lib/dates/calendar';
import type { RegionalPreferences } from '@/lib/dates/date-formatter';
import type { Appearance } from '@/lib/settings/settings';

export interface DevicePreferences extends RegionalPreferences {
  /** In order of preference. */
  languageCodes: string[];
  /** Null when the device reports none. */
  firstWeekday: Weekday | null;
}

export interface Lifecycle {
  /** Returns the function that unsubscribes. */
  subscribeToForeground(listener: () => void): () => void;
}

export interface SystemUi {
  hideSplashScreen(): void;
  /** Makes the keyboard, system pickers and the window behind the app follow its theme. */
  applyAppearance(appearance: Appearance, backgroundColor: string): void;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface Network {
  /** False while the state is unknown. */
  isOffline(): Promise<boolean>;
}
