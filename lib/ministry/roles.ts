import type { IsoMonth, IsoTimestamp } from '@/lib/dates/calendar';

export const ROLES = ['publisher', 'auxiliary', 'regular', 'special'] as const;
export type Role = (typeof ROLES)[number];

export const STANDARD_GOAL_HOURS: Record<Role, number> = {
  publisher: 0,
  auxiliary: 30,
  regular: 50,
  special: 100,
};
export const AUXILIARY_GOAL_HOURS = [30, 15] as const;
export const GOAL_HOURS_RANGE = { minimum: 1, maximum: 300 };

export interface RoleGoal {
  role: Role;
  /** 0 for a publisher, who has no hour goal. */
  monthlyGoalHours: number;
}

export interface RoleSetting extends RoleGoal {
  id: string;
  fromMonth: IsoMonth;
  isSingleMonthOverride: boolean;
  updatedAt: IsoTimestamp;
}

export function getStandardRoleGoal(role: Role): RoleGoal {
  return { role, monthlyGoalHours: STANDARD_GOAL_HOURS[role] };
}

export function isPioneer(role: Role): boolean {
  return role !== 'publisher';
}

export function canLogCredit(role: Role): boolean {
  return role === 'regular' || role === 'special';
}

/** The default role in force in `month`. `settings` is ordered by `fromMonth`. */
export function findDefaultSetting(settings: readonly RoleSetting[], month: IsoMonth) {
  return settings.findLast(
    (setting) => !setting.isSingleMonthOverride && setting.fromMonth <= month
  );
}

export function findOverride(settings: readonly RoleSetting[], month: IsoMonth) {
  return settings.find((setting) => setting.isSingleMonthOverride && setting.fromMonth === month);
}

/** Months before the first setting are publisher months. */
export function toRoleGoal(setting: RoleGoal | undefined): RoleGoal {
  if (!setting) return getStandardRoleGoal('publisher');
  return { role: setting.role, monthlyGoalHours: setting.monthlyGoalHours };
}
