import type { IsoMonth } from '@/lib/dates/calendar';
import type { RoleSetting } from '@/lib/ministry/roles';
import { type Row, upsertRow } from '@/services/database/rows';
import type { SqlConnection } from '@/services/database/sql-connection';

export type RoleSettingKey = Pick<RoleSetting, 'fromMonth' | 'isSingleMonthOverride'>;

function toRoleSetting(row: Row<RoleSetting>): RoleSetting {
  return { ...row, isSingleMonthOverride: row.isSingleMonthOverride === 1 };
}

export async function listRoleSettings(sql: SqlConnection): Promise<RoleSetting[]> {
  const rows = await sql.getRows<Row<RoleSetting>>(
    'SELECT * FROM roleSettings ORDER BY fromMonth, isSingleMonthOverride'
  );
  return rows.map(toRoleSetting);
}

/** The settings that decide the given months: those within them and the default before them. */
export async function listRoleSettingsInForce(
  sql: SqlConnection,
  firstMonth: IsoMonth,
  lastMonth: IsoMonth
): Promise<RoleSetting[]> {
  const rows = await sql.getRows<Row<RoleSetting>>(
    `SELECT * FROM roleSettings
       WHERE isSingleMonthOverride IN (0, 1) AND fromMonth BETWEEN ? AND ?
     UNION ALL
     SELECT * FROM (
       SELECT * FROM roleSettings WHERE isSingleMonthOverride = 0 AND fromMonth < ?
       ORDER BY fromMonth DESC LIMIT 1
     )
     ORDER BY fromMonth`,
    [firstMonth, lastMonth, firstMonth]
  );
  return rows.map(toRoleSetting);
}

export function storeRoleSetting(sql: SqlConnection, setting: RoleSetting): Promise<void> {
  return upsertRow(sql, 'roleSettings', ['isSingleMonthOverride', 'fromMonth'], setting);
}

export async function deleteRoleSetting(sql: SqlConnection, key: RoleSettingKey): Promise<void> {
  await sql.runStatement(
    'DELETE FROM roleSettings WHERE isSingleMonthOverride = ? AND fromMonth = ?',
    [Number(key.isSingleMonthOverride), key.fromMonth]
  );
}

export async function deleteDefaultRoles(
  sql: SqlConnection,
  firstMonth: IsoMonth,
  lastMonth: IsoMonth
): Promise<void> {
  await sql.runStatement(
    'DELETE FROM roleSettings WHERE isSingleMonthOverride = 0 AND fromMonth BETWEEN ? AND ?',
    [firstMonth, lastMonth]
  );
}
