import { getMonth, type IsoMonth, toLocalDate } from '@/lib/dates/calendar';
import type { RoleGoal, RoleSetting } from '@/lib/ministry/roles';
import type { ServiceContext } from '@/services/service-context';
import {
  deleteDefaultRoles,
  deleteRoleSetting,
  type RoleSettingKey,
  storeRoleSetting,
} from './role-repository';

export type RoleSettingInput = RoleGoal & RoleSettingKey;
export type DefaultRoleInput = RoleGoal & { fromMonth: IsoMonth };

export function createRoleSetting(context: ServiceContext, input: RoleSettingInput): RoleSetting {
  return {
    id: context.createId(),
    role: input.role,
    monthlyGoalHours: input.monthlyGoalHours,
    fromMonth: input.fromMonth,
    isSingleMonthOverride: input.isSingleMonthOverride,
    updatedAt: context.clock.getNow().toISOString(),
  };
}

/** Makes the role apply from `fromMonth` until now, in place of the defaults in between. */
export function saveDefaultRole(context: ServiceContext, input: DefaultRoleInput) {
  const currentMonth = getMonth(toLocalDate(context.clock.getNow()));
  const setting = createRoleSetting(context, { ...input, isSingleMonthOverride: false });
  return context.database.write(['ministry'], async (sql) => {
    await deleteDefaultRoles(sql, input.fromMonth, currentMonth);
    await storeRoleSetting(sql, setting);
  });
}

/** Stores one entry of the role history. `replacedKey` names the entry that was edited. */
export function saveRoleSetting(
  context: ServiceContext,
  { input, replacedKey }: { input: RoleSettingInput; replacedKey?: RoleSettingKey }
) {
  return context.database.write(['ministry'], async (sql) => {
    if (replacedKey) await deleteRoleSetting(sql, replacedKey);
    await storeRoleSetting(sql, createRoleSetting(context, input));
  });
}

export function removeRoleSetting({ database }: ServiceContext, key: RoleSettingKey) {
  return database.write(['ministry'], (sql) => deleteRoleSetting(sql, key));
}
