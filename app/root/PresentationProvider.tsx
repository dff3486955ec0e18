import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { LocalizationContext } from '@/contexts/app-contexts';
import { useForegroundEffect } from '@/hooks/use-foreground-effect';
import { createDateFormatter } from '@/lib/dates/date-formatter';
import { type Locale, resolveLocale } from '@/lib/settings/locale';
import type { Appearance } from '@/lib/settings/settings';
import { getI18n } from '@/locales/i18n';
import type { AppServices } from '@/services/app-services';
import { ThemeContext } from '@/theme/theme-context';
import { THEMES } from '@/theme/tokens';

const MONDAY = 1;

interface PresentationProviderProps {
  services: AppServices;
  chosenLocale: Locale | null;
  appearance: Appearance;
  children: ReactNode;
}

/** Provides the theme, the language and the date formats. */
export function PresentationProvider(props: PresentationProviderProps) {
  const { services, chosenLocale, appearance, children } = props;
  const [preferences, setPreferences] = useState(services.getDevicePreferences);
  useForegroundEffect(services.lifecycle, () => setPreferences(services.getDevicePreferences()));

  const { regionCode, uses24HourClock, firstWeekday } = preferences;
  const locale = resolveLocale(chosenLocale, preferences.languageCodes);
  const localization = useMemo(
    () => ({
      ...createDateFormatter(locale, { regionCode, uses24HourClock }),
      locale,
      regionCode,
      firstWeekday: firstWeekday ?? MONDAY,
    }),
    [locale, regionCode, uses24HourClock, firstWeekday]
  );

  const systemScheme = useColorScheme() ?? 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];
  useEffect(() => {
    services.systemUi.applyAppearance(appearance, theme.colors.background);
  }, [services, appearance, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <I18nextProvider i18n={getI18n(locale)}>
        <LocalizationContext value={localization}>{children}</LocalizationContext>
      </I18nextProvider>
    </ThemeContext>
  );
}
