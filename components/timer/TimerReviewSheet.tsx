import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { useLocalization } from '@/contexts/app-contexts';
import { useFinishTimerReview, useSessionsToReview } from '@/hooks/timer/use-timer';
import { useOverlay } from '@/hooks/use-overlay';
import { formatDuration } from '@/lib/dates/duration';
import type { TimerSession } from '@/lib/timer/timer-session';
import { describeTimerWarning } from '@/lib/timer/timer-warning';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/tokens';
import { DiscardSessionDialog } from './DiscardSessionDialog';

function SessionRow({ session }: { session: TimerSession }) {
  const { t } = useTranslation();
  const { formatDateTitle, formatTime } = useLocalization();
  const discardDialog = useOverlay();
  const addedMinutes = session.addedMinutes ?? 0;
  const warning = describeTimerWarning(session.roundedMinutes ?? 0, addedMinutes, t);
  return (
    <View style={[layout.row, { paddingVertical: spacing.md }]}>
      <View style={layout.fill}>
        <AppText variant="figure">+{formatDuration(addedMinutes)}</AppText>
        <AppText variant="small" color="textSecondary">
          {formatDateTitle(session.targetDate, 'weekdayDayMonth')} · {formatTime(session.startedAt)}
        </AppText>
        {warning && (
          <AppText variant="small" color="warning">
            {warning}
          </AppText>
        )}
      </View>
      <TextButton label={t('timer.result.discard')} color="error" onPress={discardDialog.open} />
      {discardDialog.isOpen && (
        <DiscardSessionDialog session={session} onClose={discardDialog.close} />
      )}
    </View>
  );
}

/** Shows the sessions that were committed out of sight: by a widget, or at launch. */
export function TimerReviewSheet() {
  const { t } = useTranslation();
  const { data: sessions = [] } = useSessionsToReview();
  const finishReview = useFinishTimerReview();
  const keepSessions = () => {
    if (sessions.length > 0) finishReview.mutate(sessions.map((session) => session.id));
  };
  return (
    <Sheet
      // If the answer cannot be stored, the sheet must still let go of the app.
      isOpen={sessions.length > 0 && !finishReview.isError}
      title={t('timer.review.title')}
      subtitle={t('timer.review.subtitle')}
      onClose={keepSessions}
    >
      <ListSection>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
      </ListSection>
      <Button label={t('common.done')} onPress={keepSessions} />
    </Sheet>
  );
}
