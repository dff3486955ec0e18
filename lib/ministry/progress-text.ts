import type { TFunction } from 'i18next';
import { formatDuration } from '@/lib/dates/duration';
import type { DayValues } from './day-entry';
import type { GoalProgress } from './goal-progress';
import type { Pace } from './pace';

/** "24:15 of 50 h", or only the time when there is no goal. */
export function formatProgress(progress: GoalProgress, t: TFunction): string {
  const duration = formatDuration(progress.countedMinutes);
  if (!progress.hasGoal) return duration;
  return `${duration} ${formatGoal(progress, t)}`;
}

/** "of 50 h" or "no goal". */
export function formatGoal(progress: GoalProgress, t: TFunction): string {
  if (!progress.hasGoal) return t('ministry.goal.none');
  return t('ministry.goal.of', { hours: progress.goalHours });
}

/** "25:45 still needed" or "Goal reached". */
export function formatRemaining(progress: GoalProgress, t: TFunction): string {
  if (progress.isReached) return t('ministry.goal.reached');
  return t('ministry.goal.remaining', { duration: formatDuration(progress.remainingMinutes) });
}

/** "14 placements · 9 studies · 5:00 credit". Credit is left out when there is none. */
export function formatCounts(
  counts: Pick<DayValues, 'placements' | 'studies' | 'creditMinutes'>,
  t: TFunction
): string {
  const parts = [
    t('ministry.placementCount', { count: counts.placements }),
    t('ministry.studyCount', { count: counts.studies }),
  ];
  if (counts.creditMinutes > 0) {
    parts.push(t('ministry.creditAmount', { duration: formatDuration(counts.creditMinutes) }));
  }
  return parts.join(' · ');
}

/** "3:17 ahead", "3:17 behind" or "On track". */
export function formatPaceStanding({ aheadMinutes }: Pace, t: TFunction): string {
  if (aheadMinutes === 0) return t('ministry.pace.onTrack');
  const duration = formatDuration(Math.abs(aheadMinutes));
  return t(aheadMinutes > 0 ? 'ministry.pace.ahead' : 'ministry.pace.behind', { duration });
}
