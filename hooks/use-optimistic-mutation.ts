import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import type { AppContext } from '@/services/app-services';
import { useServiceMutation } from './use-database';

interface OptimisticMutation<Data, Input, Result> {
  queryKey: QueryKey;
  /** Returns the data of `queryKey` as it will be once `input` is stored. */
  predict(data: Data, input: Input): Data;
  run(context: AppContext, input: Input): Promise<Result>;
}

/** Shows a change before it is stored, and takes it back if the write fails. */
export function useOptimisticMutation<Data, Input, Result>({
  queryKey,
  predict,
  run,
}: OptimisticMutation<Data, Input, Result>) {
  const queryClient = useQueryClient();
  return useServiceMutation(async (context, input: Input) => {
    await queryClient.cancelQueries({ queryKey });
    const previousData = queryClient.getQueryData<Data>(queryKey);
    queryClient.setQueryData(queryKey, previousData && predict(previousData, input));
    try {
      return await run(context, input);
    } catch (error) {
      queryClient.setQueryData(queryKey, previousData);
      // `previousData` can hold the prediction of another write that has failed.
      queryClient.invalidateQueries({ queryKey });
      throw error;
    }
  });
}
