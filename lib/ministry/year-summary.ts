import type { IsoMonth } from '@/lib/dates/calendar';
import { sumBy } from '@/lib/numbers/arithmetic';
import { type GoalProgress, getGoalProgress } from './goal-progress';
import type { MonthSummary } from './month-summary';
import type { ServiceYear } from './service-year';

export interface YearSummary {
  serviceYear: ServiceYear;
  /** September to August. */
  months: MonthSummary[];
  fieldMinutes: number;
  creditMinutes: number;
  placements: number;
  studies: number;
  progress: GoalProgress;
  /** The regular pioneer months alone; null unless the year mixes them with other months. */
  regularPioneerProgress: GoalProgress | null;
}

function sumProgress(months: readonly MonthSummary[]): GoalProgress {
  return getGoalProgress(
    sumBy(months, (month) => month.progress.countedMinutes),
    sumBy(months, (month) => month.monthlyGoalHours)
  );
}

export function summarizeYear(serviceYear: ServiceYear, months: MonthSummary[]): YearSummary {
  const regularMonths = months.filter((month) => month.role === 'regular');
  const isMixed = regularMonths.length > 0 && regularMonths.length < months.length;
  return {
    serviceYear,
    months,
    fieldMinutes: sumBy(months, (month) => month.fieldMinutes),
    creditMinutes: sumBy(months, (month) => month.creditMinutes),
    placements: sumBy(months, (month) => month.placements),
    studies: sumBy(months, (month) => month.studies),
    progress: sumProgress(months),
    regularPioneerProgress: isMixed ? sumProgress(regularMonths) : null,
  };
}

export function getMonthSummary(year: YearSummary, month: IsoMonth): MonthSummary {
  const summary = year.months.find((candidate) => candidate.month === month);
  if (!summary) throw new RangeError(`month ${month} is outside service year ${year.serviceYear}`);
  return summary;
}

export function listEarlierMonths(year: YearSummary, month: IsoMonth): MonthSummary[] {
  return year.months.filter((summary) => summary.month < month);
}

/** True until the user answers, while a finished month of the year has a goal and no hours. */
export function needsEarlierTotals(
  year: YearSummary,
  currentMonth: IsoMonth,
  answeredYear: ServiceYear | null
): boolean {
  if (answeredYear === year.serviceYear) return false;
  return listEarlierMonths(year, currentMonth).some(
    ({ progress }) => progress.hasGoal && progress.countedMinutes === 0
  );
}
