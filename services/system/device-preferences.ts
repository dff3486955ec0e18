import { getCalendars, getLocales } from 'expo-localization';
import type { DevicePreferences } from './system-services';

export function getDevicePreferences(): DevicePreferences {
  const locales = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
    regionCode: locales[0].regionCode,
    // expo-localization numbers Sunday as 1.
    firstWeekday: firstWeekday === null ? null : firstWeekday - 1,
    uses24HourClock: uses24hourClock ?? true,
  };
}
