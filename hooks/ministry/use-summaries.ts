import { useSettings, useToday } from '@/contexts/app-contexts';
import { useDatabaseQuery } from '@/hooks/use-database';
import { getMonth, type IsoMonth } from '@/lib/dates/calendar';
import { getYearPace, type Pace } from '@/lib/ministry/pace';
import { getServiceYear, type ServiceYear } from '@/lib/ministry/service-year';
import { getMonthSummary, needsEarlierTotals, type YearSummary } from '@/lib/ministry/year-summary';
import { loadYearSummary } from '@/services/ministry/summary-service';

export function useCurrentMonth(): IsoMonth {
  return getMonth(useToday());
}

export function useYearSummary(serviceYear: ServiceYear) {
  return useDatabaseQuery({
    queryKey: ['yearSummary', serviceYear],
    topics: ['ministry'],
    read: (sql) => loadYearSummary(sql, serviceYear),
  });
}

/** A month together with its service year. */
export function useMonthOverview(month: IsoMonth) {
  return useDatabaseQuery({
    queryKey: ['monthOverview', month],
    topics: ['ministry'],
    async read(sql) {
      const year = await loadYearSummary(sql, getServiceYear(month));
      return { year, summary: getMonthSummary(year, month) };
    },
  });
}

/** True while the offer to enter earlier totals is open for `year`, the current service year. */
export function useNeedsEarlierTotals(year: YearSummary): boolean {
  const currentMonth = useCurrentMonth();
  const { earlierTotalsAnsweredYear } = useSettings();
  return (
    year.serviceYear === getServiceYear(currentMonth) &&
    needsEarlierTotals(year, currentMonth, earlierTotalsAnsweredYear)
  );
}

/** Null while earlier totals may be missing, as the pace would count their months as empty. */
export function useYearPace(year: YearSummary): Pace | null {
  const today = useToday();
  return useNeedsEarlierTotals(year) ? null : getYearPace(year, today);
}
