import { openBookOrder, openPlanSetup } from '@/e2e/support/bible';
import { matchPrefix } from '@/e2e/support/preview';
import type { Scene } from '@/e2e/support/scene';
import { getBookName } from '@/lib/reading/books';

export const PLAN_SCENES: Scene[] = [
  {
    name: 'plan-onboarding',
    async prepare({ t, tapControl }) {
      for (let step = 0; step < 3; step += 1) await tapControl(t('common.continue'));
    },
  },
  { name: 'plan-setup', sample: 'bible-reading', prepare: openPlanSetup },
  { name: 'plan-free', sample: 'bible-free', prepare: openPlanSetup },
  {
    name: 'plan-custom',
    sample: 'bible-30-days',
    async prepare(preview) {
      await openPlanSetup(preview);
      await preview.tapControl(matchPrefix(preview.t('reading.plan.name.custom')));
    },
  },
  { name: 'plan-order', sample: 'empty', prepare: openBookOrder },
  {
    name: 'plan-order-move',
    sample: 'empty',
    async prepare(preview) {
      await openBookOrder(preview);
      await preview.tapControl(
        preview.t('reading.order.position', {
          name: getBookName('EXO', preview.locale),
          position: 2,
        })
      );
    },
  },
];
