import { useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/app-contexts';
import { getElapsedMs, type TimerSession } from '@/lib/timer/timer-session';

const POLL_INTERVAL_MS = 200;

function subscribeToTicks(listener: () => void) {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

function subscribeToNothing() {
  return () => undefined;
}

/** The elapsed time, rounded down to `resolutionMs`. Re-renders only when that value changes. */
export function useElapsedTime(session: TimerSession | null, resolutionMs: number): number {
  const { clock } = useServices();
  return useSyncExternalStore(
    session?.state === 'running' ? subscribeToTicks : subscribeToNothing,
    () => {
      const elapsedMs = session ? getElapsedMs(session, clock.getNow()) : 0;
      return elapsedMs - (elapsedMs % resolutionMs);
    }
  );
}
