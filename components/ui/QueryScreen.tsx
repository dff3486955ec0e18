import type { ReactNode } from 'react';
import { QueryContent, type QueryContentProps } from './QueryContent';
import { Screen } from './Screen';

type QueryScreenProps<Data> = QueryContentProps<Data> & { header: ReactNode };

/**
 * For content that draws its own Screen, because its footer needs the data. Once loaded, the
 * content stays mounted even if a later read fails, so that a form keeps its input.
 */
export function QueryScreen<Data>({ header, ...content }: QueryScreenProps<Data>) {
  const { data } = content.query;
  if (data !== undefined) return content.children(data);
  return (
    <Screen header={header}>
      <QueryContent {...content} />
    </Screen>
  );
}
