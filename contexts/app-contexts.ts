import type { IsoDate, Weekday } from '@/lib/dates/calendar';
import type { DateFormatter } from '@/lib/dates/date-formatter';
import type { Locale } from '@/lib/settings/locale';
import type { Settings } from '@/lib/settings/settings';
import type { AppContext } from '@/services/app-services';
import { createRequiredContext } from './required-context';

interface Localization extends DateFormatter {
  locale: Locale;
  regionCode: string | null;
  firstWeekday: Weekday;
}

export const [ServicesContext, useServices] = createRequiredContext<AppContext>('ServicesContext');

export const [SettingsContext, useSettings] = createRequiredContext<Settings>('SettingsContext');

/** Updates at midnight and when the app returns to the foreground. */
export const [TodayContext, useToday] = createRequiredContext<IsoDate>('TodayContext');

export const [LocalizationContext, useLocalization] =
  createRequiredContext<Localization>('LocalizationContext');
