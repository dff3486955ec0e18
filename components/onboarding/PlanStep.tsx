import { useTranslation } from 'react-i18next';
import { PlanFields } from '@/components/reading/PlanFields';
import { PlanPreviewCard } from '@/components/reading/PlanPreviewCard';
import type { PlanDraft } from '@/hooks/reading/use-plan';
import { TOTAL_CHAPTER_COUNT } from '@/lib/reading/books';
import { StepIntroduction } from './StepIntroduction';

export function PlanStep({ draft }: { draft: PlanDraft }) {
  const { t } = useTranslation();
  return (
    <>
      <StepIntroduction title={t('onboarding.plan.title')} message={t('onboarding.plan.message')} />
      <PlanFields draft={draft} />
      <PlanPreviewCard choices={draft.choices} unreadChapterCount={TOTAL_CHAPTER_COUNT} />
    </>
  );
}
