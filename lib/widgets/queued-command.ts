import { z } from 'zod';
import type { TimerCommand } from '@/lib/timer/timer-command';

/** As targets/widget/_shared/QueuedCommand.swift encodes it. */
const queuedCommandSchema = z.object({
  id: z.string(),
  type: z.enum(['start', 'pause', 'resume', 'stop']),
  sessionId: z.string(),
  issuedAtMs: z.number(),
  localDate: z.iso.date(),
});

export type QueuedCommand = z.infer<typeof queuedCommandSchema>;

function toTimerCommand({ type, issuedAtMs, localDate, ...ids }: QueuedCommand): TimerCommand {
  const fields = { ...ids, issuedAt: new Date(issuedAtMs).toISOString() };
  return type === 'start' ? { ...fields, type, localDate } : { ...fields, type };
}

/** Keeps the order of the queue. Throws if `json` is not an array of commands. */
export function parseQueuedCommands(json: string): TimerCommand[] {
  return z.array(queuedCommandSchema).parse(JSON.parse(json)).map(toTimerCommand);
}
