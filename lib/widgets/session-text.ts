import { toLocalDate } from '@/lib/dates/calendar';
import { formatElapsedTime, formatHoursAndMinutes, MS_PER_MINUTE } from '@/lib/dates/duration';
import type { TimerSession } from '@/lib/timer/timer-session';
import { describeToday, type WidgetState } from './widget-state';

export interface SessionText {
  caption: string;
  headline: string;
  detail: string;
}

/** For Android's widgets, which are static bitmaps: no part of the text depends on the current time. */
export function describeSession(session: TimerSession, state: WidgetState): SessionText {
  const { t, dates, today } = state;
  const { lastResumedAt, accumulatedMs } = session;
  if (lastResumedAt === null) {
    return {
      caption: t('timer.state.paused'),
      headline: formatElapsedTime(accumulatedMs),
      detail: describeToday(state),
    };
  }

  const resumeDate = toLocalDate(lastResumedAt);
  const earlierMinutes = Math.floor(accumulatedMs / MS_PER_MINUTE);
  const details = [];
  if (resumeDate !== today) details.push(dates.formatDate(resumeDate, 'shortDayMonth'));
  if (earlierMinutes > 0) {
    details.push(t('widgets.beforePause', { duration: formatHoursAndMinutes(earlierMinutes) }));
  }
  return {
    caption: t('timer.state.running'),
    headline: t('widgets.since', { time: dates.formatTime(lastResumedAt) }),
    detail: details.length > 0 ? details.join(' · ') : describeToday(state),
  };
}
