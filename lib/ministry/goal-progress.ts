import { MINUTES_PER_HOUR } from '@/lib/dates/duration';

export interface GoalProgress {
  /** Field time plus the credit that counts toward the goal. */
  countedMinutes: number;
  goalHours: number;
  hasGoal: boolean;
  remainingMinutes: number;
  isReached: boolean;
  /** 0 to 1; 0 without a goal. */
  fraction: number;
}

export function getGoalProgress(countedMinutes: number, goalHours: number): GoalProgress {
  const goalMinutes = goalHours * MINUTES_PER_HOUR;
  const hasGoal = goalHours > 0;
  return {
    countedMinutes,
    goalHours,
    hasGoal,
    remainingMinutes: Math.max(0, goalMinutes - countedMinutes),
    isReached: hasGoal && countedMinutes >= goalMinutes,
    fraction: hasGoal ? Math.min(1, countedMinutes / goalMinutes) : 0,
  };
}
