import type { IsoMonth } from '@/lib/dates/calendar';
import { MINUTES_PER_HOUR } from '@/lib/dates/duration';
import type { MonthlyReport } from '@/lib/reports/monthly-report';
import { type GoalProgress, getGoalProgress } from './goal-progress';
import {
  findDefaultSetting,
  findOverride,
  isPioneer,
  type Role,
  type RoleGoal,
  type RoleSetting,
  STANDARD_GOAL_HOURS,
  toRoleGoal,
} from './roles';

const CREDIT_ALLOWANCE_HOURS = 5;

/** The aggregate of one month's day entries. */
export interface MonthTotals {
  loggedMinutes: number;
  creditMinutes: number;
  placements: number;
  studies: number;
  activeDayCount: number;
  studyDayCount: number;
  maxDailyStudies: number;
}

export const EMPTY_TOTALS: MonthTotals = {
  loggedMinutes: 0,
  creditMinutes: 0,
  placements: 0,
  studies: 0,
  activeDayCount: 0,
  studyDayCount: 0,
  maxDailyStudies: 0,
};

/** The one source of a month's figures for every screen, message, PDF and widget. */
export interface MonthSummary extends MonthTotals, RoleGoal {
  month: IsoMonth;
  hasRoleOverride: boolean;
  /** Time in the ministry: the logged days or the declared total, whichever is larger. */
  fieldMinutes: number;
  hasActivity: boolean;
  progress: GoalProgress;
  report: MonthlyReport;
}

/** Credit fills a month up to this many hours, unless it is marked as counting in full. */
export function getCreditCapHours(role: Role): number {
  return STANDARD_GOAL_HOURS[role] + CREDIT_ALLOWANCE_HOURS;
}

function countMinutes(role: Role, fieldMinutes: number, creditMinutes: number, isInFull: boolean) {
  if (!isPioneer(role)) return fieldMinutes;
  const totalMinutes = fieldMinutes + creditMinutes;
  if (isInFull) return totalMinutes;
  return Math.max(fieldMinutes, Math.min(totalMinutes, getCreditCapHours(role) * MINUTES_PER_HOUR));
}

function assembleSummary(
  totals: MonthTotals,
  report: MonthlyReport,
  roleGoal: RoleGoal,
  hasRoleOverride: boolean
): MonthSummary {
  const fieldMinutes = Math.max(totals.loggedMinutes, report.declaredMinutes);
  const countedMinutes = countMinutes(
    roleGoal.role,
    fieldMinutes,
    totals.creditMinutes,
    report.creditCountsInFull
  );
  return {
    ...totals,
    ...roleGoal,
    month: report.month,
    hasRoleOverride,
    fieldMinutes,
    hasActivity: fieldMinutes + totals.creditMinutes + totals.placements + totals.studies > 0,
    progress: getGoalProgress(countedMinutes, roleGoal.monthlyGoalHours),
    report,
  };
}

export function summarizeMonth(
  totals: MonthTotals,
  report: MonthlyReport,
  roleSettings: readonly RoleSetting[]
): MonthSummary {
  const override = findOverride(roleSettings, report.month);
  const roleGoal = toRoleGoal(override ?? findDefaultSetting(roleSettings, report.month));
  return assembleSummary(totals, report, roleGoal, override !== undefined);
}

/** The month's progress once an unsaved change to one of its days is applied. */
export function projectProgress(
  summary: MonthSummary,
  delta: { minutes: number; creditMinutes: number }
): GoalProgress {
  const totals = {
    ...summary,
    loggedMinutes: summary.loggedMinutes + delta.minutes,
    creditMinutes: summary.creditMinutes + delta.creditMinutes,
  };
  return assembleSummary(totals, summary.report, summary, summary.hasRoleOverride).progress;
}
