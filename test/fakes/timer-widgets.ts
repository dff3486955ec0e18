import type { TimerWidgets } from '@/services/widgets/timer-widgets';

export function createFakeTimerWidgets(): TimerWidgets {
  return { syncWidgets: async () => undefined };
}
