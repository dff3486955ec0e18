import { previewOptions, removeOptionFromUrl } from '@/dev/preview-options';
import { clearDatabase, loadSample } from '@/dev/sample-data/samples';
import { createDatabase, type Database } from '@/services/database/database';
import { openExpoSqliteConnection } from '@/services/database/expo-sqlite-connection';

type Fault = 'open' | 'read' | 'write' | 'slow';

declare global {
  interface Window {
    /** Makes the database fail or hang from now on, to show error and loading states. */
    databaseFault?: Fault;
  }
}

function injectFaults(database: Database): Database {
  const failWith = (fault: Fault) => Promise.reject(new Error(`injected database fault: ${fault}`));
  return {
    ...database,
    read(task) {
      if (window.databaseFault === 'slow') return new Promise(() => undefined);
      return window.databaseFault === 'read' ? failWith('read') : database.read(task);
    },
    write: (topics, task) =>
      window.databaseFault === 'write' ? failWith('write') : database.write(topics, task),
  };
}

/** Real SQLite. `?sample=NAME` first replaces its contents with that sample. */
export async function openPreviewDatabase(): Promise<Database> {
  if (window.databaseFault === 'open') throw new Error('injected database fault: open');
  const sql = await openExpoSqliteConnection();
  const sampleName = previewOptions.get('sample');
  if (sampleName) await clearDatabase(sql);
  const database = await createDatabase(sql);
  if (sampleName) {
    await loadSample(database, sampleName, new Date());
    removeOptionFromUrl('sample');
  }
  return injectFaults(database);
}
