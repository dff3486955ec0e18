import type { TimerSession } from '@/lib/timer/timer-session';
import type { SqlConnection } from '@/services/database/sql-connection';
import type { ServiceContext } from '@/services/service-context';
import { adjustDayMinutes, commitSession } from './commit-session';
import { deleteSession, getOpenSession, getSession, storeSession } from './timer-repository';

async function getStoppedSession(sql: SqlConnection): Promise<TimerSession | null> {
  const session = await getOpenSession(sql);
  return session?.state === 'stopped' ? session : null;
}

/** Stored at once, so that a correction survives an app kill on the result screen. */
export function correctTimerResult({ database }: ServiceContext, roundedMinutes: number) {
  return database.write(['timer'], async (sql) => {
    const session = await getStoppedSession(sql);
    if (session) await storeSession(sql, { ...session, roundedMinutes });
  });
}

/** Adds the stopped session to its day and returns it, or null if there is none. */
export function commitTimerResult(
  { database, clock }: ServiceContext,
  changes: Partial<Pick<TimerSession, 'roundedMinutes' | 'needsReview'>>
) {
  return database.write(['timer', 'ministry'], async (sql) => {
    const session = await getStoppedSession(sql);
    return session && commitSession(sql, { ...session, ...changes }, clock.getNow());
  });
}

/** Commits a result that the previous run of the app left open. Writes only if there is one. */
export async function recoverTimerResult(context: ServiceContext): Promise<void> {
  if (await context.database.read(getStoppedSession)) {
    await commitTimerResult(context, { needsReview: true });
  }
}

/** Deletes a stopped session and subtracts the minutes that it added to its day. */
export function discardTimerSession({ database, clock }: ServiceContext, sessionId: string) {
  return database.write(['timer', 'ministry'], async (sql) => {
    const session = await getSession(sql, sessionId);
    if (session?.state !== 'stopped') return;
    await adjustDayMinutes(sql, session.targetDate, -(session.addedMinutes ?? 0), clock.getNow());
    await deleteSession(sql, sessionId);
  });
}

export function finishTimerReview({ database }: ServiceContext, sessionIds: readonly string[]) {
  return database.write(['timer'], async (sql) => {
    for (const sessionId of sessionIds) {
      const session = await getSession(sql, sessionId);
      if (session) await storeSession(sql, { ...session, needsReview: false });
    }
  });
}
