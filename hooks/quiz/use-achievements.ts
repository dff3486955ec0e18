import { useToday } from '@/contexts/app-contexts';
import { useDatabaseQuery } from '@/hooks/use-database';
import { loadAchievements } from '@/services/quiz/achievement-service';
import { countStreakDays } from '@/services/quiz/attempt-repository';

export function useAchievements() {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['achievements', today],
    topics: ['quiz', 'reading'],
    read: (sql) => loadAchievements(sql, today),
  });
}

export function useStreakDayCount(): number {
  const today = useToday();
  const streak = useDatabaseQuery({
    queryKey: ['streak', today],
    topics: ['quiz'],
    read: (sql) => countStreakDays(sql, today),
  });
  return streak.data ?? 0;
}
