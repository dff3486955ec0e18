import { isPioneer } from '@/lib/ministry/roles';
import type { PlanChoices } from '@/lib/reading/plan';
import type { Locale } from '@/lib/settings/locale';
import { storeRoleSetting } from '@/services/ministry/role-repository';
import { createRoleSetting, type DefaultRoleInput } from '@/services/ministry/role-service';
import { storeActivePlan } from '@/services/reading/plan-repository';
import { createPlan } from '@/services/reading/plan-service';
import type { ServiceContext } from '@/services/service-context';
import { updateSettings } from './settings-repository';

interface OnboardingAnswers {
  locale: Locale;
  name: string;
  defaultRole: DefaultRoleInput;
  /** Absent when the user skips the reading plan. */
  plan?: PlanChoices;
}

export function completeOnboarding(context: ServiceContext, answers: OnboardingAnswers) {
  const { locale, name, defaultRole, plan } = answers;
  return context.database.write(['settings', 'ministry', 'reading'], async (sql) => {
    // A publisher needs no setting: months without one are publisher months.
    if (isPioneer(defaultRole.role)) {
      const input = { ...defaultRole, isSingleMonthOverride: false };
      await storeRoleSetting(sql, createRoleSetting(context, input));
    }
    if (plan) await storeActivePlan(sql, createPlan(context, plan));
    await updateSettings(sql, { locale, name: name.trim(), onboardingCompleted: true });
  });
}
