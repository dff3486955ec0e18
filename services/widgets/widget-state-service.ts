import { addMonths, getMonth, toLocalDate } from '@/lib/dates/calendar';
import { createDateFormatter } from '@/lib/dates/date-formatter';
import { resolveLocale } from '@/lib/settings/locale';
import type { WidgetState } from '@/lib/widgets/widget-state';
import { getI18n } from '@/locales/i18n';
import { getDayValues } from '@/services/ministry/day-entry-repository';
import { loadMonthSummary } from '@/services/ministry/summary-service';
import type { ServiceContext } from '@/services/service-context';
import { getSettings } from '@/services/settings/settings-repository';
import type { DevicePreferences } from '@/services/system/system-services';
import { getOpenSession } from '@/services/timer/timer-repository';

export function loadWidgetState(
  { database, clock }: ServiceContext,
  preferences: DevicePreferences
): Promise<WidgetState> {
  return database.read(async (sql) => {
    const today = toLocalDate(clock.getNow());
    const session = await getOpenSession(sql);
    const locale = resolveLocale((await getSettings(sql)).locale, preferences.languageCodes);
    return {
      session: session?.state === 'stopped' ? null : session,
      today,
      todayMinutes: (await getDayValues(sql, today)).minutes,
      currentMonth: await loadMonthSummary(sql, getMonth(today)),
      nextMonth: await loadMonthSummary(sql, addMonths(getMonth(today), 1)),
      t: getI18n(locale).t,
      dates: createDateFormatter(locale, preferences),
    };
  });
}
