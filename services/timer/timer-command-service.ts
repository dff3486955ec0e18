import {
  type CommandSource,
  createTimerCommand,
  type SessionCommand,
  type StartCommand,
  startSession,
  type TimerAction,
  type TimerCommand,
  transitionSession,
} from '@/lib/timer/timer-command';
import type { SqlConnection } from '@/services/database/sql-connection';
import type { ServiceContext } from '@/services/service-context';
import { getSettings } from '@/services/settings/settings-repository';
import { commitSession } from './commit-session';
import { getOpenSession, getSession, recordCommand, storeSession } from './timer-repository';

async function applyStart(sql: SqlConnection, command: StartCommand, now: Date) {
  const openSession = await getOpenSession(sql);
  if (openSession && openSession.state !== 'stopped') return;
  if (await getSession(sql, command.sessionId)) return;
  if (openSession) await commitSession(sql, { ...openSession, needsReview: true }, now);
  await storeSession(sql, startSession(command));
}

async function applyTransition(
  sql: SqlConnection,
  command: SessionCommand,
  source: CommandSource,
  now: Date
) {
  const openSession = await getOpenSession(sql);
  const { roundingMinutes } = await getSettings(sql);
  const session = openSession && transitionSession(openSession, command, roundingMinutes);
  if (!session) return;
  if (session.state === 'stopped' && source === 'external') {
    await commitSession(sql, { ...session, needsReview: true }, now);
  } else {
    await storeSession(sql, session);
  }
}

/** The one path by which any control changes the timer. Invalid and repeated commands are no-ops. */
export function applyTimerCommand(
  { database, clock }: ServiceContext,
  command: TimerCommand,
  source: CommandSource
): Promise<void> {
  return database.write(['timer', 'ministry'], async (sql) => {
    const isNewCommand = await recordCommand(sql, command.id);
    if (!isNewCommand) return;
    if (command.type === 'start') await applyStart(sql, command, clock.getNow());
    else await applyTransition(sql, command, source, clock.getNow());
  });
}

/** Applies `action` as a command issued now. */
export function issueTimerCommand(
  context: ServiceContext,
  action: TimerAction,
  source: CommandSource = 'app'
): Promise<void> {
  const command = createTimerCommand(action, context.createId(), context.clock.getNow());
  return applyTimerCommand(context, command, source);
}
