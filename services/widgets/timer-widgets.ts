import type { ServiceContext } from '@/services/service-context';

/** The timer's controls outside the app. */
export interface TimerWidgets {
  /** Applies the commands that the widgets have queued, then shows the current state in them. */
  syncWidgets(context: ServiceContext): Promise<void>;
  /** Only where widgets queue their commands. Returns the function that unsubscribes. */
  subscribeToCommands?(listener: () => void): () => void;
}
