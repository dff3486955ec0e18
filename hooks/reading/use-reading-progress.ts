import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/app-contexts';
import { showToast } from '@/hooks/show-toast';
import { useDatabaseQuery, useServiceMutation } from '@/hooks/use-database';
import { useOptimisticMutation } from '@/hooks/use-optimistic-mutation';
import { excludeChapters, type ReadingProgress } from '@/lib/reading/progress';
import {
  changeReadMarks,
  loadReadingProgress,
  type ReadMarkChange,
  startNewCycle,
} from '@/services/reading/progress-service';

const queryKey = ['readingProgress'];

export function useReadingProgress() {
  return useDatabaseQuery({ queryKey, topics: ['reading'], read: loadReadingProgress });
}

function predictProgress(progress: ReadingProgress, change: ReadMarkChange, now: Date) {
  if (!change.isRead)
    return { ...progress, reads: excludeChapters(progress.reads, change.chapters) };
  const addedReads = excludeChapters(change.chapters, progress.reads).map((chapter) => ({
    readAt: now.toISOString(),
    ...chapter,
  }));
  return { ...progress, reads: [...progress.reads, ...addedReads] };
}

interface MarkRequest extends ReadMarkChange {
  /** Names the chapters in a toast that offers to undo the change. Without it there is no toast. */
  undoSubject?: string;
}

/** Marking the last chapter offers a new cycle. */
export function useMarkChapters(): (request: MarkRequest) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();

  const { mutate: storeChange } = useOptimisticMutation({
    queryKey,
    predict: (progress: ReadingProgress, change: ReadMarkChange) =>
      predictProgress(progress, change, clock.getNow()),
    async run(context, change) {
      context.haptics.playSelection();
      const result = await changeReadMarks(context, change);
      if (result.hasCompletedCycle) navigation.navigate('NewCycle');
      return result;
    },
  });

  return ({ undoSubject: subject, ...change }) =>
    storeChange(change, {
      onSuccess({ changedReads, hasCompletedCycle }) {
        if (subject === undefined || hasCompletedCycle) return;
        showToast({
          kind: 'success',
          message: t(change.isRead ? 'reading.marked.read' : 'reading.marked.unread', { subject }),
          action: {
            label: t('common.undo'),
            onPress: () => storeChange({ chapters: changedReads, isRead: !change.isRead }),
          },
        });
      },
    });
}

export function useStartNewCycle() {
  return useServiceMutation(startNewCycle);
}
