/** The App Group file that the iOS widgets share with the app. docs/widgets.md has the protocol. */
export interface WidgetBridge {
  /** A JSON array of `QueuedCommand`, oldest first. */
  readPendingCommands(): Promise<string>;
  /** Replaces the snapshot and removes the acknowledged commands, in one atomic write. */
  publishSnapshot(snapshotJson: string, acknowledgedIds: string[]): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribeToCommands(listener: () => void): () => void;
}
