import { keepPreviousData, type QueryKey, useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/app-contexts';
import type { AppContext } from '@/services/app-services';
import type { DataTopic } from '@/services/database/database';
import type { SqlConnection } from '@/services/database/sql-connection';
import { showToast } from './show-toast';

interface DatabaseQuery<Data> {
  queryKey: QueryKey;
  /** The query runs again after each write to one of these. */
  topics: readonly DataTopic[];
  read(sql: SqlConnection): Promise<Data>;
}

/** While `queryKey` changes, the previous result stays on screen until the new one is read. */
export function useDatabaseQuery<Data>({ queryKey, topics, read }: DatabaseQuery<Data>) {
  const { database } = useServices();
  return useQuery({
    queryKey,
    queryFn: () => database.read(read),
    meta: { topics },
    placeholderData: keepPreviousData,
  });
}

/** Runs a service function. A failure shows `errorMessage`, by default that nothing was saved. */
export function useServiceMutation<Result, Input = void>(
  run: (context: AppContext, input: Input) => Promise<Result>,
  errorMessage?: string
) {
  const services = useServices();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (input: Input) => run(services, input),
    onError: () => showToast({ kind: 'error', message: errorMessage ?? t('common.saveFailed') }),
  });
}
