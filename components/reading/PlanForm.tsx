import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { UnsavedChangesDialog } from '@/components/ui/UnsavedChangesDialog';
import { usePlanDraft, useSavePlan } from '@/hooks/reading/use-plan';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { type BookCode, TOTAL_CHAPTER_COUNT } from '@/lib/reading/books';
import { DEFAULT_PLAN_CHOICES } from '@/lib/reading/plan';
import { countUnreadChapters, type ReadingProgress } from '@/lib/reading/progress';
import { PlanFields } from './PlanFields';
import { PlanPreviewCard } from './PlanPreviewCard';

interface PlanFormProps {
  header: ReactNode;
  progress: ReadingProgress;
  editedBookOrder?: BookCode[];
}

export function PlanForm({ header, progress, editedBookOrder }: PlanFormProps) {
  const { t } = useTranslation();
  const draft = usePlanDraft(progress.plan ?? DEFAULT_PLAN_CHOICES, editedBookOrder);
  const savePlan = useSavePlan();
  const guard = useLeaveGuard(draft.hasChanges);
  const readCount = progress.reads.length;
  // With every chapter read, the plan first applies to the next cycle.
  const unreadChapterCount = countUnreadChapters(progress) || TOTAL_CHAPTER_COUNT;

  const footer = (
    <Button
      label={t('common.save')}
      isBusy={savePlan.isPending || savePlan.isSuccess}
      onPress={() => savePlan.mutate(draft.choices, { onSuccess: guard.leaveScreen })}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <PlanFields draft={draft} />
      <PlanPreviewCard choices={draft.choices} unreadChapterCount={unreadChapterCount} />
      {readCount > 0 && (
        <AppText variant="small" color="textSecondary" align="center">
          {t('reading.plan.keepsReads', { count: readCount })}
        </AppText>
      )}
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}
