import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createDateFormatter, type DateFormatter } from '@/lib/dates/date-formatter';
import type { Locale } from '@/lib/settings/locale';
import { getI18n } from '@/locales/i18n';

/** Thursday, 14 January 2027, 9:15 in Berlin. */
const START_TIME = new Date('2027-01-14T09:15:00+01:00');

export interface PreviewOptions {
  /** Sample names joined by commas. Without it, the preview starts as after an install. */
  sample?: string;
  /** Further query parameters for the stand-ins. */
  parameters?: Record<string, string>;
  now?: Date;
  databaseFault?: Window['databaseFault'];
}

/** Drives the preview as a user does, in one language. */
export interface Preview {
  page: Page;
  locale: Locale;
  t: TFunction;
  dates: DateFormatter;
  /** A visible control of any role, by its full name or by a pattern. */
  getControl(name: string | RegExp): Locator;
  tapControl(name: string | RegExp): Promise<void>;
  /** Moves the clock to `minutes` after the time at which the preview opened. */
  setElapsedMinutes(minutes: number): Promise<void>;
  setDatabaseFault(fault: Window['databaseFault']): Promise<void>;
}

/** A pattern for a control whose name starts with `text`. */
export function matchPrefix(text: string): RegExp {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s')}`);
}

export async function openPreview(
  page: Page,
  options: PreviewOptions = {},
  locale: Locale = 'en'
): Promise<Preview> {
  const { sample, parameters, now = START_TIME, databaseFault } = options;
  const storeFault = (fault: Window['databaseFault']) => {
    window.databaseFault = fault;
  };
  await page.clock.setSystemTime(now);
  if (databaseFault) await page.addInitScript(storeFault, databaseFault);
  await page.goto(`/?${new URLSearchParams({ ...(sample && { sample }), ...parameters })}`);

  const getControl = (name: string | RegExp) =>
    (['button', 'radio', 'switch', 'checkbox', 'tab', 'link'] as const)
      .map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((locator, next) => locator.or(next))
      .last();

  return {
    page,
    locale,
    t: getI18n(locale).t,
    dates: createDateFormatter(locale, { regionCode: 'GB', uses24HourClock: true }),
    getControl,
    tapControl: (name) => getControl(name).click(),
    setElapsedMinutes: (minutes) => page.clock.setSystemTime(now.getTime() + minutes * 60_000),
    setDatabaseFault: (fault) => page.evaluate(storeFault, fault),
  };
}
