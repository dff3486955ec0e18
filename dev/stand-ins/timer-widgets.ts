import type { TimerWidgets } from '@/services/widgets/timer-widgets';

export const previewTimerWidgets: TimerWidgets = { syncWidgets: async () => undefined };
