export const LOCALES = ['en', 'de', 'fr'] as const;
export type Locale = (typeof LOCALES)[number];

/** Each language in its own words, so that it can be found from any other. */
export const LOCALE_NAMES: Record<Locale, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
};

/** The user's choice, else the first supported language that the device prefers, else English. */
export function resolveLocale(
  chosenLocale: Locale | null,
  languageCodes: readonly string[]
): Locale {
  const isLocale = (code: string): code is Locale => LOCALES.some((locale) => locale === code);
  return chosenLocale ?? languageCodes.find(isLocale) ?? 'en';
}
