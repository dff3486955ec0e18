import { createTaskQueue } from '@/services/task-queue';
import { migrateDatabase } from './migrate';
import { runInTransaction, type SqlConnection } from './sql-connection';

export const DATA_TOPICS = [
  'settings',
  'ministry',
  'timer',
  'reading',
  'quiz',
  'memorial',
  'backup',
] as const;

/** A group of tables. A write names the topics it changes, and their readers are refreshed. */
export type DataTopic = (typeof DATA_TOPICS)[number];

type Task<Result> = (sql: SqlConnection) => Promise<Result>;
type ChangeListener = (topics: readonly DataTopic[]) => void;

/** Tasks share one queue, so a task must use its `sql` and never call `read` or `write`. */
export interface Database {
  /** Runs `task` with no write in between its statements. */
  read<Result>(task: Task<Result>): Promise<Result>;
  /** Runs `task` in one transaction and notifies the subscribers after the commit. */
  write<Result>(topics: readonly DataTopic[], task: Task<Result>): Promise<Result>;
  /** Returns the function that unsubscribes. */
  subscribeToChanges(listener: ChangeListener): () => void;
}

/** Migrates the database behind `sql`. On failure, closes `sql` and leaves the data as it is. */
export async function createDatabase(sql: SqlConnection): Promise<Database> {
  try {
    await sql.executeScript('PRAGMA journal_mode = WAL');
    await migrateDatabase(sql);
  } catch (error) {
    await sql.close();
    throw error;
  }

  const enqueueTask = createTaskQueue();
  const listeners = new Set<ChangeListener>();
  return {
    read: (task) => enqueueTask(() => task(sql)),
    async write(topics, task) {
      const result = await enqueueTask(() => runInTransaction(sql, () => task(sql)));
      for (const listener of listeners) listener(topics);
      return result;
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
