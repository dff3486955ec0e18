import { z } from 'zod';
import type { TimerAction } from '@/lib/timer/timer-command';
import type { TimerSession } from '@/lib/timer/timer-session';

const timerActionSchema = z.union([
  z.object({ type: z.literal('start') }),
  z.object({ type: z.enum(['pause', 'resume', 'stop']), sessionId: z.string() }),
]);

/** The buttons that a running or paused `session` allows, or Start if there is none. */
export function listTimerActions(session: TimerSession | null): TimerAction[] {
  if (!session) return [{ type: 'start' }];
  return [
    { type: 'stop', sessionId: session.id },
    { type: session.state === 'running' ? 'pause' : 'resume', sessionId: session.id },
  ];
}

/** Reads the data that Android hands back for a press. Null if it is not a timer action. */
export function parseTimerAction(data: unknown): TimerAction | null {
  return timerActionSchema.safeParse(data).data ?? null;
}
