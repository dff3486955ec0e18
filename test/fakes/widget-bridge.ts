import { randomUUID } from 'node:crypto';
import { toLocalDate } from '@/lib/dates/calendar';
import type { QueuedCommand } from '@/lib/widgets/queued-command';
import type { WidgetSnapshot } from '@/lib/widgets/widget-snapshot';
import type { Clock } from '@/services/service-context';

/** The App Group file and the buttons that write to it. It outlives the app, as the file does. */
export function createFakeWidgetBridge(clock: Clock) {
  const listeners = new Set<() => void>();

  function getDisplayedSessionId(): string | undefined {
    let sessionId = bridge.snapshot?.session?.id;
    for (const command of bridge.pendingCommands) {
      if (command.type === 'start') sessionId ??= command.sessionId;
      if (command.type === 'stop' && command.sessionId === sessionId) sessionId = undefined;
    }
    return sessionId;
  }

  const bridge = {
    snapshot: null as WidgetSnapshot | null,
    pendingCommands: [] as QueuedCommand[],
    failingCall: null as 'read' | 'publish' | null,
    publishAttemptCount: 0,

    /** Returns the id of the session that the command names. */
    pressButton(type: QueuedCommand['type'], targetId = getDisplayedSessionId()): string {
      const id = randomUUID();
      const sessionId = type === 'start' ? id : (targetId ?? id);
      const now = clock.getNow();
      const time = { issuedAtMs: now.getTime(), localDate: toLocalDate(now) };
      bridge.pendingCommands.push({ id, type, sessionId, ...time });
      for (const listener of listeners) listener();
      return sessionId;
    },

    async readPendingCommands() {
      if (bridge.failingCall === 'read') throw new Error('injected bridge read fault');
      return JSON.stringify(bridge.pendingCommands);
    },
    async publishSnapshot(snapshotJson: string, acknowledgedIds: string[]) {
      bridge.publishAttemptCount += 1;
      if (bridge.failingCall === 'publish') throw new Error('injected bridge publish fault');
      bridge.snapshot = JSON.parse(snapshotJson);
      bridge.pendingCommands = bridge.pendingCommands.filter(
        ({ id }) => !acknowledgedIds.includes(id)
      );
    },
    subscribeToCommands(listener: () => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
  return bridge;
}
