import { useEffect, useEffectEvent } from 'react';
import type { Lifecycle } from '@/services/system/system-services';

/** Calls `listener` each time the app returns to the foreground. */
export function useForegroundEffect(lifecycle: Lifecycle, listener: () => void): void {
  const onForeground = useEffectEvent(listener);
  useEffect(() => lifecycle.subscribeToForeground(() => onForeground()), [lifecycle]);
}
