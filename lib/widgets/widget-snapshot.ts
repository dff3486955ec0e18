import type { IsoDate } from '@/lib/dates/calendar';
import { LONG_RUN_MS, type TimerSession } from '@/lib/timer/timer-session';
import { describeMonth, describeToday, type WidgetMonth, type WidgetState } from './widget-state';

/** Swift's `String(format:)` replaces this. */
const FORMAT_ARGUMENT = '%@';

/** Instants are milliseconds since 1970. */
interface WidgetSession {
  id: string;
  targetDate: IsoDate;
  startedAtMs: number;
  accumulatedMs: number;
  lastResumedAtMs: number | null;
}

/** What the app publishes to iOS. targets/widget/_shared/WidgetSnapshot.swift decodes it. */
export interface WidgetSnapshot {
  session: WidgetSession | null;
  /** This month and the next, so that the widget can change month without the app. */
  months: WidgetMonth[];
  today: { date: IsoDate; text: string };
  labels: ReturnType<typeof createLabels>;
  longRunNotice: { id: string; title: string; body: string; thresholdMs: number };
}

function createLabels({ t }: WidgetState) {
  return {
    start: t('timer.start'),
    pause: t('timer.pause'),
    resume: t('timer.resume'),
    stop: t('timer.stop'),
    idle: t('timer.state.idle'),
    running: t('timer.state.running'),
    paused: t('timer.state.paused'),
    activityTitle: t('widgets.inMinistry'),
    sinceFormat: t('widgets.since', { time: FORMAT_ARGUMENT }),
    pendingFormat: t('widgets.pending', { duration: FORMAT_ARGUMENT }),
  };
}

function toWidgetSession(session: TimerSession): WidgetSession {
  const { id, targetDate, startedAt, accumulatedMs, lastResumedAt } = session;
  return {
    id,
    targetDate,
    startedAtMs: Date.parse(startedAt),
    accumulatedMs,
    lastResumedAtMs: lastResumedAt === null ? null : Date.parse(lastResumedAt),
  };
}

export function createWidgetSnapshot(state: WidgetState, noticeId: string): WidgetSnapshot {
  const { session, t } = state;
  return {
    session: session && toWidgetSession(session),
    months: [describeMonth(state.currentMonth, state), describeMonth(state.nextMonth, state)],
    today: { date: state.today, text: describeToday(state) },
    labels: createLabels(state),
    longRunNotice: {
      id: noticeId,
      title: t('timer.longRun.title'),
      body: t('timer.longRun.body'),
      thresholdMs: LONG_RUN_MS,
    },
  };
}
