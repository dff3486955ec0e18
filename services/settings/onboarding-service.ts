import { isPioneer } from '@/lib/ministry/roles';
import type { Locale } from '@/lib/settings/locale';
import { storeRoleSetting } from '@/services/ministry/role-repository';
import { createRoleSetting, type DefaultRoleInput } from '@/services/ministry/role-service';
import type { ServiceContext } from '@/services/service-context';
import { updateSettings } from './settings-repository';

export interface OnboardingAnswers {
  locale: Locale;
  name: string;
  defaultRole: DefaultRoleInput;
}

export function completeOnboarding(context: ServiceContext, answers: OnboardingAnswers) {
  const { locale, name, defaultRole } = answers;
  return context.database.write(['settings', 'ministry'], async (sql) => {
    // A publisher needs no setting: months without one are publisher months.
    if (isPioneer(defaultRole.role)) {
      const input = { ...defaultRole, isSingleMonthOverride: false };
      await storeRoleSetting(sql, createRoleSetting(context, input));
    }
    await updateSettings(sql, { locale, name: name.trim(), onboardingCompleted: true });
  });
}
