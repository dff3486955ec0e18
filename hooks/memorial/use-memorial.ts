import { useToday } from '@/contexts/app-contexts';
import { useDatabaseQuery, useServiceMutation } from '@/hooks/use-database';
import {
  getMemorialSchedule,
  getMemorialYear,
  type MemorialSchedule,
} from '@/lib/memorial/schedule';
import {
  listReadPassageIds,
  markPassage,
  type PassageMark,
} from '@/services/memorial/memorial-service';

export function useMemorialSchedule(): MemorialSchedule {
  return getMemorialSchedule(useToday());
}

export function useReadPassageIds() {
  const year = getMemorialYear(useToday());
  return useDatabaseQuery({
    queryKey: ['readPassageIds', year],
    topics: ['memorial'],
    read: (sql) => listReadPassageIds(sql, year),
  });
}

export function useMarkPassage() {
  const year = getMemorialYear(useToday());
  return useServiceMutation((context, mark: Omit<PassageMark, 'year'>) => {
    context.haptics.playSelection();
    return markPassage(context, { ...mark, year });
  });
}
