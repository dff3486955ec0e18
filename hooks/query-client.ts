import { QueryClient } from '@tanstack/react-query';
import type { DataTopic } from '@/services/database/database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly DataTopic[] };
  }
}

/** Data is local: it never waits for a network, and is stale only after a write to its topic. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        // The default tracks only what has been read, and staged content reads `status` late.
        notifyOnChangeProps: ['data', 'status'],
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export function invalidateTopics(queryClient: QueryClient, topics: readonly DataTopic[]) {
  const filters = {
    predicate: (query: { meta?: { topics: readonly DataTopic[] } }) =>
      query.meta?.topics.some((topic) => topics.includes(topic)) ?? false,
  };
  // A cached result without an observer would be shown once more, outdated, on the next mount.
  queryClient.removeQueries({ ...filters, type: 'inactive' });
  return queryClient.invalidateQueries(filters);
}
