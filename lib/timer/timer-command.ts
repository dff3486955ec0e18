import { type IsoDate, type IsoTimestamp, toLocalDate } from '@/lib/dates/calendar';
import { getElapsedMs, roundElapsedTime, type TimerSession } from './timer-session';

interface CommandFields {
  id: string;
  /** The session to act on; for Start, the id of the new session. */
  sessionId: string;
  issuedAt: IsoTimestamp;
}

export interface StartCommand extends CommandFields {
  type: 'start';
  localDate: IsoDate;
}

export interface SessionCommand extends CommandFields {
  type: 'pause' | 'resume' | 'stop';
}

export type TimerCommand = StartCommand | SessionCommand;

/** What a control asks for, before it is given an id and a time. */
export type TimerAction = { type: 'start' } | Pick<SessionCommand, 'type' | 'sessionId'>;

/** `external` is a widget, the live activity or the timer notification. */
export type CommandSource = 'app' | 'external';

/** The buttons that a running or paused `session` allows, or Start if there is none. */
export function listTimerActions(session: TimerSession | null): TimerAction[] {
  if (!session) return [{ type: 'start' }];
  return [
    { type: 'stop', sessionId: session.id },
    { type: session.state === 'running' ? 'pause' : 'resume', sessionId: session.id },
  ];
}

export function createTimerCommand(action: TimerAction, id: string, now: Date): TimerCommand {
  const issuedAt = now.toISOString();
  if (action.type === 'start') {
    return { id, type: 'start', sessionId: id, issuedAt, localDate: toLocalDate(now) };
  }
  return { id, type: action.type, sessionId: action.sessionId, issuedAt };
}

export function startSession(command: StartCommand): TimerSession {
  return {
    id: command.sessionId,
    state: 'running',
    startedAt: command.issuedAt,
    accumulatedMs: 0,
    lastResumedAt: command.issuedAt,
    roundedMinutes: null,
    targetDate: command.localDate,
    committedAt: null,
    addedMinutes: null,
    needsReview: false,
  };
}

/** Returns null when `command` names another session or is invalid in the session's state. */
export function transitionSession(
  session: TimerSession,
  command: SessionCommand,
  roundingMinutes: number
): TimerSession | null {
  if (command.sessionId !== session.id || session.state === 'stopped') return null;
  const accumulatedMs = getElapsedMs(session, new Date(command.issuedAt));
  switch (command.type) {
    case 'pause':
      if (session.state !== 'running') return null;
      return { ...session, state: 'paused', accumulatedMs, lastResumedAt: null };
    case 'resume':
      if (session.state !== 'paused') return null;
      return { ...session, state: 'running', lastResumedAt: command.issuedAt };
    case 'stop':
      return {
        ...session,
        state: 'stopped',
        accumulatedMs,
        lastResumedAt: null,
        roundedMinutes: roundElapsedTime(accumulatedMs, roundingMinutes),
      };
  }
}
