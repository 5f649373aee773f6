// A backup of the server's database, and its restore.
import { afterRestore } from '../../server/src/operations/afterRestore.js';
import { openDatabase } from '../../server/src/database.js';
import { dumpTables, loadTables } from '../support/tables.js';

/** Resolves to the function that does what an operator would: stop, restore, run the command, start. */
export async function takeBackup(stack) {
  const dump = await dumpTables(stack.database.query);

  return async function restore() {
    await stack.server.close();
    await loadTables(stack.database.query, dump);
    const db = openDatabase(stack.databaseUrl, console);
    await afterRestore(db).finally(() => db.destroy());
    await stack.restartServer();
  };
}
