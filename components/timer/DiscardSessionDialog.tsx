import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { useLocalization } from '@/contexts/app-contexts';
import { useDiscardTimerSession } from '@/hooks/timer/use-timer';
import { formatDuration } from '@/lib/dates/duration';
import type { TimerSession } from '@/lib/timer/timer-session';

export function DiscardSessionDialog({
  session,
  onClose,
}: {
  session: TimerSession;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { formatDate } = useLocalization();
  const discardSession = useDiscardTimerSession();
  return (
    <Dialog
      title={t('timer.result.discardTitle')}
      message={t('timer.result.discardMessage', {
        duration: formatDuration(session.addedMinutes ?? session.roundedMinutes ?? 0),
        date: formatDate(session.targetDate, 'weekdayDayMonth'),
      })}
      confirmLabel={t('timer.result.discardConfirm')}
      confirmVariant="destructive"
      onConfirm={() => {
        discardSession.mutate(session.id);
        onClose();
      }}
      onCancel={onClose}
    />
  );
}
