import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Statistic } from '@/components/ui/Statistic';
import { useSettings, useToday } from '@/contexts/app-contexts';
import { useDayMinutes } from '@/hooks/ministry/use-day-entries';
import { useElapsedTime } from '@/hooks/timer/use-elapsed-time';
import { formatDuration, MS_PER_MINUTE } from '@/lib/dates/duration';
import { roundElapsedTime, type TimerSession } from '@/lib/timer/timer-session';
import { layout } from '@/theme/layout';

/** Every rounding step changes its result on a half minute. */
const ROUNDING_RESOLUTION_MS = MS_PER_MINUTE / 2;

export function TimerStatistics({ session }: { session: TimerSession | null }) {
  const { t } = useTranslation();
  const { roundingMinutes } = useSettings();
  const todayMinutes = useDayMinutes(useToday());
  const elapsedMs = useElapsedTime(session, ROUNDING_RESOLUTION_MS);
  return (
    <Card style={layout.spreadRow}>
      {session && (
        <Statistic
          value={formatDuration(roundElapsedTime(elapsedMs, roundingMinutes))}
          label={t('timer.ifStoppedNow')}
        />
      )}
      <Statistic value={formatDuration(todayMinutes)} label={t('timer.loggedToday')} />
      <Statistic
        value={t('common.shortMinutes', { minutes: roundingMinutes })}
        label={t('timer.rounding')}
      />
    </Card>
  );
}
