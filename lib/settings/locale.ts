export const LOCALES = ['en', 'de', 'fr'] as const;
export type Locale = (typeof LOCALES)[number];

/** Each language in its own words, so that it can be found from any other. */
export const LOCALE_NAMES: Record<Locale, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
};

/** The first supported language among the device's preferred ones, or English. */
export function matchLocale(languageCodes: readonly string[]): Locale {
  const isLocale = (code: string): code is Locale => LOCALES.some((locale) => locale === code);
  return languageCodes.find(isLocale) ?? 'en';
}
