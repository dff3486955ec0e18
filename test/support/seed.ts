import type { IsoDate, IsoMonth } from '@/lib/dates/calendar';
import { type DayValues, EMPTY_DAY } from '@/lib/ministry/day-entry';
import { getStandardRoleGoal, type Role } from '@/lib/ministry/roles';
import type { Settings } from '@/lib/settings/settings';
import { getDayValues, storeDayEntry } from '@/services/ministry/day-entry-repository';
import { saveRoleSetting } from '@/services/ministry/role-service';
import type { ServiceContext } from '@/services/service-context';
import { saveSettings } from '@/services/settings/settings-service';
import { createFakeDevice, type FakeDeviceOptions } from '@/test/fakes/device';

/** `h:mm` as minutes. */
export function toMinutes(duration: string): number {
  const [hours = 0, minutes = 0] = duration.split(':').map(Number);
  return hours * 60 + minutes;
}

export function seedDay(
  { database, clock }: ServiceContext,
  date: IsoDate,
  values: Partial<DayValues>
) {
  const updatedAt = clock.getNow().toISOString();
  return database.write(['ministry'], (sql) =>
    storeDayEntry(sql, { ...EMPTY_DAY, ...values, date, updatedAt })
  );
}

/** Spreads `h:mm` totals over the first days of `month`, at most 24 hours a day. */
export async function seedMonth(
  context: ServiceContext,
  month: IsoMonth,
  fieldTime: string,
  creditTime = '0:00'
) {
  let fieldMinutes = toMinutes(fieldTime);
  let creditMinutes = toMinutes(creditTime);
  for (let day = 1; fieldMinutes > 0 || creditMinutes > 0; day += 1) {
    const values = {
      minutes: Math.min(fieldMinutes, 1440),
      creditMinutes: Math.min(creditMinutes, 1440),
    };
    await seedDay(context, `${month}-${String(day).padStart(2, '0')}`, values);
    fieldMinutes -= values.minutes;
    creditMinutes -= values.creditMinutes;
  }
}

export function seedRole(
  context: ServiceContext,
  role: Role,
  fromMonth: IsoMonth,
  isSingleMonthOverride = false
) {
  const input = { ...getStandardRoleGoal(role), fromMonth, isSingleMonthOverride };
  return saveRoleSetting(context, { input });
}

export async function readDayMinutes({ database }: ServiceContext, date: IsoDate): Promise<number> {
  return (await database.read((sql) => getDayValues(sql, date))).minutes;
}

export interface OnboardedOptions extends FakeDeviceOptions {
  /** The default role since September 2026. */
  role?: Role;
  settings?: Partial<Settings>;
}

export async function createOnboardedDevice({ role, settings, ...options }: OnboardedOptions = {}) {
  const device = await createFakeDevice(options);
  await saveSettings(device, { onboardingCompleted: true, ...settings });
  if (role) await seedRole(device, role, '2026-09');
  return device;
}
