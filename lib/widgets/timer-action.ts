import { z } from 'zod';
import type { TimerAction } from '@/lib/timer/timer-command';

const timerActionSchema = z.union([
  z.object({ type: z.literal('start') }),
  z.object({ type: z.enum(['pause', 'resume', 'stop']), sessionId: z.string() }),
]);

/** Reads the data that Android passes for a press. Null if it is not a timer action. */
export function parseTimerAction(data: unknown): TimerAction | null {
  return timerActionSchema.safeParse(data).data ?? null;
}
