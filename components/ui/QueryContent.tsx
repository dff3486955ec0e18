import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Skeleton } from './Skeleton';
import { StatusView } from './StatusView';

export interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  skeletonHeights: readonly number[];
  children(data: Data): ReactNode;
}

/** The loading, error and content branches of one query. */
export function QueryContent<Data>({ query, skeletonHeights, children }: QueryContentProps<Data>) {
  const { t } = useTranslation();
  if (query.isPending) return <Skeleton blockHeights={skeletonHeights} />;
  if (query.isError) {
    return (
      <StatusView
        icon={CircleAlert}
        title={t('common.loadFailed.title')}
        message={t('common.loadFailed.message')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return children(query.data);
}
