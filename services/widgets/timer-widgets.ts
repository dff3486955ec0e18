import type { ServiceContext } from '@/services/service-context';
import { createTaskQueue } from '@/services/task-queue';

/** The timer's controls outside the app. */
export interface TimerWidgets {
  /** Applies the commands that the widgets have queued, then shows the current state in them. */
  syncWidgets(context: ServiceContext): Promise<void>;
  /** Only where widgets queue their commands. Returns the function that unsubscribes. */
  subscribeToCommands?(listener: () => void): () => void;
}

type SyncWidgets = TimerWidgets['syncWidgets'];

/**
 * Runs one `sync` at a time. Calls that arrive during a run share the next one, which starts after
 * all of them and therefore sees their changes.
 */
export function serializeSync(sync: SyncWidgets): SyncWidgets {
  const enqueueTask = createTaskQueue();
  let nextRun: Promise<void> | null = null;
  return (context) => {
    nextRun ??= enqueueTask(() => {
      nextRun = null;
      return sync(context);
    });
    return nextRun;
  };
}
