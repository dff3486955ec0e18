import { useToday } from '@/contexts/app-contexts';
import { useDatabaseQuery } from '@/hooks/use-database';
import { useOptimisticMutation } from '@/hooks/use-optimistic-mutation';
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

const getQueryKey = (year: number) => ['readPassageIds', year];

export function useMemorialSchedule(): MemorialSchedule {
  return getMemorialSchedule(useToday());
}

export function useReadPassageIds() {
  const year = getMemorialYear(useToday());
  return useDatabaseQuery({
    queryKey: getQueryKey(year),
    topics: ['memorial'],
    read: (sql) => listReadPassageIds(sql, year),
  });
}

export function useMarkPassage() {
  const year = getMemorialYear(useToday());
  return useOptimisticMutation({
    queryKey: getQueryKey(year),
    predict(readPassageIds: string[], { passageId, isRead }: Omit<PassageMark, 'year'>) {
      const otherIds = readPassageIds.filter((id) => id !== passageId);
      return isRead ? [...otherIds, passageId] : otherIds;
    },
    run(context, mark) {
      context.haptics.playSelection();
      return markPassage(context, { ...mark, year });
    },
  });
}
