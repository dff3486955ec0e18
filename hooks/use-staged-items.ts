import { useDeferredValue } from 'react';

/** The first `initialCount` of `items` on mount, and all of them after a background render. */
export function useStagedItems<Item>(items: readonly Item[], initialCount: number): Item[] {
  return items.slice(0, useDeferredValue(Infinity, initialCount));
}
