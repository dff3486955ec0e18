import type { TFunction } from 'i18next';
import type { IsoDate, IsoMonth } from '@/lib/dates/calendar';
import type { DateFormatter } from '@/lib/dates/date-formatter';
import { formatDuration } from '@/lib/dates/duration';
import type { MonthSummary } from '@/lib/ministry/month-summary';
import { formatGoal, formatProgress, formatRemaining } from '@/lib/ministry/progress-text';
import type { TimerSession } from '@/lib/timer/timer-session';

/** What the widgets of both platforms show, and the language to show it in. */
export interface WidgetState {
  /** Running or paused. Null otherwise, also while a stopped session awaits its Save in the app. */
  session: TimerSession | null;
  today: IsoDate;
  todayMinutes: number;
  currentMonth: MonthSummary;
  nextMonth: MonthSummary;
  t: TFunction;
  dates: DateFormatter;
}

export interface WidgetMonth {
  month: IsoMonth;
  title: string;
  total: string;
  /** "of 50 h" or "no goal". */
  goal: string;
  /** 0 to 1; null without a goal. */
  fraction: number | null;
  /** The time still needed or, without a goal, the days in the ministry. */
  status: string;
  accessibilityLabel: string;
}

export function describeMonth(summary: MonthSummary, { t, dates }: WidgetState): WidgetMonth {
  const { month, progress } = summary;
  const title = dates.formatDateTitle(month, 'month');
  return {
    month,
    title,
    total: formatDuration(progress.countedMinutes),
    goal: formatGoal(progress, t),
    fraction: progress.hasGoal ? progress.fraction : null,
    status: progress.hasGoal
      ? formatRemaining(progress, t)
      : t('ministry.activeDays', { count: summary.activeDayCount }),
    accessibilityLabel: t('common.labelledValue', {
      label: title,
      value: formatProgress(progress, t),
    }),
  };
}

export function describeToday({ todayMinutes, t }: WidgetState): string {
  return t('widgets.loggedToday', { duration: formatDuration(todayMinutes) });
}
