import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { useElapsedTime } from '@/hooks/timer/use-elapsed-time';
import { formatElapsedTime, MS_PER_SECOND } from '@/lib/dates/duration';
import type { TimerSession } from '@/lib/timer/timer-session';

/** The only component that re-renders every second. */
export function ElapsedTime({
  session,
  ...textProps
}: AppTextProps & { session: TimerSession | null }) {
  const elapsedMs = useElapsedTime(session, MS_PER_SECOND);
  return (
    <AppText role="timer" {...textProps}>
      {formatElapsedTime(elapsedMs)}
    </AppText>
  );
}
