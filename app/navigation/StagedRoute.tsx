import { type ReactNode, startTransition, useEffect, useState } from 'react';
import { IsContentReadyContext } from '@/components/ui/Screen';

/** A new route first paints its header; its content and footer follow in a background render. */
function StagedRoute({ children }: { children: ReactNode }) {
  // Not useDeferredValue: within its render, the content's own deferred values would skip a stage.
  const [isContentReady, setIsContentReady] = useState(false);
  useEffect(() => startTransition(() => setIsContentReady(true)), []);
  return <IsContentReadyContext value={isContentReady}>{children}</IsContentReadyContext>;
}

/** For a navigator's `screenLayout`. */
export function renderStagedRoute({ children }: { children: ReactNode }) {
  return <StagedRoute>{children}</StagedRoute>;
}
