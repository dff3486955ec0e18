import { useTranslation } from 'react-i18next';
import { useLocalization } from '@/contexts/app-contexts';
import { showToast } from '@/hooks/show-toast';
import { useDatabaseQuery, useServiceMutation } from '@/hooks/use-database';
import { formatDuration } from '@/lib/dates/duration';
import type { TimerAction } from '@/lib/timer/timer-command';
import { describeTimerWarning } from '@/lib/timer/timer-warning';
import { requestPermissionOnce } from '@/services/notifications/notification-service';
import { issueTimerCommand } from '@/services/timer/timer-command-service';
import { getOpenSession, listSessionsToReview } from '@/services/timer/timer-repository';
import {
  commitTimerResult,
  correctTimerResult,
  discardTimerSession,
  finishTimerReview,
} from '@/services/timer/timer-result-service';

/** The data is null while the timer is idle. */
export function useOpenSession() {
  return useDatabaseQuery({ queryKey: ['openSession'], topics: ['timer'], read: getOpenSession });
}

export function useSessionsToReview() {
  return useDatabaseQuery({
    queryKey: ['sessionsToReview'],
    topics: ['timer'],
    read: listSessionsToReview,
  });
}

export function useTimerCommand() {
  return useServiceMutation(async (context, action: TimerAction) => {
    context.haptics.playSelection();
    await issueTimerCommand(context, action);
    // The timer is running by now, whatever becomes of the permission request.
    if (action.type === 'start') requestPermissionOnce(context).catch(() => undefined);
  });
}

/** Commits the stopped session, with `roundedMinutes` if given, and tells the user the result. */
export function useCommitTimerResult() {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  return useServiceMutation(async (context, changes: { roundedMinutes?: number }) => {
    const session = await commitTimerResult(context, changes);
    if (!session) return;
    const addedMinutes = session.addedMinutes ?? 0;
    const warning = describeTimerWarning(session.roundedMinutes ?? 0, addedMinutes, t);
    const duration = formatDuration(addedMinutes);
    const date = formatDate(session.targetDate, 'dayMonth');
    if (warning) showToast({ kind: 'warning', message: warning });
    else showToast({ kind: 'success', message: t('timer.result.added', { duration, date }) });
  });
}

export function useCorrectTimerResult() {
  return useServiceMutation(correctTimerResult);
}

export function useDiscardTimerSession() {
  return useServiceMutation(discardTimerSession);
}

export function useFinishTimerReview() {
  return useServiceMutation(finishTimerReview);
}
