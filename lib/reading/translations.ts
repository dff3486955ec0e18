import type { Locale } from '@/lib/settings/locale';

interface Translation {
  /** The provider's id. It is also part of the chapter cache key. */
  id: string;
  name: string;
}

/** All three are in the public domain. */
export const TRANSLATIONS: Record<Locale, Translation> = {
  en: { id: 'eng_asv', name: 'American Standard Version' },
  de: { id: 'deu_elo', name: 'Elberfelder 1905' },
  fr: { id: 'fra_lsg', name: 'Louis Segond 1910' },
};
