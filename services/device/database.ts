import { createDatabase, type Database } from '@/services/database/database';
import { openExpoSqliteConnection } from '@/services/database/expo-sqlite-connection';

let pendingDatabase: Promise<Database> | undefined;

/** The app and Android's headless handlers share one connection. A failed open can be retried. */
export function openDeviceDatabase(): Promise<Database> {
  pendingDatabase ??= openExpoSqliteConnection()
    .then(createDatabase)
    .catch((error: unknown) => {
      pendingDatabase = undefined;
      throw error;
    });
  return pendingDatabase;
}
