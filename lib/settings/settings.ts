import type { Locale } from './locale';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const ROUNDING_STEPS = [1, 5, 15] as const;
type RoundingStep = (typeof ROUNDING_STEPS)[number];

export const MAX_NAME_LENGTH = 60;
export const READER_FONT_SIZE_RANGE = { minimum: 14, maximum: 30 };

export interface Settings {
  name: string;
  /** Null until the user chooses; the device's language applies until then. */
  locale: Locale | null;
  appearance: Appearance;
  roundingMinutes: RoundingStep;
  reminderEnabled: boolean;
  /** `HH:mm` */
  reminderTime: string;
  iconId: string;
  readerFontSize: number;
  currentCycle: number;
  reportIncludesPlacements: boolean;
  reportIncludesPublisherHours: boolean;
  /** The latest service year for which the user answered the offer to enter earlier totals. */
  earlierTotalsAnsweredYear: number | null;
  onboardingCompleted: boolean;
}
