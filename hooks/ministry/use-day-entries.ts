import { useTranslation } from 'react-i18next';
import { showToast } from '@/hooks/show-toast';
import { useDatabaseQuery, useServiceMutation } from '@/hooks/use-database';
import {
  getFirstDate,
  getLastDate,
  getMonth,
  type IsoDate,
  type IsoMonth,
} from '@/lib/dates/calendar';
import { getDayValues, listDayEntries } from '@/services/ministry/day-entry-repository';
import { clearDayEntry, type DayEdit, saveDayEntry } from '@/services/ministry/day-entry-service';
import { loadMonthSummary } from '@/services/ministry/summary-service';

export function useDayEntries(firstDate: IsoDate, lastDate: IsoDate) {
  return useDatabaseQuery({
    queryKey: ['dayEntries', firstDate, lastDate],
    topics: ['ministry'],
    read: (sql) => listDayEntries(sql, firstDate, lastDate),
  });
}

export function useDayMinutes(date: IsoDate): number {
  return useDayEntries(date, date).data?.[0]?.minutes ?? 0;
}

/** One day's values together with its month. */
export function useDay(date: IsoDate) {
  return useDatabaseQuery({
    queryKey: ['day', date],
    topics: ['ministry'],
    read: async (sql) => ({
      values: await getDayValues(sql, date),
      summary: await loadMonthSummary(sql, getMonth(date)),
    }),
  });
}

export function useMonthEntries(month: IsoMonth) {
  return useDatabaseQuery({
    queryKey: ['monthEntries', month],
    topics: ['ministry'],
    read: async (sql) => ({
      entries: await listDayEntries(sql, getFirstDate(month), getLastDate(month)),
      summary: await loadMonthSummary(sql, month),
    }),
  });
}

export function useSaveDayEntry() {
  const { t } = useTranslation();
  return useServiceMutation(async (context, edit: DayEdit) => {
    const { isCapped } = await saveDayEntry(context, edit);
    if (isCapped) showToast({ kind: 'warning', message: t('ministry.day.capped') });
  });
}

export function useClearDayEntry() {
  return useServiceMutation(clearDayEntry);
}
