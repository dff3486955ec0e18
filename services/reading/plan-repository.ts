import type { ReadingPlan } from '@/lib/reading/plan';
import { upsertRow } from '@/services/database/rows';
import type { SqlConnection } from '@/services/database/sql-connection';

type PlanRow = Omit<ReadingPlan, 'bookOrder' | 'active'> & { bookOrder: string };

export async function getActivePlan(sql: SqlConnection): Promise<ReadingPlan | null> {
  const [row] = await sql.getRows<PlanRow>('SELECT * FROM readingPlans WHERE active = 1');
  return row ? { ...row, bookOrder: JSON.parse(row.bookOrder), active: true } : null;
}

/** Stores `plan` and deactivates any other. */
export async function storeActivePlan(sql: SqlConnection, plan: ReadingPlan): Promise<void> {
  await sql.runStatement('UPDATE readingPlans SET active = 0 WHERE active = 1');
  const bookOrder = JSON.stringify(plan.bookOrder);
  await upsertRow(sql, 'readingPlans', ['id'], { ...plan, bookOrder, active: true });
}
