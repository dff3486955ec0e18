import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import type { Locale } from '@/lib/settings/locale';
import { de } from './de';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The type makes a key that is missing in German or French a compile error. */
export const TRANSLATIONS: Record<Locale, typeof en> = { en, de, fr };

const instances = new Map<Locale, I18n>();

/** One instance per language, so that code outside React needs no global current language. */
export function getI18n(locale: Locale): I18n {
  const cachedInstance = instances.get(locale);
  if (cachedInstance) return cachedInstance;
  const instance = createInstance();
  instance.init({
    lng: locale,
    resources: { [locale]: { translation: TRANSLATIONS[locale] } },
    initAsync: false,
    // Text is drawn as text. The PDF escapes its own HTML.
    interpolation: { escapeValue: false },
  });
  instances.set(locale, instance);
  return instance;
}
