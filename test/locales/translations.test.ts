import { getI18n, TRANSLATIONS } from '@/locales/i18n';

/** Each key path with the sorted names of its placeholders. */
function listPlaceholders(node: object, prefix = ''): string[] {
  return Object.entries(node)
    .flatMap(([key, value]) => {
      if (typeof value !== 'string') return listPlaceholders(value, `${prefix}${key}.`);
      const names = [...value.matchAll(/{{(\w+)/g)].map((match) => match[1]);
      return `${prefix}${key}: ${[...new Set(names)].sort().join(' ')}`;
    })
    .sort();
}

test.each(['de', 'fr'] as const)('%s has the same keys and placeholders as English', (locale) => {
  expect(listPlaceholders(TRANSLATIONS[locale])).toEqual(listPlaceholders(TRANSLATIONS.en));
});

test.each([
  ['en', 0, '0\u00a0placements'],
  ['de', 1, '1\u00a0Abgabe'],
  ['de', 1200, '1.200\u00a0Abgaben'],
  ['fr', 0, '0\u00a0publication'],
] as const)('%s uses its own plural and number format for %i', (locale, count, expected) => {
  expect(getI18n(locale).t('ministry.placementCount', { count })).toBe(expected);
});
