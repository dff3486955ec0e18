import { toLocalDate } from '@/lib/dates/calendar';
import {
  extendPlan,
  getPlanBookOrder,
  getPlanEndDate,
  type PlanChoices,
  type ReadingPlan,
} from '@/lib/reading/plan';
import { countUnreadChapters } from '@/lib/reading/progress';
import type { ServiceContext } from '@/services/service-context';
import { storeActivePlan } from './plan-repository';
import { loadReadingProgress } from './progress-service';

/** A plan that starts today. */
export function createPlan({ clock, createId }: ServiceContext, choices: PlanChoices): ReadingPlan {
  const now = clock.getNow();
  return {
    id: createId(),
    type: choices.type,
    lengthDays: choices.lengthDays,
    bookOrder: [...getPlanBookOrder(choices)],
    startDate: toLocalDate(now),
    active: true,
    savedAt: now.toISOString(),
  };
}

/** Replaces the active plan. Read marks are kept. */
export function savePlan(context: ServiceContext, choices: PlanChoices): Promise<void> {
  return context.database.write(['reading'], (sql) =>
    storeActivePlan(sql, createPlan(context, choices))
  );
}

/** Does nothing unless the active plan's end date has passed. */
export function extendOverduePlan({ database, clock }: ServiceContext): Promise<void> {
  return database.write(['reading'], async (sql) => {
    const now = clock.getNow();
    const progress = await loadReadingProgress(sql);
    const { plan } = progress;
    if (!plan || getPlanEndDate(plan) >= toLocalDate(now)) return;
    await storeActivePlan(sql, extendPlan(plan, countUnreadChapters(progress), now));
  });
}
