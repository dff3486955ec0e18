import { startTransition, useEffect, useState } from 'react';

/**
 * The first `batchSize` of `items`, and as many more with each background render. Mounting a long
 * list in one commit would block taps and scrolling.
 */
export function useStagedItems<Item>(items: readonly Item[], batchSize: number): Item[] {
  const [stagedCount, setStagedCount] = useState(batchSize);
  const itemCount = items.length;
  useEffect(() => {
    if (stagedCount < itemCount) startTransition(() => setStagedCount(stagedCount + batchSize));
  }, [stagedCount, itemCount, batchSize]);
  return items.slice(0, stagedCount);
}
